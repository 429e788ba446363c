import '@/locales/translator';
import '@/services/forgetting';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/CrashGuard';
import { Toasts } from '@/components/Toasts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { watchConnection } from '@/services/connectionService';
import { queryClient } from '@/services/queryClient';

export function App(): ReactElement {
  useEffect(watchConnection, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <CrashGuard>
          <RootNavigator />
        </CrashGuard>
        <Toasts />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Toasts } from '@/components/Toasts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { watchConnection } from '@/services/connection';
import { queryClient } from '@/services/queryClient';

import { startServices } from './startServices';

export function App(): ReactElement {
  startServices();
  useEffect(watchConnection, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
        <Toasts />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

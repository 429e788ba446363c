/* eslint-disable @typescript-eslint/no-require-imports -- A screen off the way to a QR runs when it is first opened. */
import {
  createNavigationContainerRef,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { palette } from '@recycling/contract';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Deferred } from '@/components/Deferred';
import { useHouseholdSync } from '@/hooks/useHouseholdSync';
import { useNotifications } from '@/hooks/useNotifications';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { CodeViewScreen } from '@/screens/codes/CodeViewScreen';
import { NewCodeScreen } from '@/screens/codes/NewCodeScreen';

import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();
const navigation = createNavigationContainerRef<StackRoutes>();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: palette.green, background: palette.page } };

// The browser's Back button works, while the address stays the same: a reload starts at Home, as a phone does.
const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/app/',
  getStateFromPath: () => undefined,
};

const openCode = (codeId: string): void => navigation.navigate('CodeView', { codeId });

function BackgroundWork(): null {
  useHouseholdSync();
  useNotifications(openCode);
  return null;
}

/** Everything that a member of a household can open. */
export const HouseholdNavigator = memo(function HouseholdNavigator(): ReactElement {
  const isStill = useReducedMotion() || Platform.OS === 'web';
  return (
    <NavigationContainer ref={navigation} theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: styles.card, animation: isStill ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="NewCode" component={NewCodeScreen} />
        {/* A swipe here moves between codes, and must not close the screen. */}
        <Stack.Screen
          name="CodeView"
          component={CodeViewScreen}
          getId={({ params }) => params.codeId}
          options={{ gestureResponseDistance: 16 }}
        />
        <Stack.Screen
          name="PaperCodes"
          getComponent={() => require('@/screens/codes/PaperCodesScreen').PaperCodesScreen}
        />
        <Stack.Screen
          name="CodesHistory"
          getComponent={() => require('@/screens/codes/CodesHistoryScreen').CodesHistoryScreen}
        />
        <Stack.Screen
          name="Progress"
          getComponent={() => require('@/screens/progress/ProgressScreen').ProgressScreen}
        />
        <Stack.Screen
          name="PointsHistory"
          getComponent={() => require('@/screens/progress/PointsHistoryScreen').PointsHistoryScreen}
        />
        <Stack.Screen name="Episode" getComponent={() => require('@/screens/learning/EpisodeScreen').EpisodeScreen} />
        <Stack.Screen name="Quiz" getComponent={() => require('@/screens/learning/QuizScreen').QuizScreen} />
        <Stack.Screen name="Vouchers" getComponent={() => require('@/screens/rewards/VouchersScreen').VouchersScreen} />
        <Stack.Screen name="Voucher" getComponent={() => require('@/screens/rewards/VoucherScreen').VoucherScreen} />
        <Stack.Screen
          name="Household"
          getComponent={() => require('@/screens/households/HouseholdScreen').HouseholdScreen}
        />
      </Stack.Navigator>
      {/* This also makes a tapped notification wait until the navigator can open its code. */}
      <Deferred>
        <BackgroundWork />
      </Deferred>
    </NavigationContainer>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
});

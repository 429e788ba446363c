import {
  createNavigationContainerRef,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { palette } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Deferred } from '@/components/Deferred';
import { useHouseholdSync } from '@/hooks/useHouseholdSync';
import { useNotifications } from '@/hooks/useNotifications';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { CodeViewScreen } from '@/screens/codes/CodeViewScreen';
import { NewCodeScreen } from '@/screens/codes/NewCodeScreen';

import { lazyScreen } from './lazyScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const CodesHistoryScreen = lazyScreen(
  async () => (await import('@/screens/codes/CodesHistoryScreen')).CodesHistoryScreen,
);
const PaperCodesScreen = lazyScreen(async () => (await import('@/screens/codes/PaperCodesScreen')).PaperCodesScreen);
const ProgressScreen = lazyScreen(async () => (await import('@/screens/progress/ProgressScreen')).ProgressScreen);
const PointsHistoryScreen = lazyScreen(
  async () => (await import('@/screens/progress/PointsHistoryScreen')).PointsHistoryScreen,
);
const EpisodeScreen = lazyScreen(async () => (await import('@/screens/learning/EpisodeScreen')).EpisodeScreen);
const QuizScreen = lazyScreen(async () => (await import('@/screens/learning/QuizScreen')).QuizScreen);
const VouchersScreen = lazyScreen(async () => (await import('@/screens/rewards/VouchersScreen')).VouchersScreen);
const VoucherScreen = lazyScreen(async () => (await import('@/screens/rewards/VoucherScreen')).VoucherScreen);
const HouseholdScreen = lazyScreen(async () => (await import('@/screens/households/HouseholdScreen')).HouseholdScreen);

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
export function HouseholdNavigator(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  const isStill = useReducedMotion() || Platform.OS === 'web';
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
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
        <Stack.Screen name="PaperCodes" component={PaperCodesScreen} />
        <Stack.Screen name="CodesHistory" component={CodesHistoryScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="PointsHistory" component={PointsHistoryScreen} />
        <Stack.Screen name="Episode" component={EpisodeScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="Vouchers" component={VouchersScreen} />
        <Stack.Screen name="Voucher" component={VoucherScreen} />
        <Stack.Screen name="Household" component={HouseholdScreen} />
      </Stack.Navigator>
      {isReady && (
        <Deferred>
          <BackgroundWork />
        </Deferred>
      )}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeScreen } from '@/screens/home/HomeScreen';

import { lazyScreen } from './lazyScreen';
import type { TabRoutes } from './routes';
import { TabBar, tabOptions } from './TabBar';

const BinMapScreen = lazyScreen(async () => (await import('@/screens/bins/BinMapScreen')).BinMapScreen);
const LearnScreen = lazyScreen(async () => (await import('@/screens/learning/LearnScreen')).LearnScreen);
const RewardsScreen = lazyScreen(async () => (await import('@/screens/rewards/RewardsScreen')).RewardsScreen);
const SettingsScreen = lazyScreen(async () => (await import('@/screens/settings/SettingsScreen')).SettingsScreen);

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} options={tabOptions(t('home.tab'), 'home', 'home-outline')} />
      <Tab.Screen name="BinMap" component={BinMapScreen} options={tabOptions(t('map.tab'), 'map', 'map-outline')} />
      <Tab.Screen
        name="Learn"
        component={LearnScreen}
        options={tabOptions(t('learning.title'), 'school', 'school-outline')}
      />
      <Tab.Screen
        name="Rewards"
        component={RewardsScreen}
        options={tabOptions(t('rewards.title'), 'gift', 'gift-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tabOptions(t('settings.title'), 'settings', 'settings-outline')}
      />
    </Tab.Navigator>
  );
}

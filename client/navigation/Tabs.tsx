/* eslint-disable @typescript-eslint/no-require-imports -- A screen off the way to a QR runs when it is first opened. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeScreen } from '@/screens/home/HomeScreen';

import type { TabRoutes } from './routes';
import { TabBar, tabOptions } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} options={tabOptions(t('home.tab'), 'home', 'home-outline')} />
      <Tab.Screen
        name="BinMap"
        getComponent={() => require('@/screens/bins/BinMapScreen').BinMapScreen}
        options={tabOptions(t('map.tab'), 'map', 'map-outline')}
      />
      <Tab.Screen
        name="Learn"
        getComponent={() => require('@/screens/learning/LearnScreen').LearnScreen}
        options={tabOptions(t('learning.title'), 'school', 'school-outline')}
      />
      <Tab.Screen
        name="Rewards"
        getComponent={() => require('@/screens/rewards/RewardsScreen').RewardsScreen}
        options={tabOptions(t('rewards.title'), 'gift', 'gift-outline')}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => require('@/screens/settings/SettingsScreen').SettingsScreen}
        options={tabOptions(t('settings.title'), 'settings', 'settings-outline')}
      />
    </Tab.Navigator>
  );
}

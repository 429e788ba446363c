import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
  Home: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewCode: undefined;
  CodeView: { codeId: string };
  CodesHistory: undefined;
  Progress: undefined;
  PointsHistory: undefined;
  Household: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<StackRoutes>
>;

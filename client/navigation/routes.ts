import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Voucher } from '@recycling/contract';

export type TabRoutes = {
  Home: undefined;
  BinMap: { binId: string } | undefined;
  Learn: undefined;
  Rewards: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewCode: undefined;
  /** Without `chosenIds`, the code is shown with the other codes of its trip. */
  CodeView: { codeId: string; chosenIds?: string[] };
  PaperCodes: undefined;
  CodesHistory: undefined;
  Progress: undefined;
  PointsHistory: undefined;
  Episode: { episodeId: string };
  Quiz: { quizId: string };
  Vouchers: undefined;
  Voucher: { voucher: Voucher };
  Household: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<StackRoutes>
>;

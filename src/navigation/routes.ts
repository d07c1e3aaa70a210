import type { CustomDeity, LocalDate } from '@core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Groups: { hasLostAccess: boolean } | undefined;
  Stats: undefined;
  Settings: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Counter: undefined;
  Altar: undefined;
  AddJap: { date: LocalDate };
  Sankalp: undefined;
  NewSankalp: undefined;
  CreateGroup: undefined;
  JoinGroup: { inviteCode: string } | undefined;
  GroupDetail: { groupId: string };
  GroupSettings: { groupId: string };
  Invite: { groupId: string; revokedCode?: string };
  Leaderboard: undefined;
  Deity: undefined;
  CustomDeity: { deity?: CustomDeity };
  Reminders: undefined;
  Visibility: undefined;
  DeleteAccount: undefined;
};

export type ProfileSetupRoutes = {
  AccountLoading: { userId: string };
  Name: { userId: string };
  DeityChoice: { userId: string; displayName: string; deityId: string; customDeity?: CustomDeity };
  FirstCustomDeity: ProfileSetupRoutes['DeityChoice'];
};

export type MainScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<
  MainRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  MainScreenProps<'Tabs'>
>;

export type ProfileSetupScreenProps<Name extends keyof ProfileSetupRoutes> = NativeStackScreenProps<
  ProfileSetupRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()`.
    interface RootParamList extends MainRoutes {}
  }
}

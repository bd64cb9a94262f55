import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Feed: { feed: 'following' | 'discover' } | undefined;
  Explore: undefined;
  Create: undefined;
  Notifications: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  ProfileSetup: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Player: { postId: string; opensComments?: boolean };
  EditPost: { postId: string };

  UserProfile: { userId: string };
  EditProfile: undefined;
  GearPosts: { gearId: string; name: string };

  Capture: undefined;
  Trim: { shouldPickVideo: boolean } | undefined;
  Details: undefined;
  ChordEditor: undefined;
  Publish: undefined;

  LiveSetup: undefined;
  LiveViewer: { sessionId: string };

  Settings: undefined;
  NotificationSettings: undefined;
  PlayerPreferences: undefined;
  BlockedUsers: undefined;
  ChangePassword: undefined;
  CommunityRules: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

/** A screen of the root stack with its parameters. */
export type StackRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Also works outside a screen, where navigation has no `push`. */
export function pushRoute(navigation: AppNavigation, { name, params }: StackRoute): void {
  navigation.dispatch(StackActions.push(name, params));
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import {
  ChangePasswordScreen,
  ForgotPasswordScreen,
  ResetPasswordScreen,
  SignInScreen,
  SignUpScreen,
  WelcomeScreen,
} from '@/features/auth';
import {
  CaptureScreen,
  ChordEditorScreen,
  DetailsScreen,
  EditPostScreen,
  PublishScreen,
  TrimScreen,
} from '@/features/create';
import { GearPostsScreen } from '@/features/gear';
import { GoLiveScreen, LiveViewerScreen } from '@/features/live';
import { NotificationSettingsScreen } from '@/features/notifications';
import { PlayerScreen } from '@/features/player';
import { PlayerPreferencesScreen } from '@/features/preferences';
import { EditProfileScreen, ProfileSetupScreen, UserProfileScreen } from '@/features/profile';
import { BlockedUsersScreen } from '@/features/safety';
import { useCurrentUser } from '@/features/session';
import {
  CommunityRulesScreen,
  DeleteAccountScreen,
  PrivacyScreen,
  SettingsScreen,
} from '@/features/settings';
import type { RootStackParamList } from '@/lib/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The iOS back swipe would take over a horizontal drag on a timeline. */
const DRAG_SCREEN_OPTIONS = { gestureEnabled: false };

export function RootNavigator(): ReactElement {
  const user = useCurrentUser();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!user && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
      {user?.hasProfile === false && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {user?.hasProfile && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* A full-screen back swipe would take the horizontal drags of the scrubber. */}
          <Stack.Screen
            name="Player"
            component={PlayerScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="PlayerPreferences" component={PlayerPreferencesScreen} />
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="Trim" component={TrimScreen} options={DRAG_SCREEN_OPTIONS} />
          <Stack.Screen name="Details" component={DetailsScreen} />
          <Stack.Screen
            name="ChordEditor"
            component={ChordEditorScreen}
            options={DRAG_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Publish" component={PublishScreen} />
          <Stack.Screen name="EditPost" component={EditPostScreen} options={DRAG_SCREEN_OPTIONS} />
          <Stack.Screen name="UserProfile" component={UserProfileScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="GearPosts" component={GearPostsScreen} />
          <Stack.Screen name="LiveSetup" component={GoLiveScreen} />
          <Stack.Screen name="LiveViewer" component={LiveViewerScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="CommunityRules" component={CommunityRulesScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

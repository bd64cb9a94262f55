export { EditProfileScreen } from './screens/EditProfileScreen';
export { ProfileScreen } from './screens/ProfileScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
export { UserProfileScreen } from './screens/UserProfileScreen';

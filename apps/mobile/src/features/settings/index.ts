export { CommunityRulesScreen } from './screens/CommunityRulesScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';

export { SafetyActionSheet } from './components/SafetyActionSheet';
export { BlockedUsersScreen } from './screens/BlockedUsersScreen';

export { NotificationBanner } from './components/NotificationBanner';
export { useUnreadBadge } from './hooks/useUnreadBadge';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
export { NotificationsScreen } from './screens/NotificationsScreen';

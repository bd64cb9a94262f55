export { OfflineBanner } from './components/OfflineBanner';
export { useOfflineSync } from './hooks/useOfflineSync';
export { restoreOfflineData } from './store/cache-persistence';
export { registerToggleHandler } from './store/toggle-handlers';
export { queueToggle } from './store/toggle-queue';

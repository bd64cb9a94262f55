import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function getAppVersion(): string | undefined {
  return Constants.expoConfig?.version;
}

/** Returns the iOS bundle identifier or the Android package name. */
export function getApplicationId(): string | undefined {
  const config = Constants.expoConfig;
  return Platform.OS === 'ios' ? config?.ios?.bundleIdentifier : config?.android?.package;
}

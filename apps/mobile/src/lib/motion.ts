import { Easing } from 'react-native-reanimated';

/** The `withTiming` configuration of every transition. Reanimated skips it under Reduce Motion. */
export const TIMING_CONFIG = { duration: 200, easing: Easing.bezier(0.16, 1, 0.3, 1) };

import { Platform } from 'react-native';

/** Spread into an `Animated` configuration. Browsers have no native driver. */
export const DRIVER = { useNativeDriver: Platform.OS !== 'web' };

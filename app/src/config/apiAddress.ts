import { Platform } from 'react-native';

/** Phone builds are given the address; the web app is served by the API itself. */
export const API_ADDRESS =
  Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

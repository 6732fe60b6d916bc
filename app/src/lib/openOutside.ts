import { openURL } from 'expo-linking';

/** Hands an address to the system, and says whether anything opened it. */
export function openOutside(url: string): Promise<boolean> {
  // Asking `canOpenURL` first would wrongly say no on Android 11 and later.
  return openURL(url).then(
    () => true,
    () => false,
  );
}

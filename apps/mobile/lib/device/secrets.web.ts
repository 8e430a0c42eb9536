import AsyncStorage from '@react-native-async-storage/async-storage';
import type { secrets as phoneSecrets } from './secrets';

/** A browser has no keychain; the page's own storage is the nearest thing. */
export const secrets: typeof phoneSecrets = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};

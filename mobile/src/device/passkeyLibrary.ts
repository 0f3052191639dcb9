import { requireOptionalNativeModule } from 'expo';
import type * as Passkeys from 'react-native-passkeys';
import { SERVER_URL } from './serverAddress';

/**
 * Null where passkeys cannot work: a phone ties them to a site over HTTPS only, and Expo Go lacks the native module,
 * without which the library throws as it loads.
 */
export function passkeyLibrary(): typeof Passkeys | null {
  const usable = SERVER_URL.startsWith('https:') && requireOptionalNativeModule('ReactNativePasskeys');
  return usable ? require('react-native-passkeys') : null;
}

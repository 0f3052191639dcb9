import * as Passkeys from 'react-native-passkeys';

const IP_ADDRESS = /^[\d.]+$|^\[/;

/** Null at an IP address, to which a browser will not tie a passkey. */
export function passkeyLibrary(): typeof Passkeys | null {
  return IP_ADDRESS.test(window.location.hostname) ? null : Passkeys;
}

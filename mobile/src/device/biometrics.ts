import * as LocalAuthentication from 'expo-local-authentication';

export async function hasBiometrics(): Promise<boolean> {
  return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
}

/** Asks for a face or fingerprint, with the passcode as the fallback. A phone that has no lock left has nothing to ask. */
export async function confirmOwner(promptMessage: string): Promise<boolean> {
  if ((await LocalAuthentication.getEnrolledLevelAsync()) === LocalAuthentication.SecurityLevel.NONE) return true;
  return (await LocalAuthentication.authenticateAsync({ promptMessage })).success;
}

import Constants from 'expo-constants';

/** Sends crashes to Crashlytics, in builds given Firebase's files. It is told nothing else: no member, log or event. */
export function reportCrashes(): void {
  if (!Constants.expoConfig?.extra?.hasFirebase) return;
  // Other builds lack its native half, so the package may not even be loaded there.
  const crashlytics: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  crashlytics.getCrashlytics();
}

import Constants from 'expo-constants';

type Library = typeof import('@react-native-firebase/crashlytics');

/** Builds without Firebase's files lack the package's native half, so it may not even be loaded there. */
function library(): Library | undefined {
  return Constants.expoConfig?.extra?.hasFirebase ? require('@react-native-firebase/crashlytics') : undefined;
}

/** Sends crashes to Crashlytics. It is told nothing else: no member, log or event. */
export function reportCrashes(): void {
  library()?.getCrashlytics();
}

/** For a screen that crashed while the rest of the app carried on. */
export function reportScreenCrash(error: Error): void {
  const crashlytics = library();
  crashlytics?.recordError(crashlytics.getCrashlytics(), error);
}

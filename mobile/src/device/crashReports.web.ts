/** Crashlytics has no web version, and the web app calls no other host. */
export function reportCrashes(): void {}
export function reportScreenCrash(): void {}

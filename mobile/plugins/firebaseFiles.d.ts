export const FIREBASE_FILES: { ios: string; android: string };
export const hasFirebase: boolean;

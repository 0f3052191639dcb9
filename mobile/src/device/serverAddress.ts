import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 8080;

function serverUrl(): string {
  const configured: string | undefined = Constants.expoConfig?.extra?.serverUrl;
  if (!__DEV__ && !configured?.startsWith('https://'))
    throw new Error('A release build needs a SERVER_URL that starts with https://.');
  const expoHost = Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '') ?? 'localhost';
  return configured ?? `http://${expoHost}:${DEVELOPMENT_PORT}`;
}

/** The API's address: `SERVER_URL` when the app was built, or in development the machine that runs Expo. */
export const SERVER_URL: string = serverUrl();

import Constants from 'expo-constants';

/** The API's address: `SERVER_URL` at the time the app was built or started. */
export const SERVER_URL: string = Constants.expoConfig?.extra?.serverUrl ?? 'http://localhost:8080';

import Constants from 'expo-constants';

/** The built web app is served by the API itself; only Expo's development server needs to be told where that is. */
export const SERVER_URL: string = (__DEV__ && Constants.expoConfig?.extra?.serverUrl) || window.location.origin;

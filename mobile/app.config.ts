import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Public Library',
  slug: 'public-library',
  scheme: 'publiclibrary',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL },
};
export default config;

import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { SERVER_URL } from '../device/serverAddress';
import type { StackParams } from '../routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), `${SERVER_URL}/app`],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Search: 'search', Shelf: 'shelf', Libraries: 'libraries', Account: 'account' } },
      Title: 'titles/:id',
      Categories: 'categories',
      Scan: 'scan',
      SignIn: 'sign-in',
      Library: 'libraries/:id',
      Map: 'map',
      Loans: { path: 'loans', screens: { CurrentLoans: '', Reservations: 'reservations', History: 'history' } },
      Card: 'card',
      Requests: 'requests',
      NewRequest: 'requests/new',
      Settings: 'settings',
      Reader: 'read/:titleId',
      Player: 'listen/:titleId',
      NotFound: '*',
    },
  },
};

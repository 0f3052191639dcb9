import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SearchParams, TabParams } from '../routes';

/** Goes to a tab from any screen. Parameters given for Search replace its query and filters. */
export function useOpenTab(): (tab: keyof TabParams, search?: SearchParams) => void {
  const navigation = useNavigation();
  return useCallback(
    (tab, search) =>
      navigation.navigate('Tabs', tab === 'Search' ? { screen: tab, params: search } : { screen: tab }, { pop: true }),
    [navigation],
  );
}

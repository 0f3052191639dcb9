import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SearchParams } from '../routes';

/** Opens a search above this screen, so that Back returns here and the member's own search is left as it was. */
export function useStackedSearch(): (search: SearchParams) => void {
  const navigation = useNavigation();
  return useCallback(
    (params) => navigation.dispatch(StackActions.push('Tabs', { screen: 'Search', params })),
    [navigation],
  );
}

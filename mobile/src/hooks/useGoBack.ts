import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or to the tabs when the screen was the first to open. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs')), [navigation]);
}

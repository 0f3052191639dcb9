import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Screen } from '../components/kit/Screen';
import { RequestForm } from '../components/lending/RequestForm';
import type { ScreenProps } from '../routes';

export default function NewRequestScreen({ route }: ScreenProps<'NewRequest'>): ReactElement {
  const navigation = useNavigation();
  const showRequests = useCallback(() => navigation.dispatch(StackActions.popTo('Requests')), [navigation]);
  return (
    <Screen title="New purchase request">
      <RequestForm prefill={route.params} onSent={showRequests} />
    </Screen>
  );
}

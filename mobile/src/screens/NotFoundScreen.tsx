import type { ReactElement } from 'react';
import { Button } from '../components/kit/Button';
import { Screen } from '../components/kit/Screen';
import { Empty } from '../components/kit/States';
import { useOpenTab } from '../hooks/useOpenTab';

export default function NotFoundScreen(): ReactElement {
  const openTab = useOpenTab();
  return (
    <Screen title="Not found">
      <Empty icon="help-circle-outline" title="That link leads nowhere">
        <Button label="Go to Home" onPress={() => openTab('Home')} />
      </Empty>
    </Screen>
  );
}

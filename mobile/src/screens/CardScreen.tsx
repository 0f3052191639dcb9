import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MembersOnly } from '../components/kit/MembersOnly';
import { Screen } from '../components/kit/Screen';
import { CardGate } from '../components/lending/CardGate';
import { MobileCard } from '../components/lending/MobileCard';

export default function CardScreen(): ReactElement {
  // Under another screen the card is put away: it locks again, stops renewing and gives the brightness back.
  const focused = useIsFocused();
  return (
    <Screen title="Mobile Card">
      <MembersOnly icon="barcode-outline" prompt="Sign in to show your card">
        {(member) =>
          focused && (
            <CardGate>
              <MobileCard member={member} />
            </CardGate>
          )
        }
      </MembersOnly>
    </Screen>
  );
}

import { counted } from '@library/domain/counts';
import { MINUTE_MS } from '@library/domain/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentLoans } from '../../hooks/useCurrentLoans';
import { useNow } from '../../hooks/useNow';
import { useReservations } from '../../hooks/useReservations';
import { space, type Tone } from '../../theme';
import { loanStatus } from '../../wording/loans';
import { namesInBrief } from '../../wording/titles';
import { Icon, type IconName } from '../kit/Icon';
import { Tap } from '../kit/Tap';
import { StatusBox } from './StatusBox';

interface Line {
  noun: 'loan' | 'reservation';
  state: string;
  tone: Tone;
  icon: IconName;
  items: { title: { title: string } }[];
}

/** What needs the member's attention, each line leading to My Loans. It draws nothing when all is well. */
export function DueSummary(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const loans = useCurrentLoans().data ?? [];
  const ready = useReservations().data?.filter(({ state }) => state === 'ready') ?? [];
  const toned = (tone: Tone): Line['items'] => loans.filter((loan) => loanStatus(loan, now).tone === tone);
  const lines: Line[] = [
    { noun: 'reservation', state: 'ready', tone: 'good', icon: 'checkmark-circle', items: ready },
    { noun: 'loan', state: 'overdue', tone: 'bad', icon: 'alert-circle', items: toned('bad') },
    { noun: 'loan', state: 'due soon', tone: 'caution', icon: 'time', items: toned('caution') },
  ];
  const shown = lines.filter(({ items }) => items.length > 0);
  if (shown.length === 0) return null;
  return (
    <View style={styles.lines}>
      {shown.map(({ noun, state, tone, icon, items }) => (
        <Tap
          key={state}
          role="link"
          onPress={() => navigation.navigate('Loans', { screen: noun === 'loan' ? 'CurrentLoans' : 'Reservations' })}
        >
          <StatusBox
            tone={tone}
            icon={icon}
            heading={`${counted(items.length, noun)} ${state}`}
            detail={namesInBrief(items.map(({ title }) => title.title))}
          >
            <Icon name="chevron-forward" size={18} />
          </StatusBox>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.sm } });

import { dayOfMonth, monthName, shortDate } from '@library/domain/hours/calendar';
import type { LibraryDetail } from '@library/domain/schemas/library';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../../theme';
import { FoldingCard } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { Text } from '../../kit/Text';
import { RichText } from './RichText';

interface Props {
  library: LibraryDetail;
  now: number;
}

/** The server leaves out what is over, but a page kept for use offline must do so too. */
const notOver = <Item extends { endsAt: string }>(items: Item[], now: number): Item[] =>
  items.filter(({ endsAt }) => Date.parse(endsAt) > now);

export function Notices({ library, now }: Props): ReactElement[] {
  const styles = useStyles();
  return notOver(library.notices, now).map(({ title, text, important }, key) => (
    <View key={key} style={[styles.line, styles.notice, important && styles.important]}>
      <Icon name={important ? 'alert-circle' : 'megaphone-outline'} ink={important ? 'caution' : 'accent'} />
      <View style={styles.words}>
        <Text kind="label" heading={2}>
          {title}
        </Text>
        {Boolean(text) && <RichText source={text} />}
      </View>
    </View>
  ));
}

export function EventsCard({ library, now }: Props): ReactElement | null {
  const styles = useStyles();
  const events = notOver(library.events, now);
  if (!events.length) return null;
  return (
    <FoldingCard title="What’s on" icon="ticket-outline">
      {events.map(({ title, text, place, date, starts, ends }, key) => (
        <View key={key} style={styles.line}>
          <View aria-hidden style={styles.leaf}>
            <Text kind="eyebrow" ink="accent">
              {monthName(date).slice(0, 3)}
            </Text>
            <Text kind="title">{dayOfMonth(date)}</Text>
          </View>
          <View style={styles.words}>
            <Text kind="label" heading={3}>
              {title}
            </Text>
            <Text kind="chip" ink="inkSoft">
              {[shortDate(date), starts ? [starts, ends].filter(Boolean).join('–') : ends && `until ${ends}`, place]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            {Boolean(text) && <RichText source={text} />}
          </View>
        </View>
      ))}
    </FoldingCard>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  words: { flex: 1, gap: 2 },
  notice: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.tint },
  important: { backgroundColor: colors.cautionFill, borderWidth: 1, borderColor: colors.caution },
  leaf: {
    minWidth: 48,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
}));

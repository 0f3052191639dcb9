import { dayOfMonth, monthName, shortDate, WEEKDAYS } from '@library/domain/hours/calendar';
import { changesIn, describeDay, isChanged, monthGrid } from '@library/domain/hours/changes';
import type { ScheduleDay } from '@library/domain/schemas/hours';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../../theme';
import { Button, IconButton } from '../../kit/Button';
import { FoldingCard } from '../../kit/Card';
import { chosenState } from '../../kit/Chip';
import { Tap } from '../../kit/Tap';
import { Text } from '../../kit/Text';
import { Entry } from './Entry';

const CHANGES_AT_FIRST = 4;

const describeFully = (day: ScheduleDay): string =>
  `${shortDate(day.date)}: ${describeDay(day)}${day.note ? `. ${day.note}` : ''}`;

function DayCell({ day, chosen, onPress }: { day: ScheduleDay; chosen: boolean; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const closed = !day.periods.length;
  const tone = isChanged(day) ? (closed ? 'bad' : 'good') : undefined;
  return (
    <Tap aria-label={describeFully(day)} {...chosenState(chosen)} onPress={onPress} style={styles.cell}>
      <View style={[styles.disc, tone && styles[tone], chosen && styles.chosen]}>
        <Text
          kind={tone ? 'label' : 'body'}
          ink={tone ?? (closed ? 'inkFaint' : 'ink')}
          maxFontSizeMultiplier={1.4}
          style={closed && styles.struck}
        >
          {dayOfMonth(day.date)}
        </Text>
      </View>
    </Tap>
  );
}

/** The coming months, with their closures and special openings marked and listed. */
export function CalendarCard({ schedule, today }: { schedule: ScheduleDay[]; today: string }): ReactElement | null {
  const styles = useStyles();
  const [turnedTo, setTurnedTo] = useState(0);
  const [chosenDate, setChosenDate] = useState(today);
  const [showsAll, setShowsAll] = useState(false);
  const coming = schedule.filter(({ date }) => date >= today);
  const changes = changesIn(coming);
  if (!changes.length) return null;

  const days = new Map(coming.map((day) => [day.date, day]));
  const months = [...new Set(coming.map(({ date }) => date.slice(0, 7)))];
  const place = Math.min(turnedTo, months.length - 1);
  const month = months[place]!;
  const chosen = days.get(chosenDate);
  return (
    <FoldingCard title="Closures and special openings" icon="calendar-outline">
      {changes.slice(0, showsAll ? undefined : CHANGES_AT_FIRST).map(({ from, to, closed, hours, reason }) => (
        <Entry
          key={from}
          icon={closed ? 'lock-closed-outline' : 'star-outline'}
          title={from === to ? shortDate(from) : `${shortDate(from)} to ${shortDate(to)}`}
          detail={[closed ? hours : `Open ${hours}`, reason].filter(Boolean).join(' · ')}
        />
      ))}
      {!showsAll && changes.length > CHANGES_AT_FIRST && (
        <Button
          look="quiet"
          label={`Show ${changes.length - CHANGES_AT_FIRST} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
      <View style={styles.calendar}>
        <View style={styles.row}>
          <IconButton
            icon="chevron-back"
            label="Previous month"
            disabled={place === 0}
            onPress={() => setTurnedTo(place - 1)}
          />
          <Text kind="label" centered aria-live="polite" style={styles.grow}>
            {monthName(`${month}-01`)} {month.slice(0, 4)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next month"
            disabled={place === months.length - 1}
            onPress={() => setTurnedTo(place + 1)}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {WEEKDAYS.map((name) => (
            <Text key={name} kind="badge" ink="inkFaint" centered style={styles.grow}>
              {name[0]}
            </Text>
          ))}
        </View>
        {monthGrid(month)
          .filter((week) => week.some((date) => date && date >= today))
          .map((week, row) => (
            <View key={row} style={styles.row}>
              {week.map((date, column) => {
                const day = date && days.get(date);
                if (!day) return <View key={column} style={styles.cell} />;
                return (
                  <DayCell key={column} day={day} chosen={date === chosenDate} onPress={() => setChosenDate(date)} />
                );
              })}
            </View>
          ))}
        {chosen && (
          <Text role="status" kind="chip" ink="inkSoft" centered style={styles.reading}>
            {describeFully(chosen)}
          </Text>
        )}
      </View>
    </FoldingCard>
  );
}

const useStyles = themedStyles((colors) => ({
  calendar: { marginHorizontal: -space.sm, paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, minWidth: 0, alignItems: 'center' },
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  good: { backgroundColor: colors.goodFill },
  bad: { backgroundColor: colors.badFill },
  chosen: { borderWidth: 2, borderColor: colors.accent },
  struck: { textDecorationLine: 'line-through' },
  reading: { paddingTop: space.sm },
  grow: { flex: 1 },
}));

import { addDays, dayAndMonth, shortDate } from '@library/domain/hours/calendar';
import { isChanged } from '@library/domain/hours/changes';
import { describePeriod, HOURS_NOT_LISTED } from '@library/domain/hours/describe';
import type { ScheduleDay } from '@library/domain/schemas/hours';
import type { LibraryDetail } from '@library/domain/schemas/library';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../../theme';
import { FoldingCard } from '../../kit/Card';
import { Text } from '../../kit/Text';
import { Entry } from './Entry';

function Day({ day, isToday }: { day: ScheduleDay; isToday: boolean }): ReactElement {
  const styles = useStyles();
  const weight = isToday && styles.strong;
  return (
    <View role="listitem" accessible style={[styles.day, isToday && styles.today]}>
      <View style={styles.grow}>
        <Text style={weight}>{isToday ? 'Today' : shortDate(day.date)}</Text>
        {isChanged(day) && Boolean(day.note) && (
          <Text kind="meta" ink="accent">
            {day.note}
          </Text>
        )}
      </View>
      <View style={styles.periods}>
        {!day.periods.length && (
          <Text ink="inkSoft" style={weight}>
            Closed
          </Text>
        )}
        {day.periods.map((period) => (
          <Text
            key={period.opensAt}
            ink={period.selfService ? 'inkSoft' : 'ink'}
            style={[styles.figures, !period.selfService && weight]}
          >
            {period.selfService && (
              <Text kind="meta" ink="inkSoft">
                self-service{' '}
              </Text>
            )}
            {describePeriod(period)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** The next seven days as they will really be, then the rules behind them. */
export function HoursCard({ library, today }: { library: LibraryDetail; today: string }): ReactElement | null {
  const styles = useStyles();
  const { hours, closedDays, seasons, outlook, schedule } = library;
  if (hours === HOURS_NOT_LISTED && !closedDays.length) return null;
  const week = outlook ? schedule.filter(({ date }) => today <= date && date < addDays(today, 7)) : [];
  const hasSelfService = week.some(({ periods }) => periods.some(({ selfService }) => selfService));
  return (
    <FoldingCard title="Opening hours" icon="time-outline">
      {week.length ? (
        <View role="list">
          {week.map((day) => (
            <Day key={day.date} day={day} isToday={day.date === today} />
          ))}
        </View>
      ) : (
        <Text>{hours}</Text>
      )}
      {closedDays.length > 0 && <Entry icon="moon-outline" title="Closed" detail={closedDays.join(', ')} />}
      {hasSelfService && (
        <Entry icon="key-outline" title="Self-service" detail="The library is open, but no staff are there." />
      )}
      {seasons.map((season, key) => (
        <Entry
          key={key}
          icon="partly-sunny-outline"
          title={`${season.name}, ${dayAndMonth(season.from)} to ${dayAndMonth(season.to)}`}
          detail={season.hours}
        />
      ))}
      {outlook && outlook.offsets[0]?.[1] !== -new Date(outlook.from).getTimezoneOffset() && (
        <Text kind="meta" ink="inkFaint" style={styles.figures}>
          Times are the library’s own ({library.timeZone.replace(/_/g, ' ')}).
        </Text>
      )}
    </FoldingCard>
  );
}

const useStyles = themedStyles((colors) => ({
  day: {
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.button,
  },
  today: { backgroundColor: colors.tint },
  periods: { flexShrink: 1, alignItems: 'flex-end' },
  figures: { fontVariant: ['tabular-nums'] },
  strong: { fontWeight: '700' },
  grow: { flex: 1 },
}));

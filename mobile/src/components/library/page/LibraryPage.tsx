import { localToday, openStatus } from '@library/domain/hours/status';
import type { LibraryDetail } from '@library/domain/schemas/library';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMinute } from '../../../hooks/useMinute';
import { useWorkList } from '../../../hooks/useWorkList';
import { space } from '../../../theme';
import { FoldingCard } from '../../kit/Card';
import { WorkCarousel } from '../../search/WorkCarousel';
import { CalendarCard } from './CalendarCard';
import { AccessCard, FloorsCard, ServicesCard } from './Facilities';
import { HoursCard } from './HoursCard';
import { LibraryHeader } from './LibraryHeader';
import { NearestOpen } from './NearestOpen';
import { EventsCard, Notices } from './News';
import { RichText } from './RichText';
import { ContactCard, VisitCard } from './VisitCard';

/** Every section leaves itself out when it has nothing to say. */
export function LibraryPage({ library }: { library: LibraryDetail }): ReactElement {
  const now = useMinute();
  const status = openStatus(library.outlook, now);
  const today = library.outlook ? localToday(library.outlook, now) : library.today;
  const arrivals = useWorkList('new-arrivals', library.id).data ?? [];
  const mostBorrowed = useWorkList('most-borrowed', library.id).data ?? [];
  return (
    <>
      <LibraryHeader library={library} status={status} />
      <View style={styles.cards}>
        <Notices library={library} now={now} />
        {status.state === 'closed' && <NearestOpen closed={library} now={now} />}
        {Boolean(library.intro) && (
          <FoldingCard title="About" icon="information-circle-outline">
            <RichText kind="lead" source={library.intro} />
          </FoldingCard>
        )}
        <HoursCard library={library} today={today} />
        <CalendarCard schedule={library.schedule} today={today} />
        <EventsCard library={library} now={now} />
      </View>
      <WorkCarousel title="New here" items={arrivals} />
      <WorkCarousel title="Most borrowed here" items={mostBorrowed} ranked />
      <View style={styles.cards}>
        <ServicesCard library={library} />
        <FloorsCard library={library} now={now} />
        <AccessCard library={library} />
        {Boolean(library.joining) && (
          <FoldingCard title="Joining and borrowing" icon="card-outline">
            <RichText source={library.joining} />
          </FoldingCard>
        )}
        <VisitCard library={library} />
        <ContactCard library={library} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md, paddingHorizontal: space.lg } });

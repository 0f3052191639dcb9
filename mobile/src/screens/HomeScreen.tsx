import { POPULARITY_DAYS } from '@library/domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Shortcuts } from '../components/home/Shortcuts';
import { Badge } from '../components/kit/Badge';
import { Screen, Scroll } from '../components/kit/Screen';
import { Answered, Empty } from '../components/kit/States';
import { Text } from '../components/kit/Text';
import { DueSummary } from '../components/lending/DueSummary';
import { LastUpdated } from '../components/library/LastUpdated';
import { QueryField } from '../components/search/QueryField';
import { WorkCarousel } from '../components/search/WorkCarousel';
import { useMember } from '../hooks/useMember';
import { useOpenTab } from '../hooks/useOpenTab';
import { useRegion } from '../hooks/useRegion';
import { useWorkList } from '../hooks/useWorkList';
import { rememberSearch } from '../stores/searchHabits';
import { space } from '../theme';

export default function HomeScreen(): ReactElement {
  const region = useRegion();
  const member = useMember();
  const openTab = useOpenTab();
  const arrivals = useWorkList('new-arrivals');
  const borrowed = useWorkList('most-borrowed');
  const lists = {
    ...arrivals,
    error: arrivals.error ?? borrowed.error,
    refetch: () => Promise.all([arrivals.refetch(), borrowed.refetch()]),
  };
  const search = (q: string): void => {
    rememberSearch(q);
    openTab('Search', q ? { q } : {});
  };

  return (
    <Screen title="Home" bar="tab-bare">
      <Scroll flush query={lists}>
        <View style={styles.head}>
          <View style={styles.region}>
            <Text kind="eyebrow" ink="accent" style={styles.regionName}>
              {region?.name ?? 'Public Libraries'}
            </Text>
            {region?.demo && (
              <View>
                <Badge label="Demo" tone="accent" />
              </View>
            )}
          </View>
          <Text kind="page" heading={1}>
            {member ? 'What will you read next?' : 'Find your next book'}
          </Text>
        </View>
        <QueryField onSubmit={search} />
        <View style={styles.padded}>
          <Shortcuts />
          <DueSummary />
        </View>
        {arrivals.data && <LastUpdated query={lists} />}
        <Answered query={lists} keepsLast>
          {(items) =>
            items.length === 0 ? (
              <Empty
                icon="book-outline"
                title="No new arrivals yet"
                message="Books appear here as the libraries add them."
              />
            ) : (
              <WorkCarousel title="New arrivals" items={items} />
            )
          }
        </Answered>
        <WorkCarousel
          title="Most borrowed"
          whenEmpty={borrowed.data && 'Nothing has been borrowed yet.'}
          caption={`In the last ${POPULARITY_DAYS} days`}
          ranked
          items={borrowed.data ?? []}
          onSeeAll={() => openTab('Search', { sort: 'popularity' })}
        />
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingTop: space.lg },
  region: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: space.xxl },
  regionName: { flexShrink: 1 },
  padded: { paddingHorizontal: space.lg, gap: space.md, marginBottom: space.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { forgetSearches, useSearchHabits } from '../../stores/searchHabits';
import { space } from '../../theme';
import { Button } from '../kit/Button';
import { Chip, ChipGroup } from '../kit/Chip';
import { Text } from '../kit/Text';

export function RecentSearches({ onChoose }: { onChoose: (q: string) => void }): ReactElement | null {
  const recent = useSearchHabits((habits) => habits.recent);
  if (recent.length === 0) return null;
  return (
    <View style={styles.recent}>
      <View style={styles.head}>
        <Text kind="eyebrow" ink="inkSoft" heading={2}>
          Recent searches
        </Text>
        <Button look="quiet" label="Clear" aria-label="Clear recent searches" onPress={forgetSearches} />
      </View>
      <ChipGroup scrolls>
        {recent.map((q) => (
          <Chip key={q} icon="time-outline" label={q} onPress={() => onChoose(q)} />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  recent: { paddingBottom: space.sm },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
});

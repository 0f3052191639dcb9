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
      <View style={styles.grow}>
        <ChipGroup scrolls>
          <Text kind="meta" ink="inkSoft" heading={2}>
            Recent searches
          </Text>
          {recent.map((q) => (
            <Chip key={q} icon="time-outline" label={q} onPress={() => onChoose(q)} />
          ))}
        </ChipGroup>
      </View>
      <Button look="quiet" label="Clear" aria-label="Clear recent searches" onPress={forgetSearches} />
    </View>
  );
}

const styles = StyleSheet.create({
  recent: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  grow: { flex: 1 },
});

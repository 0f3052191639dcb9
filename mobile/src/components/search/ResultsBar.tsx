import { counted } from '@library/domain/counts';
import { SORTS, type Sort } from '@library/domain/sorts';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSearchHabits } from '../../stores/searchHabits';
import { space } from '../../theme';
import { Button, IconButton } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Sheet } from '../kit/Sheet';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';
import { SORT_NAMES } from './filterNames';

interface Props {
  total: number;
  /** The results on screen are still those of the search before. */
  outdated: boolean;
  sort: Sort;
  onSort: (sort: Sort) => void;
}

/** The number of results, their order, and the switch between list and grid. */
export function ResultsBar({ total, outdated, sort, onSort }: Props): ReactElement {
  const grid = useSearchHabits((habits) => habits.grid);
  const [sorting, setSorting] = useState(false);
  useEffect(() => AccessibilityInfo.announceForAccessibility(counted(total, 'result')), [total]);
  const choose = (next: Sort): void => {
    setSorting(false);
    onSort(next);
  };
  return (
    <View style={styles.bar}>
      <Text role="status" kind="chip" ink="inkSoft" style={styles.grow}>
        {outdated ? 'Searching…' : counted(total, 'result')}
      </Text>
      <Button
        look="quiet"
        icon="swap-vertical"
        label={SORT_NAMES[sort]}
        aria-label={`Sort: ${SORT_NAMES[sort]}`}
        onPress={() => setSorting(true)}
      />
      <IconButton
        icon={grid ? 'list-outline' : 'grid-outline'}
        label={grid ? 'Show as a list' : 'Show as a grid'}
        onPress={() => useSearchHabits.setState({ grid: !grid })}
      />
      {sorting && (
        <Sheet title="Sort by" onClose={() => setSorting(false)}>
          <View role="radiogroup" aria-label="Sort by">
            {SORTS.map((option) => (
              <Tap
                key={option}
                role="radio"
                aria-checked={option === sort}
                onPress={() => choose(option)}
                style={styles.option}
              >
                <Icon
                  name={option === sort ? 'radio-button-on' : 'radio-button-off'}
                  ink={option === sort ? 'accent' : 'inkFaint'}
                />
                <Text kind="lead" style={styles.grow}>
                  {SORT_NAMES[option]}
                </Text>
              </Tap>
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.sm },
  grow: { flex: 1 },
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});

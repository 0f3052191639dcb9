import { counted } from '@library/domain/counts';
import type { SearchResult } from '@library/domain/schemas/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FACETS, type Facet, type Filters, type SearchRequest } from '../../api/catalogue';
import { useLibraryPlaces } from '../../hooks/useLibraryPlaces';
import { NO_FILTERS, toggled } from '../../hooks/searchLink';
import { useSearchCounts } from '../../hooks/useSearch';
import { Button } from '../kit/Button';
import { Chip, ChipGroup } from '../kit/Chip';
import { Sheet } from '../kit/Sheet';
import { Answered } from '../kit/States';
import { Text } from '../kit/Text';
import { FACET_NAMES, valueName } from './filterNames';

const SHOWN_AT_FIRST = 8;

const withCount = (name: string, count: number): string => `${name} (${count.toLocaleString('en')})`;

interface FacetProps {
  facet: Facet;
  counts: SearchResult['facets'][Facet];
  chosen: string[];
  onToggle: (value: string) => void;
}

function FacetChips({ facet, counts, chosen, onToggle }: FacetProps): ReactElement | null {
  const { nameOf, inOrder } = useLibraryPlaces();
  const [showsAll, setShowsAll] = useState(false);
  // A chosen value stays in view when the other filters leave it nothing, so that it can be taken away.
  const emptied = chosen
    .filter((value) => !counts.some((entry) => entry.value === value))
    .map((value) => ({ value, count: 0 }));
  const offered = [...counts.filter(({ value, count }) => count > 0 || chosen.includes(value)), ...emptied];
  const values = facet === 'library' ? inOrder(offered, ({ value }) => value) : offered;
  const shown = values.filter(({ value }, at) => showsAll || at < SHOWN_AT_FIRST || chosen.includes(value));
  if (values.length === 0) return null;
  return (
    <View>
      <Text kind="eyebrow" ink="inkSoft" heading={3}>
        {FACET_NAMES[facet]}
      </Text>
      <ChipGroup>
        {shown.map(({ value, count }) => (
          <Chip
            key={value}
            label={withCount(valueName(facet, value, nameOf), count)}
            chosen={chosen.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
        {shown.length < values.length && (
          <Button look="quiet" label={`${values.length - shown.length} more`} onPress={() => setShowsAll(true)} />
        )}
      </ChipGroup>
    </View>
  );
}

interface Props {
  request: SearchRequest;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ request, onApply, onClose }: Props): ReactElement {
  const [draft, setDraft] = useState<Filters>(request);
  const counts = useSearchCounts({ ...request, ...draft });
  const footer = (
    <>
      <Button look="outlined" label="Reset" onPress={() => setDraft(NO_FILTERS)} style={styles.reset} />
      <Button
        label={counts.data ? `Apply · ${counted(counts.data.total, 'result')}` : 'Apply'}
        onPress={() => onApply(draft)}
        style={styles.apply}
      />
    </>
  );
  return (
    <Sheet title="Filters" onClose={onClose} footer={footer} tall>
      <Answered query={counts}>
        {({ facets }) => (
          <>
            <ChipGroup>
              <Chip
                icon="checkmark-circle-outline"
                label={withCount('Available only', facets.available)}
                chosen={draft.available}
                onPress={() => setDraft({ ...draft, available: !draft.available })}
              />
            </ChipGroup>
            {FACETS.map((facet) => (
              <FacetChips
                key={facet}
                facet={facet}
                counts={facets[facet]}
                chosen={draft[facet]}
                onToggle={(value) => setDraft(toggled(draft, facet, value))}
              />
            ))}
          </>
        )}
      </Answered>
    </Sheet>
  );
}

const styles = StyleSheet.create({ reset: { flex: 1 }, apply: { flex: 2 } });

import { FORMATS, formatName } from '@library/domain/formats';
import { useState, type ReactElement } from 'react';
import { FACETS, type Filters } from '../../api/catalogue';
import { countFilters, NO_FILTERS, toggled } from '../../hooks/searchLink';
import { useLibraryPlaces } from '../../hooks/useLibraryPlaces';
import { Button } from '../kit/Button';
import { Chip, ChipGroup } from '../kit/Chip';
import { NearbyOpenChip } from '../library/NearbyOpenChip';
import { valueName } from './filterNames';

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** The filters in force, then the ones most often wanted. */
export function FilterLine({ filters, onChange }: Props): ReactElement {
  const { nameOf } = useLibraryPlaces();
  const [nearby, setNearby] = useState<string[]>([]);
  const nearbyChosen = nearby.length > 0 && filters.available && String(nearby) === String(filters.library);
  const spelledOut = FACETS.filter((facet) => facet !== 'format' && !(facet === 'library' && nearbyChosen));

  const chooseNearby = (library: string[]): void => {
    setNearby(library);
    onChange({ ...filters, library, available: library.length > 0, format: library.length > 0 ? [] : filters.format });
  };

  return (
    <ChipGroup scrolls>
      {spelledOut.flatMap((facet) =>
        filters[facet].map((value) => (
          <Chip
            key={facet + value}
            removable
            label={valueName(facet, value, nameOf)}
            onPress={() => onChange(toggled(filters, facet, value))}
          />
        )),
      )}
      <Chip
        label="Available only"
        chosen={filters.available}
        onPress={() => onChange({ ...filters, available: !filters.available })}
      />
      {FORMATS.map((format) => (
        <Chip
          key={format}
          label={formatName(format)}
          chosen={filters.format.includes(format)}
          onPress={() => onChange(toggled(filters, 'format', format))}
        />
      ))}
      <NearbyOpenChip chosen={nearbyChosen} onChange={chooseNearby} />
      {countFilters(filters) > 0 && <Button look="quiet" label="Clear all" onPress={() => onChange(NO_FILTERS)} />}
    </ChipGroup>
  );
}

import { counted } from '@library/domain/counts';
import { ACCESS_FACTS, ACCESS_LABELS, serviceKind } from '@library/domain/libraryFacts';
import type { Library } from '@library/domain/schemas/library';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Button, IconButton } from '../../kit/Button';
import { Chip, ChipGroup } from '../../kit/Chip';
import { Field } from '../../kit/Field';
import { Sheet } from '../../kit/Sheet';
import { Text } from '../../kit/Text';
import { ACCESS_ICONS, SERVICE_ICONS } from '../icons';
import { tally, toggled, type LibraryFilter } from './filter';

const SERVICES_OFFERED = 40;

interface Props {
  libraries: Library[];
  /** How many of them the filter lets through. */
  matches: number;
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

export function LibraryFilterBar({ libraries, matches, filter, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const change = (part: Partial<LibraryFilter>): void => onChange({ ...filter, ...part });
  const { text, openNow, favourites, services, access } = filter;
  return (
    <View>
      <Field
        hideLabel
        label="Find a library"
        placeholder="Name, street or postcode"
        icon="search-outline"
        returnKeyType="search"
        autoCorrect={false}
        maxLength={100}
        value={text}
        onChangeText={(typed) => change({ text: typed })}
        trailing={
          Boolean(text) && <IconButton icon="close-circle" label="Clear" onPress={() => change({ text: '' })} />
        }
        style={styles.field}
      />
      <ChipGroup scrolls>
        <Chip icon="time-outline" label="Open now" chosen={openNow} onPress={() => change({ openNow: !openNow })} />
        <Chip
          icon="heart-outline"
          label="Favourites"
          chosen={favourites}
          onPress={() => change({ favourites: !favourites })}
        />
        <Chip icon="options-outline" label="Facilities" onPress={() => setChoosing(true)} />
        {access.map((fact) => (
          <Chip
            key={fact}
            removable
            label={ACCESS_LABELS[fact]}
            onPress={() => change({ access: toggled(access, fact) })}
          />
        ))}
        {services.map((name) => (
          <Chip key={name} removable label={name} onPress={() => change({ services: toggled(services, name) })} />
        ))}
      </ChipGroup>
      {choosing && (
        <Sheet
          title="Facilities"
          onClose={() => setChoosing(false)}
          footer={
            <>
              <Button
                look="outlined"
                label="Reset"
                onPress={() => change({ services: [], access: [] })}
                style={styles.grow}
              />
              <Button
                label={`Show ${counted(matches, 'library', 'libraries')}`}
                onPress={() => setChoosing(false)}
                style={styles.grow}
              />
            </>
          }
        >
          <Text kind="eyebrow" ink="inkSoft" heading={3}>
            Accessibility
          </Text>
          <ChipGroup>
            {ACCESS_FACTS.map((fact) => (
              <Chip
                key={fact}
                icon={ACCESS_ICONS[fact]}
                label={ACCESS_LABELS[fact]}
                chosen={access.includes(fact)}
                onPress={() => change({ access: toggled(access, fact) })}
              />
            ))}
          </ChipGroup>
          <ServiceChoices
            libraries={libraries}
            chosen={services}
            onToggle={(name) => change({ services: toggled(services, name) })}
          />
        </Sheet>
      )}
    </View>
  );
}

interface ServiceChoicesProps {
  libraries: Library[];
  chosen: string[];
  onToggle: (name: string) => void;
}

function ServiceChoices({ libraries, chosen, onToggle }: ServiceChoicesProps): ReactElement | null {
  const offered = tally(libraries.flatMap(({ services }) => services)).slice(0, SERVICES_OFFERED);
  if (!offered.length) return null;
  return (
    <>
      <Text kind="eyebrow" ink="inkSoft" heading={3}>
        Services
      </Text>
      <ChipGroup>
        {offered.map(([name]) => (
          <Chip
            key={name}
            icon={SERVICE_ICONS[serviceKind(name)]}
            label={name}
            chosen={chosen.includes(name)}
            onPress={() => onToggle(name)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: space.lg, marginBottom: space.xs }, grow: { flex: 1 } });

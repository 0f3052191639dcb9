import { openStatus } from '@library/domain/hours/status';
import { ACCESS_FACTS, ACCESS_LABELS, serviceKind } from '@library/domain/libraryFacts';
import type { LibraryDetail } from '@library/domain/schemas/library';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../../theme';
import { Badge } from '../../kit/Badge';
import { FoldingCard } from '../../kit/Card';
import { Text } from '../../kit/Text';
import { ACCESS_ICONS, SERVICE_ICONS } from '../icons';
import { StatusLine } from '../StatusLine';
import { Entry } from './Entry';
import { RichText } from './RichText';

interface Props {
  library: LibraryDetail;
}

export function ServicesCard({ library }: Props): ReactElement | null {
  if (!library.serviceDetails.length) return null;
  return (
    <FoldingCard title="Services" icon="grid-outline">
      {library.serviceDetails.map(({ name, detail }, key) => (
        <Entry key={key} icon={SERVICE_ICONS[serviceKind(name)]} title={name} detail={detail} />
      ))}
    </FoldingCard>
  );
}

export function FloorsCard({ library, now }: Props & { now: number }): ReactElement | null {
  const styles = useStyles();
  if (!library.floors.length) return null;
  return (
    <FoldingCard title="Floor guide" icon="layers-outline">
      {library.floors.map((floor, key) => (
        <View key={key} style={styles.floor}>
          <View>
            <Text kind="eyebrow" ink="accent" heading={3}>
              {floor.name}
            </Text>
            {Boolean(floor.description) && <Text ink="inkSoft">{floor.description}</Text>}
          </View>
          {floor.rooms.map(({ name, description, hours, outlook }, key) => (
            <View key={key}>
              <Text kind="label">{name}</Text>
              {Boolean(description) && <Text ink="inkSoft">{description}</Text>}
              {outlook && <StatusLine status={openStatus(outlook, now)} />}
              {Boolean(hours) && (
                <Text kind="meta" ink="inkFaint">
                  {hours}
                </Text>
              )}
            </View>
          ))}
        </View>
      ))}
    </FoldingCard>
  );
}

export function AccessCard({ library: { access, accessNote } }: Props): ReactElement | null {
  const known = ACCESS_FACTS.filter((fact) => access[fact] !== null);
  const unknown = ACCESS_FACTS.filter((fact) => access[fact] === null).map((fact) => ACCESS_LABELS[fact].toLowerCase());
  if (!known.length && !accessNote) return null;
  return (
    <FoldingCard title="Accessibility" icon="accessibility-outline">
      {known.map((fact) => (
        <Entry
          key={fact}
          icon={ACCESS_ICONS[fact]}
          title={ACCESS_LABELS[fact]}
          trailing={
            access[fact] ? <Badge tone="good" icon="checkmark" label="Yes" /> : <Badge icon="close" label="No" />
          }
        />
      ))}
      {Boolean(accessNote) && <RichText source={accessNote} />}
      {unknown.length > 0 && (
        <Text kind="meta" ink="inkFaint">
          Please ask the library about: {unknown.join(', ')}.
        </Text>
      )}
    </FoldingCard>
  );
}

const useStyles = themedStyles((colors) => ({
  floor: { gap: space.sm, paddingLeft: space.md, borderLeftWidth: 2, borderColor: colors.lineStrong },
}));

import { openStatus } from '@library/domain/hours/status';
import type { Library } from '@library/domain/schemas/library';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';
import { LibraryBadges } from './LibraryBadges';
import { LibraryPicture } from './LibraryPicture';
import { StatusLine } from './StatusLine';

interface Props {
  library: Library & { km: number | null };
  now: number;
  /** Adds the area, for a library whose name another has too. */
  withArea?: boolean;
  /** Leaves out the week's hours and the closed days. */
  brief?: boolean;
  /** An icon at the end, inside the link. */
  children?: ReactNode;
}

/** A link to a library's page that says whether it is open. */
export function LibraryRow({ library, now, withArea, brief, children }: Props): ReactElement {
  const navigation = useNavigation();
  const status = openStatus(library.outlook, now);
  return (
    <Tap
      role="link"
      onPress={() => navigation.dispatch(StackActions.push('Library', { id: library.id }))}
      style={styles.row}
    >
      <LibraryPicture url={library.thumbnailUrl} style={brief ? styles.smallPicture : styles.picture} />
      <View style={styles.words}>
        <Text kind="row">{library.name}</Text>
        {withArea && (
          <Text kind="meta" ink="inkSoft">
            {library.area || library.address}
          </Text>
        )}
        <StatusLine status={status} />
        {!brief && library.hours !== status.label && (
          <Text kind="meta" ink="inkSoft" numberOfLines={2}>
            {library.hours}
          </Text>
        )}
        {!brief && library.closedDays.length > 0 && (
          <Text kind="meta" ink="inkFaint" numberOfLines={2}>
            Closed: {library.closedDays.join(', ')}
          </Text>
        )}
        <LibraryBadges id={library.id} km={library.km} />
      </View>
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 88, height: 96, borderRadius: radius.panel, alignSelf: 'flex-start' },
  smallPicture: { width: 72, height: 72, borderRadius: radius.panel },
  words: { flex: 1, gap: 2 },
});

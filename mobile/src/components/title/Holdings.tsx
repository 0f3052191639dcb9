import type { TitleDetail } from '@library/domain/schemas/title';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLibraryPlaces } from '../../hooks/useLibraryPlaces';
import { space, themedStyles } from '../../theme';
import { Badge } from '../kit/Badge';
import { Button } from '../kit/Button';
import { FoldingCard } from '../kit/Card';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';

const SHOWN_AT_FIRST = 5;

export function Holdings({ holdings }: Pick<TitleDetail, 'holdings'>): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const { nameOf, nearnessOf, inOrder } = useLibraryPlaces();
  const [showsAll, setShowsAll] = useState(false);
  if (holdings.length === 0) return null;
  const shown = inOrder(holdings, ({ libraryId }) => libraryId).slice(0, showsAll ? undefined : SHOWN_AT_FIRST);
  return (
    <FoldingCard title="Where to find it" icon="location-outline">
      <View>
        {shown.map(({ id, libraryId, callNumber, copiesAvailable, copiesTotal }) => (
          <Tap
            key={id}
            role="link"
            onPress={() => navigation.navigate('Library', { id: libraryId })}
            style={styles.holding}
          >
            <View style={styles.place}>
              <Text kind="label">{nameOf(libraryId)}</Text>
              <Text kind="meta" ink="inkSoft">
                {[callNumber, nearnessOf(libraryId)].filter(Boolean).join(' · ')}
              </Text>
            </View>
            <View>
              <Badge
                label={`${copiesAvailable} of ${copiesTotal} available`}
                tone={copiesAvailable > 0 ? 'good' : 'caution'}
              />
            </View>
          </Tap>
        ))}
      </View>
      {shown.length < holdings.length && (
        <Button look="quiet" label={`Show all ${holdings.length} libraries`} onPress={() => setShowsAll(true)} />
      )}
    </FoldingCard>
  );
}

const useStyles = themedStyles((colors) => ({
  holding: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  place: { flexGrow: 1, flexBasis: 110 },
}));

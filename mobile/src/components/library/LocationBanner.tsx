import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openLocationSettings } from '../../device/location';
import { useWhereabouts } from '../../hooks/usePosition';
import { radius, space, themedStyles } from '../../theme';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

export const LOCATION_PROMISE = 'Your location never leaves this device.';

interface Props {
  /** What allowing it gives: "See the nearest first." */
  offer: string;
  /** What happens without it: "libraries are in alphabetical order". */
  otherwise: string;
}

/** Explains before the system asks, and afterwards says why there is no position. */
export function LocationBanner({ offer, otherwise }: Props): ReactElement | null {
  const styles = useStyles();
  const { permission, unavailable, locate } = useWhereabouts();
  if (!permission || (permission === 'granted' && !unavailable)) return null;
  const unasked = permission === 'unasked';
  const trouble = unavailable ? 'Your location cannot be found' : 'Location is off';
  return (
    <View role="status" style={styles.banner}>
      <Icon name={unasked ? 'navigate-outline' : 'location-outline'} ink="accent" />
      <Text kind="chip" style={styles.words}>
        {unasked ? `${offer} ${LOCATION_PROMISE}` : `${trouble}, so ${otherwise}.`}
      </Text>
      {permission === 'blocked' ? (
        openLocationSettings && <Button look="quiet" label="Settings" onPress={openLocationSettings} />
      ) : (
        <Button look="quiet" label={unavailable ? 'Try again' : 'Use location'} onPress={() => void locate()} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.tint,
  },
  words: { flex: 1, paddingVertical: space.md },
}));

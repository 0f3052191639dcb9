import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: space.xs, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.idle },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
}));

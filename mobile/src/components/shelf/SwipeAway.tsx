import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, StyleSheet, View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';

/** How far a finger must move sideways before it is a swipe, and then before the swipe counts. */
const SLOP = 12;
const REACH = 88;

interface Props {
  /** What a swipe uncovers. The content must offer the same as a button. */
  label: string;
  icon: IconName;
  onSwipe: () => void;
  children: ReactNode;
}

/** A card that follows a swipe to the left, and springs back. */
export function SwipeAway({ label, icon, onSwipe, children }: Props): ReactElement {
  const styles = useStyles();
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const { panHandlers } = useMemo(() => {
    const springBack = (): void =>
      Animated.spring(shift, { toValue: 0, bounciness: 0, useNativeDriver: Platform.OS !== 'web' }).start(
        ({ finished }) => finished && setSwiping(false),
      );
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => dx < -SLOP && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_event, { dx }) => shift.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: springBack,
      onPanResponderRelease: (_event, { dx }) => {
        springBack();
        if (dx < -REACH) onSwipe();
      },
    });
  }, [shift, onSwipe]);
  return (
    <View {...panHandlers} style={BROWSER_LEAVES_SWIPES}>
      {swiping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
          <Icon name={icon} ink="onAccent" />
          <Text kind="label" ink="onAccent">
            {label}
          </Text>
        </View>
      )}
      {/* Deaf while it moves, or a browser would take the swipe's end for a click. */}
      <Animated.View style={[{ transform: [{ translateX: shift }] }, swiping && styles.deaf]}>{children}</Animated.View>
    </View>
  );
}

const BROWSER_LEAVES_SWIPES = Platform.select<object>({ web: { touchAction: 'pan-y', userSelect: 'none' } });

const useStyles = themedStyles((colors) => ({
  behind: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.lg,
    margin: 1,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  deaf: { pointerEvents: 'none' },
}));

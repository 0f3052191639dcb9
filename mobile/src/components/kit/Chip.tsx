import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends TapProps {
  label: string;
  /** Given for a chip that switches on and off. */
  chosen?: boolean;
  icon?: IconName;
  /** Shows it as chosen, with a cross: pressing takes it away. */
  removable?: boolean;
  /** A tag in a row: one line, shortened where there is no room. */
  small?: boolean;
}

/** ARIA says "pressed" of a button that is on; the phones say "selected". */
export const chosenState = (chosen: boolean | undefined): object => ({
  [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: chosen,
});

export function Chip({ label, chosen, icon, removable, small, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const lit = chosen || removable;
  const ink = lit ? 'onAccent' : 'inkSoft';
  return (
    <Tap
      aria-label={removable ? `Remove ${label}` : label}
      {...chosenState(chosen)}
      {...rest}
      style={[styles.chip, small && styles.shrinks, rest.style]}
    >
      <View style={[styles.pill, small && styles.small, lit && styles.lit]}>
        {icon && <Icon name={icon} size={small ? 12 : 15} ink={ink} />}
        <Text kind={small ? 'meta' : 'chip'} numberOfLines={small ? 1 : undefined} ink={ink} style={styles.shrinks}>
          {label}
        </Text>
        {removable && <Icon name="close" size={15} ink={ink} />}
      </View>
    </Tap>
  );
}

/** Chips that wrap, or with `scrolls` one edge-to-edge line of them. */
export function ChipGroup({ scrolls, children }: { scrolls?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  if (!scrolls) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.idle,
  },
  small: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.button },
  lit: { backgroundColor: colors.accent },
  shrinks: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
}));

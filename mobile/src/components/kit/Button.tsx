import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, space, themedStyles, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text, type Ink } from './Text';

type Look = 'filled' | 'outlined' | 'quiet' | 'danger';
const INKS: Record<Look, Ink> = { filled: 'onAccent', outlined: 'accent', quiet: 'accent', danger: 'bad' };

interface ButtonProps extends TapProps {
  label: string;
  look?: Look;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({ label, look = 'filled', icon, busy, style, onPress, ...rest }: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = useColors()[INKS[look]];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[look], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text kind="label" ink={INKS[look]} centered style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends TapProps {
  icon: IconName;
  /** Its accessible name. */
  label: string;
  look?: 'filled' | 'idle' | 'bare';
  ink?: Ink;
}

export function IconButton({ icon, label, look = 'bare', ink, style, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap aria-label={label} style={[styles.square, look !== 'bare' && styles[look], style]} {...rest}>
      <Icon name={icon} size={22} ink={look === 'filled' ? 'onAccent' : ink} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
  square: { alignItems: 'center', borderRadius: radius.field },
  filled: { backgroundColor: colors.accent },
  idle: { backgroundColor: colors.idle },
  outlined: { borderWidth: 1, borderColor: colors.accent },
  danger: { borderWidth: 1, borderColor: colors.bad },
  quiet: { paddingHorizontal: space.sm },
}));

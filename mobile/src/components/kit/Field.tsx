import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { radius, space, TARGET, themedStyles, typeScale, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** For a search box, whose placeholder says what it is. The label is still its accessible name. */
  hideLabel?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string | false;
  /** Controls inside the box, after the text. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  icon,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden kind="chip" ink="inkSoft">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        {icon && <Icon name={icon} ink="inkFaint" size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.inkFaint}
          keyboardAppearance={colors.dark ? 'dark' : 'light'}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" kind="chip" ink="bad">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text kind="meta" ink="inkFaint">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    gap: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  wrong: { borderColor: colors.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingRight: space.xs,
    fontSize: typeScale.lead.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * TARGET, paddingVertical: space.md, textAlignVertical: 'top' },
}));

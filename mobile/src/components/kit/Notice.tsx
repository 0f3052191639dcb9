import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { radius, space, toneColors, useColors, type Tone } from '../../theme';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** A message in the flow of a screen, with a coloured left edge. Errors, the default, are announced. */
export function Notice({ message, title, tone = 'bad', children }: Props): ReactElement {
  const { color, backgroundColor } = toneColors(useColors(), tone);
  useEffect(() => {
    if (tone === 'bad') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor, borderLeftColor: color }]}
    >
      {Boolean(title) && (
        <Text kind="label" style={{ color }}>
          {title}
        </Text>
      )}
      <Text style={{ color }}>{message}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.button, borderLeftWidth: 4 },
});

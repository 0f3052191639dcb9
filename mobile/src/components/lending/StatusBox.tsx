import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, toneColors, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';

interface Props {
  tone: Tone;
  icon: IconName;
  heading: string;
  detail: string;
  /** A small control at the end. */
  children?: ReactNode;
}

/** Where a member stands with a title. Screen readers announce it when it changes. */
export function StatusBox({ tone, icon, heading, detail, children }: Props): ReactElement {
  const { color, backgroundColor } = toneColors(useColors(), tone);
  return (
    <View style={[styles.box, { backgroundColor }]}>
      <Icon name={icon} size={22} color={color} />
      <View aria-live="polite" style={styles.text}>
        <Text kind="label" style={{ color }}>
          {heading}
        </Text>
        <Text kind="chip" ink="inkSoft">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.panel },
  text: { flex: 1 },
});

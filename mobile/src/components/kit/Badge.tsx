import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, toneColors, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'plain', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactElement {
  const { color, backgroundColor } = toneColors(useColors(), tone);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text kind="badge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});

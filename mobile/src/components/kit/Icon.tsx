import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme';
import type { Ink } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** A colour from outside the inks, such as a tone's. */
  color?: string;
}

/** Decoration: the control around it carries the name. Its box is fixed, so nothing shifts when the font arrives. */
export function Icon({ name, size = 20, ink = 'inkSoft', color }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color ?? colors[ink]} />
    </View>
  );
}

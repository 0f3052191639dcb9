import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme';
import { IconSet } from '../../theme/iconSet';
import type { Ink } from './Text';

export type IconName = ComponentProps<typeof IconSet>['name'];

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
      <IconSet name={name} size={size} color={color ?? colors[ink]} />
    </View>
  );
}

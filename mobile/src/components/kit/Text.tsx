import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useColors } from '../../theme';

export type Ink = 'ink' | 'inkSoft' | 'inkFaint' | 'accent' | 'onAccent' | 'good' | 'caution' | 'bad';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  ink?: Ink;
  /** Makes it a heading of this level. */
  heading?: 1 | 2 | 3;
  centered?: boolean;
}

export function Text({ kind = 'body', ink = 'ink', heading, centered, style, ...rest }: Props): ReactElement {
  const color = useColors()[ink];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[typeScale[kind], { color }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}

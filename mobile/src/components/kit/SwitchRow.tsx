import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useColors } from '../../theme';
import { MenuRow } from './Card';
import type { IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({ on, onChange, ...row }: Props): ReactElement {
  const { accent, lineStrong, inkFaint } = useColors();
  // A browser draws a knob that overhangs its track, and colours it apart when on.
  const colors = Platform.select<object>({
    web: { thumbColor: inkFaint, activeThumbColor: accent, trackColor: { false: lineStrong, true: `${accent}66` } },
    android: { thumbColor: on ? accent : inkFaint, trackColor: { false: lineStrong, true: `${accent}66` } },
    default: { trackColor: { true: accent } },
  });
  return (
    <MenuRow {...row} trailing={<Switch aria-label={row.label} value={on} onValueChange={onChange} {...colors} />} />
  );
}

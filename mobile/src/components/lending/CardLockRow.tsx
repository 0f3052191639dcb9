import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useCardLock, useSwitchCardLock } from '../../hooks/useCardLock';
import { useColors } from '../../theme';
import { MenuRow } from '../kit/Card';

const LABEL = 'Lock the mobile card';

/** The setting for the card's biometric unlock. It draws nothing on a device without biometrics. */
export function CardLockRow(): ReactElement | null {
  const { accent, lineStrong } = useColors();
  const lock = useCardLock().data;
  const change = useSwitchCardLock();
  if (!lock?.possible && !lock?.on) return null;
  return (
    <MenuRow
      icon="finger-print-outline"
      label={LABEL}
      detail={
        change.error ? 'That could not be saved. Please try again.' : 'Ask for your face or fingerprint to show it'
      }
      trailing={
        <Switch
          aria-label={LABEL}
          value={lock.on}
          disabled={change.isPending}
          onValueChange={(on) => change.mutate(on)}
          trackColor={{ true: accent, false: lineStrong }}
        />
      }
    />
  );
}

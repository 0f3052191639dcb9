import type { ReactElement } from 'react';
import { useCardLock, useSwitchCardLock } from '../../hooks/useCardLock';
import { SwitchRow } from '../kit/SwitchRow';

/** The setting for the card's biometric unlock. It draws nothing on a device without biometrics. */
export function CardLockRow(): ReactElement | null {
  const lock = useCardLock().data;
  const change = useSwitchCardLock();
  if (!lock?.possible && !lock?.on) return null;
  return (
    <SwitchRow
      icon="finger-print-outline"
      label="Lock the mobile card"
      detail={
        change.error ? 'That could not be saved. Please try again.' : 'Ask for your face or fingerprint to show it'
      }
      on={lock.on}
      onChange={(on) => change.mutate(on)}
    />
  );
}

import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useReminders } from '../../stores/reminders';
import { MenuRow } from '../kit/Card';

/** Shown while reminders are wanted but the system does not allow them. With `onlyToAsk`, a refusal is let be. */
export function ReminderPrompt({ onlyToAsk }: { onlyToAsk?: boolean }): ReactElement | null {
  const { permission, ask } = useNotificationPermission();
  const wanted = useReminders(({ daysAhead }) => daysAhead.length > 0);
  if (wanted && permission === 'unasked')
    return (
      <MenuRow
        icon="notifications-outline"
        label="Allow reminders"
        detail="Be told before a loan is due"
        onPress={ask}
      />
    );
  if (!wanted || onlyToAsk || permission !== 'refused') return null;
  const inBrowser = Platform.OS === 'web';
  return (
    <MenuRow
      icon="notifications-off-outline"
      label="Notifications are blocked"
      detail={`Allow them in your ${inBrowser ? 'browser' : 'phone'}’s settings to get reminders`}
      onPress={inBrowser ? undefined : () => void Linking.openSettings()}
    />
  );
}

import { counted } from '@library/domain/counts';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PasskeyRow } from '../components/account/PasskeyRow';
import { Screen, Scroll } from '../components/kit/Screen';
import { SwitchRow } from '../components/kit/SwitchRow';
import { Text } from '../components/kit/Text';
import { CardLockRow } from '../components/lending/CardLockRow';
import { AppearancePicker } from '../components/settings/AppearancePicker';
import { ReminderPrompt } from '../components/settings/ReminderPrompt';
import { SignOutRow } from '../components/settings/SignOutRow';
import { StorageRows } from '../components/settings/StorageRows';
import { useMember } from '../hooks/useMember';
import { REMINDER_DAYS } from '../stores/reminderRules';
import { setReminder, useReminders } from '../stores/reminders';
import { space } from '../theme';

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Text kind="eyebrow" ink="inkSoft" heading={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export default function SettingsScreen(): ReactElement {
  const { daysAhead } = useReminders();
  const member = useMember();
  return (
    <Screen title="Settings">
      <Scroll>
        <Group title="Due reminders">
          {REMINDER_DAYS.map((days) => (
            <SwitchRow
              key={days}
              icon="alarm-outline"
              label={`${counted(days, 'day')} ahead`}
              on={daysAhead.includes(days)}
              onChange={(on) => setReminder(days, on)}
            />
          ))}
          <ReminderPrompt />
          {Platform.OS === 'web' && (
            <Text kind="meta" ink="inkSoft">
              In a browser, reminders appear only while this page is open.
            </Text>
          )}
        </Group>
        <Group title="Appearance">
          <AppearancePicker />
        </Group>
        <Group title="Storage">
          <StorageRows />
        </Group>
        <Group title="Account">
          <PasskeyRow />
          {member && <CardLockRow />}
          <SignOutRow />
        </Group>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm, marginBottom: space.sm } });

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addPasskey } from '../../api/accounts';
import { useMember } from '../../hooks/useMember';
import { usePasskeys } from '../../hooks/usePasskeys';
import { usePasskeyOffer } from '../../stores/passkeyOffer';
import { space } from '../../theme';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';

/** Suggests a passkey to a member who has none, until they add one or decline. */
export function PasskeyOffer(): ReactElement | null {
  const member = useMember();
  const { count, change } = usePasskeys();
  const { declinedBy } = usePasskeyOffer();
  if (count && change.data) return <Notice tone="good" message="Passkey added. Next time, choose “Use a passkey”." />;
  if (!member || count !== 0 || declinedBy === member.id) return null;
  return (
    <Card>
      <View style={styles.words}>
        <Text kind="label">Skip the password next time</Text>
        <Text ink="inkSoft">A passkey lets you in with your fingerprint, face or screen lock.</Text>
      </View>
      {change.error && <Notice message={change.error.message} />}
      <View style={styles.answers}>
        <Button
          look="outlined"
          icon="finger-print"
          label="Add a passkey"
          busy={change.isPending}
          onPress={() => change.mutate(addPasskey)}
        />
        <Button look="quiet" label="Not now" onPress={() => usePasskeyOffer.setState({ declinedBy: member.id })} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { space } from '../../theme';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

interface Props {
  query: { dataUpdatedAt: number; error: Error | null; refetch: () => unknown };
}

/** Says how old the page is, while a newer one cannot be had. */
export function LastUpdated({ query }: Props): ReactElement | null {
  const online = useOnline();
  if (online && !query.error) return null;
  return (
    <View role="status" style={styles.line}>
      <Icon name="cloud-offline-outline" size={18} ink="caution" />
      <Text kind="chip" ink="caution" style={styles.grow}>
        {online ? 'Could not refresh' : 'Offline'}. Last updated {dayjs(query.dataUpdatedAt).format('D MMM, HH:mm')}
      </Text>
      <Button look="quiet" label="Retry" onPress={() => void query.refetch()} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
  grow: { flex: 1 },
});

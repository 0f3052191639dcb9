import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOutdated, isUnderway, type ShelfItem } from '../../stores/shelfRules';
import { space } from '../../theme';
import { byteSize } from '../../wording/sizes';
import { Icon, type IconName } from '../kit/Icon';
import { Text, type Ink } from '../kit/Text';
import { DownloadProgress } from './DownloadProgress';

function describe(item: ShelfItem): [IconName, Ink, string] {
  const { downloadState, file } = item;
  if (downloadState === 'failed') return ['alert-circle', 'bad', 'Download failed'];
  if (downloadState === 'offered') return ['cloud-outline', 'inkSoft', `Not downloaded · ${byteSize(file.size)}`];
  return isOutdated(item) ? ['sync', 'inkSoft', 'Newer copy available'] : ['checkmark-circle', 'good', 'Ready offline'];
}

export function DownloadStatus({ item }: { item: ShelfItem }): ReactElement {
  if (isUnderway(item)) return <DownloadProgress item={item} />;
  const [icon, ink, words] = describe(item);
  return (
    <View role="status" style={styles.status}>
      <Icon name={icon} size={16} ink={ink} />
      <Text kind="meta" ink={ink} style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDownloadProgress } from '../../stores/shelfDownloads';
import type { ShelfItem } from '../../stores/shelfRules';
import { space } from '../../theme';
import { byteSize } from '../../wording/sizes';
import { Text } from '../kit/Text';
import { ProgressBar } from './ProgressBar';

/** A download that is queued or running. */
export function DownloadProgress({ item, centered }: { item: ShelfItem; centered?: boolean }): ReactElement {
  const queued = item.downloadState === 'queued';
  const percent = useDownloadProgress((progress) => (queued ? 0 : (progress[item.loanId] ?? 0)));
  return (
    <View style={styles.progress}>
      <ProgressBar label="Download" percent={percent} />
      <Text kind="meta" ink="inkSoft" centered={centered}>
        {queued ? 'Waiting to download' : `Downloading · ${percent}% of ${byteSize(item.file.size)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch', gap: space.xs } });

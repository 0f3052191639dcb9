import { formatName } from '@library/domain/formats';
import { DAY_MS } from '@library/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMember } from '../../hooks/useMember';
import { usePercentDone } from '../../hooks/usePercentDone';
import { useSavedCover } from '../../hooks/useSavedCover';
import { usePlayback } from '../../stores/listening';
import { cancelDownload, startDownload } from '../../stores/shelfDownloads';
import { isOutdated, isReadable, isUnderway, type ShelfItem } from '../../stores/shelfRules';
import { radius, space, themedStyles } from '../../theme';
import { timeLeft } from '../../wording/durations';
import { Badge } from '../kit/Badge';
import { BookRow } from '../kit/BookRow';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { DownloadStatus } from './DownloadStatus';
import { ProgressBar } from './ProgressBar';
import { SwipeAway } from './SwipeAway';

/** From here on the days left, rounded, are three or fewer. */
const ENDING_SOON_MS = 3.5 * DAY_MS;

function MainAction({ item, onOpen }: { item: ShelfItem; onOpen: () => void }): ReactElement {
  const navigation = useNavigation();
  const member = useMember();
  const playing = usePlayback(({ book, playing }) => (playing && book?.localPath === item.localPath ? book : null));
  const download = (): void => (member ? startDownload(item.loanId) : navigation.navigate('SignIn'));
  if (playing) return <Button look="quiet" icon="pause" label="Pause" onPress={() => playing.setPlaying(false)} />;
  if (isUnderway(item)) return <Button look="quiet" label="Cancel" onPress={() => cancelDownload(item.loanId)} />;
  if (item.problem) return <Button look="quiet" icon="refresh" label="Retry" onPress={download} />;
  if (isOutdated(item)) return <Button look="quiet" icon="download-outline" label="Update" onPress={download} />;
  if (!isReadable(item)) return <Button look="quiet" icon="download-outline" label="Download" onPress={download} />;
  return item.title.format === 'audiobook' ? (
    <Button look="quiet" icon="headset-outline" label="Listen" onPress={onOpen} />
  ) : (
    <Button look="quiet" icon="book-outline" label="Read" onPress={onOpen} />
  );
}

interface Props {
  item: ShelfItem;
  now: number;
  onReturn: (loanId: string) => void;
}

export function ShelfCard({ item, now, onReturn }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { loanId, title, titleId, problem } = item;
  const isAudio = title.format === 'audiobook';
  const percent = usePercentDone(item);
  const left = Date.parse(item.expiresAt) - now;
  const open = (): void => navigation.navigate(isAudio ? 'Player' : 'Reader', { titleId });
  const askToReturn = useCallback(() => onReturn(loanId), [onReturn, loanId]);
  return (
    <View role="listitem" aria-label={title.title}>
      <SwipeAway label="Return" icon="return-up-back" onSwipe={askToReturn}>
        <View style={styles.card}>
          <BookRow book={title} localCoverUri={useSavedCover(item)} onPress={open}>
            <View style={styles.badges}>
              <Badge label={timeLeft(left)} tone={left < ENDING_SOON_MS ? 'caution' : 'good'} icon="time-outline" />
              <Badge label={formatName(title.format)} />
            </View>
            <View style={styles.progress}>
              <View aria-hidden style={styles.bar}>
                <ProgressBar label="Progress" percent={percent ?? 0} />
              </View>
              <Text kind="meta" ink="inkSoft">
                {percent === undefined ? 'Not started' : `${percent}% ${isAudio ? 'heard' : 'read'}`}
              </Text>
            </View>
          </BookRow>
          {problem && (
            <View style={styles.problem}>
              <Notice message={problem} />
            </View>
          )}
          <View style={styles.foot}>
            <View style={styles.status}>
              <DownloadStatus item={item} />
            </View>
            <Button look="quiet" label="Return" onPress={askToReturn} />
            <MainAction item={item} onOpen={open} />
          </View>
        </View>
      </SwipeAway>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card, boxShadow: colors.shadow },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: 'auto' },
  bar: { flex: 1 },
  problem: { paddingHorizontal: space.lg, paddingTop: space.md },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  status: { flex: 1, minWidth: 110, paddingVertical: space.sm },
}));

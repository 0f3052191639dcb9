import type { ReactElement } from 'react';
import { View } from 'react-native';
import { indexAt, SKIP_SECONDS, usePlayback, type OpenAudiobook } from '../../stores/listening';
import { TARGET, themedStyles } from '../../theme';
import { IconButton } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';

/** Further into a chapter than this, "Previous chapter" goes back to its start. */
const RESTART_SECONDS = 3;
const PLAY_SIZE = 72;

const position = (): number => usePlayback.getState().position;

function Skip({ book, direction }: { book: OpenAudiobook; direction: 1 | -1 }): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      aria-label={`${direction > 0 ? 'Forward' : 'Back'} ${SKIP_SECONDS} seconds`}
      onPress={() => book.seek(position() + direction * SKIP_SECONDS)}
      style={styles.skip}
    >
      <View style={{ transform: [{ scaleX: direction }] }}>
        <Icon name="refresh-outline" size={TARGET} ink="ink" />
      </View>
      <Text kind="badge" allowFontScaling={false} style={styles.seconds}>
        {SKIP_SECONDS}
      </Text>
    </Tap>
  );
}

export function Transport({ book }: { book: OpenAudiobook }): ReactElement {
  const styles = useStyles();
  const { chapters } = book.manifest;
  const playing = usePlayback((state) => state.playing);
  const next = usePlayback((state) => chapters[indexAt(chapters, state.position) + 1]);
  return (
    <View style={styles.row}>
      <IconButton
        icon="play-skip-back"
        label="Previous chapter"
        onPress={() => book.seek(chapters[indexAt(chapters, position() - RESTART_SECONDS)]!.start)}
      />
      <Skip book={book} direction={-1} />
      <Tap aria-label={playing ? 'Pause' : 'Play'} onPress={() => book.setPlaying(!playing)} style={styles.play}>
        <View style={!playing && styles.opticalCentre}>
          <Icon name={playing ? 'pause' : 'play'} size={34} ink="onAccent" />
        </View>
      </Tap>
      <Skip book={book} direction={1} />
      <IconButton
        icon="play-skip-forward"
        label="Next chapter"
        disabled={!next}
        onPress={() => next && book.seek(next.start)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  skip: { alignItems: 'center' },
  seconds: { position: 'absolute', top: 17 },
  play: {
    width: PLAY_SIZE,
    height: PLAY_SIZE,
    borderRadius: PLAY_SIZE / 2,
    alignItems: 'center',
    backgroundColor: colors.accent,
    boxShadow: colors.shadow,
  },
  opticalCentre: { marginLeft: 4 },
}));

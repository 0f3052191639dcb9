import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { indexAt, SKIP_SECONDS, useListening, usePlayback, type OpenAudiobook } from '../../stores/listening';
import { TARGET, useColors } from '../../theme';
import { clockTime } from '../../wording/durations';
import { readingTime } from '../../wording/reading';
import { sliderKeys } from '../kit/sliderKeys';
import { Text } from '../kit/Text';

/** The current chapter, the place in it, and the time that the book will take at this speed. */
export function Scrubber({ book }: { book: OpenAudiobook }): ReactElement {
  const colors = useColors();
  const { chapters, duration } = book.manifest;
  const position = usePlayback((state) => state.position);
  const speed = useListening((state) => state.speed);
  const [dragged, setDragged] = useState<number>();
  const chapter = chapters[indexAt(chapters, position)]!;
  const seconds = dragged ?? Math.max(0, position - chapter.start);
  return (
    <View>
      <Text kind="label" ink="accent" centered numberOfLines={2}>
        {chapter.title}
      </Text>
      <Slider
        aria-label="Place in the chapter"
        aria-valuemin={0}
        aria-valuemax={Math.round(chapter.duration)}
        aria-valuenow={Math.round(seconds)}
        aria-valuetext={`${clockTime(seconds)} of ${clockTime(chapter.duration)}`}
        maximumValue={chapter.duration}
        value={seconds}
        tapToSeek
        {...sliderKeys((direction) => book.seek(position + direction * SKIP_SECONDS))}
        onSlidingStart={setDragged}
        onValueChange={(value) => dragged !== undefined && setDragged(value)}
        onSlidingComplete={(value) => {
          book.seek(chapter.start + value);
          setDragged(undefined);
        }}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.lineStrong}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <View style={styles.times}>
        <Text kind="meta" ink="inkSoft" style={styles.figures}>
          {clockTime(seconds)}
        </Text>
        <Text kind="meta" ink="inkSoft">
          {position < duration ? `${readingTime((duration - position) / speed / 60)} left in the book` : 'Finished'}
        </Text>
        <Text kind="meta" ink="inkSoft" style={styles.figures}>
          −{clockTime(chapter.duration - seconds)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TARGET },
  times: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  figures: { fontVariant: ['tabular-nums'] },
});

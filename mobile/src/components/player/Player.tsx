import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSavedCover } from '../../hooks/useSavedCover';
import { SPEEDS, useListening, usePlayback, type OpenAudiobook } from '../../stores/listening';
import { openAudiobook } from '../../stores/player';
import type { ReadyShelfItem } from '../../stores/shelfRules';
import { radius, space, themedStyles } from '../../theme';
import { Button } from '../kit/Button';
import { Chip, ChipGroup } from '../kit/Chip';
import { Cover } from '../kit/Cover';
import { Notice } from '../kit/Notice';
import { Screen, Scroll } from '../kit/Screen';
import { Sheet } from '../kit/Sheet';
import { Failure, Loading } from '../kit/States';
import { Text } from '../kit/Text';
import { ChapterSheet } from './ChapterSheet';
import { Scrubber } from './Scrubber';
import { Transport } from './Transport';

/** The height that the bar, the titles and the controls take, which the cover leaves to them. */
const CONTROLS_HEIGHT = 490;

function Controls({ item, book }: { item: ReadyShelfItem; book: OpenAudiobook }): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const speed = useListening((state) => state.speed);
  const failed = usePlayback((state) => state.failed);
  const [sheet, setSheet] = useState<'chapters' | 'speed'>();
  const close = (): void => setSheet(undefined);
  const { narrator } = book.manifest;
  return (
    <View style={styles.player}>
      <View style={styles.about}>
        <View style={styles.cover}>
          <Cover
            book={item.title}
            width={Math.min(240, Math.max(96, (height - CONTROLS_HEIGHT) / 1.5))}
            localUri={useSavedCover(item)}
          />
        </View>
        <Text kind="title" heading={2} centered numberOfLines={3}>
          {item.title.title}
        </Text>
        <Text ink="inkSoft" centered>
          {[item.title.author, narrator && `Read by ${narrator}`].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {failed && (
        <Notice message="This part could not be played. Press Play to try again, or choose another chapter." />
      )}
      <Scrubber book={book} />
      <Transport book={book} />
      <View style={styles.options}>
        <Button look="quiet" icon="speedometer-outline" label={`Speed ${speed}×`} onPress={() => setSheet('speed')} />
        <Button look="quiet" icon="list" label="Chapters" onPress={() => setSheet('chapters')} />
      </View>
      {sheet === 'chapters' && <ChapterSheet book={book} onClose={close} />}
      {sheet === 'speed' && (
        <Sheet title="Speed" onClose={close}>
          <ChipGroup>
            {SPEEDS.map((choice) => (
              <Chip
                key={choice}
                label={`${choice}×`}
                chosen={choice === speed}
                onPress={() => {
                  useListening.setState({ speed: choice });
                  close();
                }}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </View>
  );
}

export function Player({ item }: { item: ReadyShelfItem }): ReactElement {
  const book = usePlayback((state) => (state.book?.localPath === item.localPath ? state.book : null));
  const { mutate: open, isError } = useMutation({ mutationFn: () => openAudiobook(item) });
  useEffect(() => open(), [open]);
  return (
    <Screen title="Audiobook">
      <Scroll>
        {book && <Controls item={item} book={book} />}
        {!book &&
          (isError ? <Failure error={new Error('This audiobook could not be opened.')} onRetry={open} /> : <Loading />)}
      </Scroll>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  player: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: space.lg,
    paddingHorizontal: space.sm,
  },
  about: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  cover: { marginBottom: space.lg, borderRadius: radius.button, boxShadow: colors.shadow },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));

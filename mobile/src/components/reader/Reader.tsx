import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenAwake } from '../../device/keepAwake';
import { useFace, useReadingTheme } from '../../hooks/reader/useLook';
import { useOpenBook } from '../../hooks/reader/useOpenBook';
import { useGoBack } from '../../hooks/useGoBack';
import type { ReadyShelfItem } from '../../stores/shelfRules';
import { PaletteContext } from '../../theme';
import { READING_THEMES } from '../../theme/reading';
import { Button } from '../kit/Button';
import { Empty } from '../kit/States';
import { ReadingDesk } from './ReadingDesk';

function Attempt({ item, onRetry }: { item: ReadyShelfItem; onRetry: () => void }): ReactElement | undefined {
  const book = useOpenBook(item);
  const [failed, setFailed] = useState(false);
  const goBack = useGoBack();
  useScreenAwake();
  // The face loads while the book is being opened.
  useFace();
  if (book !== 'failed' && !failed) return book && <ReadingDesk book={book} onFail={() => setFailed(true)} />;
  return (
    <Empty
      icon="alert-circle-outline"
      title="This book could not be shown"
      message="Your place is safe. If it happens again, clear downloads in Settings and download the book again."
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
      <Button label="Back" look="quiet" onPress={goBack} />
    </Empty>
  );
}

/** A downloaded book on the whole screen, in the reader's own theme. */
export function Reader({ item }: { item: ReadyShelfItem }): ReactElement {
  const colors = READING_THEMES[useReadingTheme()];
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [attempt, setAttempt] = useState(0);
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { title } = item.title;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const clear = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <PaletteContext value={colors}>
      {focused && <StatusBar style={colors.dark ? 'light' : 'dark'} />}
      <View role="main" style={[{ flex: 1, backgroundColor: colors.page }, clear]}>
        <Attempt key={attempt} item={item} onRetry={() => setAttempt(attempt + 1)} />
      </View>
    </PaletteContext>
  );
}

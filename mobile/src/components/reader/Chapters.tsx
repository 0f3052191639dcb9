import type { PrintPage } from '@library/domain/book';
import { lastReached } from '@library/viewer/book/map';
import type { Spot } from '@library/viewer/protocol';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import { radius, space, themedStyles } from '../../theme';
import { pageNumberOf, percentOf } from '../../wording/reading';
import { IconButton } from '../kit/Button';
import { Field } from '../kit/Field';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';

const DEEPEST_INDENT = 5;
/** The list opens with this many rows above the current chapter. */
const ROWS_ABOVE = 4;

const bare = (label: string): string => pageNumberOf(label).toLowerCase();

function PrintPageField({ pages, onJump }: { pages: PrintPage[]; onJump: (to: Spot) => void }): ReactElement {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const [missing, setMissing] = useState(false);
  const range = `${pageNumberOf(pages[0]!.label)} to ${pageNumberOf(pages.at(-1)!.label)}`;
  const go = (): void => {
    const page = pages.find(({ label }) => bare(label) === bare(typed));
    if (page) onJump(page);
    else setMissing(true);
  };
  return (
    <Field
      label="Print page"
      hideLabel
      placeholder={`Go to print page, ${range}`}
      autoCapitalize="none"
      enterKeyHint="go"
      value={typed}
      error={missing && `The print pages run from ${range}.`}
      onChangeText={(text) => {
        setTyped(text);
        setMissing(false);
      }}
      onSubmitEditing={go}
      trailing={<IconButton icon="arrow-forward" label="Go to page" onPress={go} />}
      style={styles.field}
    />
  );
}

interface Props {
  book: OpenBook;
  at: Spot;
  onJump: (to: Spot) => void;
}

/** The nested contents, opened at the current chapter. */
export function Chapters({ book: { manifest, map }, at, onJump }: Props): ReactElement {
  const styles = useStyles();
  const { pageList } = manifest;
  const { chapters } = map;
  const current = chapters.indexOf(map.chapterAt(at)!);
  const startOf = (spot: Spot): string =>
    pageList.length
      ? pageNumberOf(pageList[lastReached(pageList, spot)]?.label ?? '')
      : `${percentOf(map.fractionOf(spot))}%`;
  return (
    <>
      {pageList.length > 0 && <PrintPageField pages={pageList} onJump={onJump} />}
      <FlashList
        data={chapters}
        initialScrollIndex={current > 2 * ROWS_ABOVE ? current - ROWS_ABOVE : undefined}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item, item: { label, depth }, index }) => (
          <View style={[styles.row, index === current && styles.current]}>
            <Tap
              aria-current={index === current}
              accessibilityState={{ selected: index === current }}
              onPress={() => onJump(item)}
              style={[styles.entry, { paddingLeft: space.sm + Math.min(depth, DEEPEST_INDENT) * space.lg }]}
            >
              <Text
                kind={index === current || (chapters[index + 1]?.depth ?? 0) > depth ? 'label' : 'lead'}
                ink={index === current ? 'accent' : 'ink'}
              >
                {label}
              </Text>
            </Tap>
            <Text kind="meta" ink={index === current ? 'accent' : 'inkFaint'}>
              {startOf(item)}
            </Text>
          </View>
        )}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { marginHorizontal: space.lg, marginBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.sm,
    paddingRight: space.sm,
    borderRadius: radius.button,
  },
  current: { backgroundColor: colors.tint },
  entry: { flex: 1, padding: space.sm },
}));

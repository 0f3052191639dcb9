import { tidy } from '@library/viewer/book/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { changeHighlight, LONGEST_NOTE, removeHighlight } from '../../hooks/reader/annotations';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import type { Highlight } from '../../stores/reading';
import { radius, space, themedStyles } from '../../theme';
import { HIGHLIGHTERS, type Highlighter } from '../../theme/reading';
import { Button } from '../kit/Button';
import { chosenState } from '../kit/Chip';
import { Field } from '../kit/Field';
import { Dialog, Sheet } from '../kit/Sheet';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';
import { BAR_HEIGHT } from './Bars';

function Swatches({
  chosen,
  onChoose,
}: {
  chosen?: Highlighter;
  onChoose: (color: Highlighter) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.swatches}>
      {(Object.keys(HIGHLIGHTERS) as Highlighter[]).map((color) => (
        <Tap
          key={color}
          aria-label={`Highlight in ${color}`}
          {...chosenState(chosen && chosen === color)}
          onPress={() => onChoose(color)}
          style={[styles.swatch, chosen === color && styles.chosen]}
        >
          <View style={[styles.dot, { backgroundColor: HIGHLIGHTERS[color] }]} />
        </Tap>
      ))}
    </View>
  );
}

/** Takes the running foot's place while text is selected, so it covers neither the text nor the system's own menu. */
export function SelectionBar({
  onHighlight,
}: {
  onHighlight: (color: Highlighter, withNote: boolean) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Selected text" style={styles.bar}>
      <Swatches onChoose={(color) => onHighlight(color, false)} />
      <Button look="quiet" icon="create-outline" label="Add note" onPress={() => onHighlight('yellow', true)} />
    </View>
  );
}

export function Quote({ highlight: { color, locator }, lines }: { highlight: Highlight; lines: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.quote, { borderColor: HIGHLIGHTERS[color] }]}>
      <Text numberOfLines={lines}>{tidy(locator.text.highlight).trim()}</Text>
    </View>
  );
}

interface SheetProps {
  book: OpenBook;
  id: string;
  /** Starts in the note's field. */
  writing?: boolean;
  onClose: () => void;
}

/** A highlight's colour and note, saved as they change. */
export function HighlightSheet({ book, id, writing, onClose }: SheetProps): ReactElement | null {
  const styles = useStyles();
  const highlight = book.useReading(({ highlights }) => highlights.find((candidate) => candidate.id === id));
  const [asking, setAsking] = useState(false);
  if (!highlight) return null;
  const remove = (): void => {
    removeHighlight(book, id);
    onClose();
  };
  return (
    <Sheet
      title="Highlight"
      onClose={onClose}
      footer={
        <>
          <Button
            look="danger"
            label="Remove"
            onPress={highlight.note ? () => setAsking(true) : remove}
            style={styles.grow}
          />
          <Button label="Done" onPress={onClose} style={styles.grow} />
        </>
      }
    >
      <Quote highlight={highlight} lines={4} />
      <Swatches chosen={highlight.color} onChoose={(color) => changeHighlight(book, id, { color })} />
      <Field
        label="Note"
        multiline
        autoFocus={writing}
        maxLength={LONGEST_NOTE}
        value={highlight.note}
        onChangeText={(note) => changeHighlight(book, id, { note })}
      />
      {asking && (
        <Dialog
          title="Remove this highlight?"
          message="Your note goes with it."
          confirmLabel="Remove both"
          cancelLabel="Keep"
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    height: BAR_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  swatches: { flexDirection: 'row', gap: space.xs },
  swatch: { alignItems: 'center', borderRadius: 2 * radius.pill, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.accent },
  dot: { width: 28, height: 28, borderRadius: radius.pill },
  quote: { borderLeftWidth: 4, paddingLeft: space.md },
  grow: { flex: 1 },
}));

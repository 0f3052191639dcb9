import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useReadingTheme, useTextView } from '../../hooks/reader/useLook';
import { useReaderSettings } from '../../stores/readerSettings';
import { radius, space, themedStyles } from '../../theme';
import { READING_THEMES, READING_TYPE, type ReadingTheme } from '../../theme/reading';
import { IconButton } from '../kit/Button';
import { chosenState } from '../kit/Chip';
import { Sheet } from '../kit/Sheet';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';
import { Segments } from './Segments';

const THEME_NAMES: Record<ReadingTheme, string> = { light: 'Light', sepia: 'Sepia', dark: 'Dark', black: 'Black' };
const MINIATURE_LINES = ['100%', '100%', '60%'] as const;
const change = useReaderSettings.setState;

function ThemeTiles(): ReactElement {
  const styles = useStyles();
  const chosen = useReadingTheme();
  return (
    <View role="group" aria-label="Theme" style={styles.tiles}>
      {(Object.keys(THEME_NAMES) as ReadingTheme[]).map((theme) => {
        const { page, ink, inkSoft } = READING_THEMES[theme];
        return (
          <Tap
            key={theme}
            {...chosenState(theme === chosen)}
            onPress={() => change({ theme })}
            style={[styles.tile, theme === chosen && styles.chosenTile, { backgroundColor: page }]}
          >
            <View style={styles.miniature}>
              {MINIATURE_LINES.map((width, line) => (
                <View key={line} style={[styles.line, { width, backgroundColor: ink }]} />
              ))}
            </View>
            <Text kind="meta" style={{ color: inkSoft }}>
              {THEME_NAMES[theme]}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

function Setting({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.setting}>
      <Text aria-hidden kind="chip" ink="inkSoft" style={styles.name}>
        {label}
      </Text>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

function SizeStepper({ fontSize }: { fontSize: number }): ReactElement {
  const styles = useStyles();
  const { sizes } = READING_TYPE;
  const [smaller, larger] = [-1, 1].map((step) => sizes[sizes.indexOf(fontSize) + step]);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label="Smaller text"
        disabled={!smaller}
        onPress={() => change({ fontSize: smaller })}
      />
      <View role="img" aria-label={`Text size ${fontSize}`} style={styles.steps}>
        {sizes.map((size) => (
          <View key={size} style={[styles.step, { height: size / 2 }, size <= fontSize && styles.reached]} />
        ))}
      </View>
      <IconButton icon="add" label="Larger text" disabled={!larger} onPress={() => change({ fontSize: larger })} />
    </View>
  );
}

/** Every change shows at once on the page behind, and is remembered. `fixed` books have no type to set. */
export function AppearanceSheet({ fixed, onClose }: { fixed: boolean; onClose: () => void }): ReactElement {
  const settings = useReaderSettings();
  const textView = useTextView();
  const choice = <Value extends string>(
    label: string,
    options: Record<Value, string>,
    chosen: Value,
    onChoose: (value: Value) => void,
  ): ReactElement => (
    <Setting label={label}>
      <Segments {...{ label, options, chosen, onChoose }} />
    </Setting>
  );
  const typeset = !fixed || textView;
  return (
    <Sheet title="Appearance" clear onClose={onClose}>
      <ThemeTiles />
      {!typeset && <Text ink="inkSoft">This book’s pages are fixed by its publisher. Pinch to look closer.</Text>}
      {typeset && (
        <>
          <Setting label="Size">
            <SizeStepper fontSize={settings.fontSize} />
          </Setting>
          {!textView &&
            choice(
              'Font',
              { serif: 'Serif', sans: 'Sans', legible: 'Legible', publisher: 'Original' },
              settings.face,
              (face) => change({ face }),
            )}
          {choice('Spacing', { tight: 'Tight', normal: 'Normal', loose: 'Loose' }, settings.spacing, (spacing) =>
            change({ spacing }),
          )}
          {choice('Margins', { narrow: 'Narrow', normal: 'Medium', wide: 'Wide' }, settings.margins, (margins) =>
            change({ margins }),
          )}
          {!textView &&
            choice(
              'Lines',
              { ragged: 'Ragged', justified: 'Justified' },
              settings.justify ? 'justified' : 'ragged',
              (lines) => change({ justify: lines === 'justified' }),
            )}
        </>
      )}
      {choice('View', { pages: 'Pages', text: 'Scrolling text' }, textView ? 'text' : 'pages', (view) =>
        change({ view }),
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: space.sm, paddingTop: space.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.lineStrong,
  },
  miniature: { width: '52%', gap: space.xs, marginTop: space.xs, marginBottom: space.sm },
  line: { height: 2, borderRadius: radius.pill },
  chosenTile: { borderColor: colors.accent, boxShadow: `0 0 0 2px ${colors.accent}` },
  setting: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginBottom: -space.xs,
  },
  name: { minWidth: 56 },
  control: { flexGrow: 1, flexBasis: 250 },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.panel, backgroundColor: colors.field },
  steps: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  step: { width: 3, borderRadius: radius.pill, backgroundColor: colors.lineStrong },
  reached: { backgroundColor: colors.accent },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppearance, type Appearance } from '../../stores/appearance';
import { lamplight, parchment, radius, space, themedStyles, type Palette } from '../../theme';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';

const CHOICES: { value: Appearance; label: string; palettes: Palette[] }[] = [
  { value: 'system', label: 'Automatic', palettes: [parchment, lamplight] },
  { value: 'light', label: 'Light', palettes: [parchment] },
  { value: 'dark', label: 'Dark', palettes: [lamplight] },
];

/** A heading and two books, as that palette would draw them. */
function Miniature({ palette }: { palette: Palette }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.miniature, { backgroundColor: palette.page }]}>
      <View style={[styles.line, { width: '45%', backgroundColor: palette.ink }]} />
      {[palette.accent, palette.good].map((cover) => (
        <View key={cover} style={[styles.book, { backgroundColor: palette.card }]}>
          <View style={[styles.cover, { backgroundColor: cover }]} />
          <View style={styles.lines}>
            <View style={[styles.line, { backgroundColor: palette.inkSoft }]} />
            <View style={[styles.line, { width: '60%', backgroundColor: palette.lineStrong }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function AppearancePicker(): ReactElement {
  const styles = useStyles();
  const { appearance } = useAppearance();
  return (
    <Card role="radiogroup" aria-label="Appearance" style={styles.choices}>
      {CHOICES.map(({ value, label, palettes }) => {
        const chosen = value === appearance;
        return (
          <Tap
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => useAppearance.setState({ appearance: value })}
            style={styles.choice}
          >
            <View style={[styles.frame, chosen && styles.chosen]}>
              {palettes.map((palette) => (
                <Miniature key={palette.page} palette={palette} />
              ))}
            </View>
            <View style={styles.name}>
              {chosen && <Icon name="checkmark-circle" size={15} ink="accent" />}
              <Text kind="chip" ink={chosen ? 'accent' : 'inkSoft'} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: { flexDirection: 'row', borderRadius: radius.panel },
  choice: { flex: 1, gap: space.sm },
  frame: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.lineStrong,
  },
  chosen: { borderColor: colors.accent },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  miniature: { flex: 1, gap: space.xs, padding: space.xs, paddingVertical: space.sm },
  book: { flexDirection: 'row', gap: space.xs, padding: space.xs, borderRadius: space.xs },
  cover: { width: space.md, height: 1.5 * space.md, borderRadius: 2 },
  lines: { flex: 1, justifyContent: 'center', gap: space.xs },
  line: { height: space.xs, borderRadius: radius.pill },
}));

import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { BINDINGS } from '../../theme/bindings';

const SERIF = Platform.select({ ios: 'Georgia', android: 'serif', default: 'Georgia, "Noto Serif", serif' });
/** A serif capital or small letter is about this wide, in ems. */
const LETTER_WIDTH = 0.6;

const hashOf = (text: string): number =>
  [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1_000_003, 7);

interface Props {
  title: string;
  author: string;
  width: number;
}

/** A cloth binding in one of three styles. A title always gets the same one. */
export const DrawnCover = memo(function DrawnCover({ title, author, width }: Props): ReactElement {
  const hash = hashOf(title);
  const { cloth, foil, label } = BINDINGS[hash % BINDINGS.length]!;
  const unit = width / 100;
  const style = Math.floor(hash / BINDINGS.length) % 3;
  const panel = [
    { flex: 1, borderWidth: unit, borderColor: foil },
    { backgroundColor: label, borderRadius: 2 * unit, marginTop: 10 * unit, minHeight: 62 * unit },
    { borderTopWidth: 3 * unit, borderBottomWidth: unit, borderColor: foil, flex: 1, marginTop: 6 * unit },
  ][style];
  const longestWord = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const size = unit * Math.max(7.5, Math.min(title.length > 32 ? 10 : 14, 72 / (longestWord * LETTER_WIDTH)));
  return (
    <View
      style={[
        styles.cloth,
        { backgroundColor: cloth, padding: 7 * unit, paddingLeft: 5 * unit, borderLeftWidth: 4 * unit, gap: 5 * unit },
      ]}
    >
      <View style={[styles.panel, { paddingHorizontal: 3 * unit, paddingVertical: 5 * unit }, panel]}>
        <Text
          allowFontScaling={false}
          numberOfLines={5}
          style={[
            styles.lettering,
            { color: style === 1 ? cloth : foil, fontSize: size, lineHeight: size * 1.2, fontWeight: '700' },
          ]}
        >
          {title}
        </Text>
      </View>
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.lettering, { color: foil, fontSize: 8 * unit, lineHeight: 10 * unit }]}
      >
        {author}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  cloth: { flex: 1, justifyContent: 'space-between', borderLeftColor: 'rgba(0, 0, 0, 0.25)' },
  panel: { justifyContent: 'center' },
  lettering: { fontFamily: SERIF, textAlign: 'center' },
});

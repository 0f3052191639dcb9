import type { Member } from '@library/domain/schemas/member';
import { useState, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import { useRegion } from '../../hooks/useRegion';
import { parchment, radius, space, themedStyles } from '../../theme';
import { maskedNumber } from '../../wording/loans';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

const WIDEST_BAR = 2;
const BAR_HEIGHT = 104;
/** A name of more letters is set smaller, to keep the barcode in view. */
const LONG_NAME = 24;

/** The width of the thinnest bar. It is a whole number of pixels, since scanners misread bars with blurred edges. */
function barWidth(token: string, room: number): number {
  // 11 for each pair of digits, 35 for the start, check and stop symbols, and a blank 10 on each side.
  const bars = 11 * Math.ceil(token.length / 2) + 35 + 2 * 10;
  const density = PixelRatio.get();
  return Math.max(1, Math.floor(Math.min(WIDEST_BAR, room / bars) * density)) / density;
}

/** The card itself. Its lower half is dark on white in both themes, since that is what scanners read. */
export function CardFace({ member, token }: { member: Member; token: string }): ReactElement {
  const styles = useStyles();
  const region = useRegion();
  const [width, setWidth] = useState(Infinity);
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <View style={styles.issuer}>
          <Icon name="library" color={parchment.tint} />
          <Text kind="eyebrow" style={[styles.foil, styles.grow]}>
            {region?.name ?? 'Library card'}
          </Text>
        </View>
        <View>
          <Text kind={member.name.length > LONG_NAME ? 'section' : 'page'} style={styles.name}>
            {member.name}
          </Text>
          <Text kind="lead" style={styles.foil}>
            Member ID {maskedNumber(member.memberNo)}
          </Text>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Card barcode ${token}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.code}
      >
        <Barcode
          value={token}
          format="CODE128"
          singleBarWidth={barWidth(token, width)}
          height={BAR_HEIGHT}
          lineColor={parchment.ink}
          backgroundColor={parchment.card}
        />
        <Text kind="label" centered style={styles.digits}>
          {token.replace(/.{3}(?=.)/g, '$& ')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.card, overflow: 'hidden', boxShadow: colors.shadow },
  top: { gap: 2 * space.xl, padding: space.xl, backgroundColor: parchment.accent },
  issuer: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  foil: { color: parchment.tint },
  name: { color: parchment.onAccent },
  code: { alignItems: 'center', gap: space.md, paddingVertical: space.xxl, backgroundColor: parchment.card },
  digits: { color: parchment.inkSoft, letterSpacing: 1, fontVariant: ['tabular-nums'] },
}));

import type { Member } from '@library/domain/schemas/member';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import { useRegion } from '../../hooks/useRegion';
import { parchment, radius, space, themedStyles } from '../../theme';
import { maskedNumber } from '../../wording/loans';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

const BAR_WIDTH = 2;
const BAR_HEIGHT = 104;
/** Code 128 needs ten blank bars' widths on each side. */
const QUIET_ZONE = 10 * BAR_WIDTH;

/** The card itself. Its lower half is dark on white in both themes, since that is what scanners read. */
export function CardFace({ member, token }: { member: Member; token: string }): ReactElement {
  const styles = useStyles();
  const region = useRegion();
  const [width, setWidth] = useState<number>();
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
          <Text kind="page" style={styles.name}>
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
          singleBarWidth={BAR_WIDTH}
          maxWidth={width && width - 2 * QUIET_ZONE}
          height={BAR_HEIGHT}
          lineColor={parchment.ink}
          backgroundColor={parchment.card}
        />
        <Text kind="label" centered style={styles.digits}>
          {token.replace(/.{4}(?=.)/g, '$& ')}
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

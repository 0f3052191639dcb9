import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { chosenState } from '../kit/Chip';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';

interface Props<Value extends string> {
  /** Names the group. */
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** One of a few choices, side by side. */
export function Segments<Value extends string>({ label, options, chosen, onChoose }: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {(Object.keys(options) as Value[]).map((value) => (
        <Tap key={value} {...chosenState(value === chosen)} onPress={() => onChoose(value)} style={styles.segment}>
          <View style={[styles.face, value === chosen && styles.chosen]}>
            <Text kind="chip" ink={value === chosen ? 'onAccent' : 'inkSoft'} centered>
              {options[value]}
            </Text>
          </View>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', borderRadius: radius.panel, backgroundColor: colors.field },
  segment: { flex: 1, padding: space.xs },
  face: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.button },
  chosen: { backgroundColor: colors.accent },
}));

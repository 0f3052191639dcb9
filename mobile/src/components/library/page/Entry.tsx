import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../../theme';
import { Icon, type IconName } from '../../kit/Icon';
import { Text } from '../../kit/Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A line of a card: an icon on a tile, a title, and whatever there is to say of it. */
export function Entry({ icon, title, detail, trailing, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <View style={styles.tile}>
        <Icon name={icon} size={18} ink="accent" />
      </View>
      <View style={styles.words}>
        <Text kind="label">{title}</Text>
        {Boolean(detail) && <Text ink="inkSoft">{detail}</Text>}
        {children}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { flexDirection: 'row', gap: space.md },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  words: { flex: 1, justifyContent: 'center' },
  trailing: { justifyContent: 'center' },
}));

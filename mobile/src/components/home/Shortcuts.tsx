import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenTab } from '../../hooks/useOpenTab';
import { radius, space, themedStyles } from '../../theme';
import { Icon, type IconName } from '../kit/Icon';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';

export function Shortcuts(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const shortcuts: [string, IconName, () => void][] = [
    ['Card', 'card-outline', () => navigation.navigate('Card')],
    ['My Shelf', 'library-outline', () => openTab('Shelf')],
    ['Libraries', 'location-outline', () => openTab('Libraries')],
    ['E-Library', 'reader-outline', () => navigation.navigate('Categories')],
  ];
  return (
    <View style={styles.line}>
      {shortcuts.map(([label, icon, open]) => (
        <Tap key={label} aria-label={label} onPress={open} style={styles.shortcut}>
          <Icon name={icon} size={24} ink="accent" />
          <Text kind="chip" centered>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: {
    flexGrow: 1,
    minWidth: 66,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
}));

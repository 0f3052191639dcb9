import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Icon, type IconName } from '../components/kit/Icon';
import { Tap } from '../components/kit/Tap';
import { Text } from '../components/kit/Text';
import type { TabParams } from '../routes';
import { column, space, themedStyles } from '../theme';

const TABS: Record<keyof TabParams, { label: string; icon: IconName; currentIcon: IconName }> = {
  Home: { label: 'Home', icon: 'home-outline', currentIcon: 'home' },
  Search: { label: 'Search', icon: 'search-outline', currentIcon: 'search' },
  Shelf: { label: 'My Shelf', icon: 'library-outline', currentIcon: 'library' },
  Libraries: { label: 'Libraries', icon: 'business-outline', currentIcon: 'business' },
  Account: { label: 'My Library', icon: 'person-circle-outline', currentIcon: 'person-circle' },
};

/** Grows with the text size, where the stock bar clips its labels. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }, covered && ({ visibility: 'hidden' } as object)]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, at) => {
          const { label, icon, currentIcon } = TABS[route.name as keyof TabParams];
          const current = at === state.index;
          const ink = current ? 'accent' : 'inkFaint';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!current) navigation.navigate(route.name, route.params);
          };
          return (
            <Tap
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={current}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={current ? currentIcon : icon} size={24} ink={ink} />
              <Text kind={current ? 'badge' : 'meta'} ink={ink} centered maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.page, borderTopWidth: 1, borderColor: colors.line },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));

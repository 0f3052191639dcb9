import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { column, space, themedStyles, useColors } from '../../theme';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  /** Names the screen in its bar, and the page in a browser. */
  title: string;
  /** `tab`: a tab's own screen, with a large title. `back`: a screen above the tabs. `tab-bare`: a tab that draws its own top. */
  bar?: 'tab' | 'tab-bare' | 'back';
  /** Controls at the end of the bar. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen's ground and top bar, clear of the phone's edges and of the keyboard. */
export function Screen({ title, bar = 'back', actions, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  const goBack = useGoBack();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const pushed = bar === 'back';
  // A browser can still reach a covered screen by keyboard. Hiding it this way keeps its scroll position.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
        covered && ({ visibility: 'hidden' } as object),
      ]}
    >
      {bar !== 'tab-bare' && (
        <View style={[styles.bar, pushed ? styles.backBar : styles.tabBar]}>
          {pushed && <IconButton icon="chevron-back" label="Back" ink="accent" onPress={goBack} />}
          <Text kind={pushed ? 'section' : 'page'} heading={1} numberOfLines={1} style={styles.grow}>
            {title}
          </Text>
          {actions}
        </View>
      )}
      <View style={[styles.grow, column, pushed && { paddingBottom: bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

interface ScrollProps {
  /** Without side padding, for content that runs from edge to edge. */
  flush?: boolean;
  /** Allows pulling down to refresh. */
  query?: { isRefetching: boolean; refetch: () => unknown };
  children: ReactNode;
}

/** A screen's scrolling content, evenly spaced. */
export function Scroll({ flush, query, children }: ScrollProps): ReactElement {
  const styles = useStyles();
  const { accent } = useColors();
  // Only a pull shows the spinner. For a refresh that nobody asked for, it would push the content down under a finger.
  const [pulled, setPulled] = useState(false);
  const busy = query?.isRefetching === true;
  useEffect(() => (busy ? () => setPulled(false) : undefined), [busy]);
  const pull = (): void => {
    setPulled(true);
    query?.refetch();
  };
  const refresh =
    query && Platform.OS !== 'web' ? (
      <RefreshControl refreshing={pulled && busy} onRefresh={pull} tintColor={accent} />
    ) : undefined;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh}
      contentContainerStyle={[styles.content, !flush && styles.padded]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: { ...column, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
  backBar: { paddingLeft: space.xs, paddingVertical: space.xs },
  tabBar: { paddingLeft: space.lg, paddingTop: space.md, paddingBottom: space.xs, minHeight: 60 },
  grow: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.xxl },
  padded: { paddingHorizontal: space.lg, paddingTop: space.sm },
}));

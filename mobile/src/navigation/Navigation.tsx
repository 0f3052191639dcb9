import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import type { StackParams } from '../routes';
import { useRefusal } from '../stores/session';
import { useColors } from '../theme';
import { linking } from './linking';
import { RootStack } from './RootStack';

/** A 401 never interrupts reading or listening, which need no session. */
const UNINTERRUPTED = ['Reader', 'Player', 'SignIn'];

export function Navigation(): ReactElement {
  const colors = useColors();
  const navigation = useNavigationContainerRef<StackParams>();
  const [ready, setReady] = useState(false);
  const refused = useRefusal((state) => state.refused);

  useEffect(() => {
    if (!ready || !refused) return;
    useRefusal.setState({ refused: false });
    if (!UNINTERRUPTED.includes(navigation.getCurrentRoute()?.name ?? '')) navigation.navigate('SignIn');
  }, [navigation, ready, refused]);

  const theme = useMemo(() => {
    const base = colors.dark ? DarkTheme : DefaultTheme;
    const { accent, page, ink, line } = colors;
    return {
      ...base,
      colors: { ...base.colors, primary: accent, background: page, card: page, text: ink, border: line },
    };
  }, [colors]);

  return (
    <NavigationContainer ref={navigation} linking={linking} theme={theme} onReady={() => setReady(true)}>
      <RootStack />
    </NavigationContainer>
  );
}

import type { Session } from '@library/domain/schemas/member';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { signInWithPassword } from '../api/accounts';
import { PasswordForm } from '../components/account/PasswordForm';
import { SignInFailure } from '../components/account/SignInFailure';
import { Card } from '../components/kit/Card';
import { Icon } from '../components/kit/Icon';
import { Screen, Scroll } from '../components/kit/Screen';
import { Text } from '../components/kit/Text';
import { useGoBack } from '../hooks/useGoBack';
import { useRegion } from '../hooks/useRegion';
import { beginSession } from '../stores/session';
import { radius, space, themedStyles } from '../theme';

export default function SignInScreen(): ReactElement {
  const styles = useStyles();
  const goBack = useGoBack();
  const region = useRegion();
  const attempt = useMutation({
    mutationFn: (prove: () => Promise<Session>) => prove(),
    onSuccess: beginSession,
    gcTime: 0,
  });
  const signIn = (prove: () => Promise<Session>): void => attempt.mutate(prove, { onSuccess: goBack });

  return (
    <Screen title="Sign in">
      <Scroll>
        <View style={styles.column}>
          <View style={styles.welcome}>
            <View style={styles.logo}>
              <Icon name="library" size={44} ink="onAccent" />
            </View>
            <Text kind="title" centered>
              {region?.name ?? 'Your library'}
            </Text>
            <Text ink="inkSoft" centered>
              Borrow, reserve and read with your library card.
            </Text>
          </View>
          <Card>
            {attempt.error && <SignInFailure error={attempt.error} onRetry={() => signIn(attempt.variables)} />}
            <PasswordForm
              busy={attempt.isPending}
              onSubmit={(credentials) => signIn(() => signInWithPassword(credentials))}
            />
          </Card>
          <Text kind="meta" ink="inkFaint" centered>
            Forgotten your password, or not a member yet? Any library desk can help.
          </Text>
        </View>
      </Scroll>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.lg },
  welcome: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  logo: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: colors.shadow,
  },
}));

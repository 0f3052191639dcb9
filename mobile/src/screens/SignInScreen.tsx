import type { Session } from '@library/domain/schemas/member';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { signInWithPasskey, signInWithPassword } from '../api/accounts';
import { PasswordForm } from '../components/account/PasswordForm';
import { SignInFailure } from '../components/account/SignInFailure';
import { Button } from '../components/kit/Button';
import { Card } from '../components/kit/Card';
import { Icon } from '../components/kit/Icon';
import { Screen, Scroll } from '../components/kit/Screen';
import { Text } from '../components/kit/Text';
import { passkeysWork } from '../device/passkeys';
import { useGoBack } from '../hooks/useGoBack';
import { useRegion } from '../hooks/useRegion';
import { beginSession, useSession } from '../stores/session';
import { radius, space, themedStyles } from '../theme';

type Proof = () => Promise<Session | null>;

export default function SignInScreen(): ReactElement {
  const styles = useStyles();
  const goBack = useGoBack();
  const region = useRegion();
  const lapsed = useSession(({ member, token }) => member !== null && token === null);
  const attempt = useMutation({
    mutationFn: (prove: Proof) => prove(),
    onSuccess: (session) => session && beginSession(session),
    // Nothing keeps the password once the screen has gone.
    gcTime: 0,
  });
  const signIn = (prove: Proof): void => attempt.mutate(prove, { onSuccess: (session) => session && goBack() });
  const withPasskey = attempt.isPending && attempt.variables === signInWithPasskey;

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
              {lapsed
                ? 'Your session has ended. Please sign in again.'
                : 'Borrow, reserve and read with your library card.'}
            </Text>
          </View>
          <Card>
            {attempt.error && <SignInFailure error={attempt.error} onRetry={() => signIn(attempt.variables)} />}
            <PasswordForm
              busy={attempt.isPending && !withPasskey}
              onSubmit={(credentials) => signIn(() => signInWithPassword(credentials))}
            />
            {passkeysWork() && (
              <Button
                look="quiet"
                icon="finger-print"
                label="Use a passkey"
                busy={withPasskey}
                onPress={() => signIn(signInWithPasskey)}
              />
            )}
          </Card>
          <Text kind="meta" ink="inkFaint" centered>
            Forgotten your password? Your home library can reset it.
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

import type { Credentials } from '@library/domain/schemas/member';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useSession } from '../../stores/session';
import { Button, IconButton } from '../kit/Button';
import { Field } from '../kit/Field';

interface Props {
  busy: boolean;
  onSubmit: (credentials: Credentials) => void;
}

export function PasswordForm({ busy, onSubmit }: Props): ReactElement {
  const [memberNo, setMemberNo] = useState(() => useSession.getState().member?.memberNo ?? '');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const [tried, setTried] = useState(false);
  const passwordInput = useRef<TextInput>(null);

  const submit = (): void => {
    setTried(true);
    if (!memberNo.trim() || !password || busy) return;
    // On a small phone the keyboard would keep a refusal out of sight.
    Keyboard.dismiss();
    onSubmit({ memberNo, password });
  };

  return (
    <>
      <Field
        label="Member ID"
        icon="card-outline"
        placeholder="The number on your library card"
        value={memberNo}
        onChangeText={setMemberNo}
        error={tried && !memberNo.trim() && 'Enter the number on your library card.'}
        maxLength={64}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <Field
        ref={passwordInput}
        label="Password"
        icon="lock-closed-outline"
        value={password}
        onChangeText={setPassword}
        error={tried && !password && 'Enter your password.'}
        maxLength={256}
        secureTextEntry={!revealed}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
        trailing={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what I typed' : 'Show what I typed'}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      <Button label="Sign in" busy={busy} onPress={submit} />
    </>
  );
}

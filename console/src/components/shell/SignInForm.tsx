import type { ReactElement } from 'react';
import { signIn } from '../../api/session';
import { TextField } from '../kit/Fields';
import { Form } from '../kit/Form';

/** Given a `username`, it asks that person for their password again. */
export function SignInForm({ username = '' }: { username?: string }): ReactElement {
  return (
    <Form initial={{ username, password: '' }} onSubmit={signIn} submitLabel="Sign in" wide>
      <TextField
        name="username"
        label="User name"
        autoComplete="username"
        autoCapitalize="none"
        required
        autoFocus={!username}
        readOnly={Boolean(username)}
      />
      <TextField name="password" label="Password" type="password" autoComplete="current-password" required first />
    </Form>
  );
}

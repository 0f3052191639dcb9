import { PASSWORD_RULE } from '@library/domain/passwords';
import type { PasswordChange } from '@library/domain/schemas/member';
import type { ReactElement } from 'react';
import { CallFailure } from '../../api/http';
import { TextField } from '../kit/Fields';
import { Form } from '../kit/Form';

const MISMATCH = 'The two new passwords are not the same.';

export function PasswordChangeForm({
  onSubmit,
}: {
  onSubmit: (change: PasswordChange) => Promise<unknown>;
}): ReactElement {
  return (
    <Form
      initial={{ password: '', newPassword: '', again: '' }}
      onSubmit={async ({ again, ...change }) => {
        if (again !== change.newPassword)
          throw new CallFailure({ code: 'invalid', message: MISMATCH, fields: { again: MISMATCH } });
        await onSubmit(change);
      }}
      submitLabel="Change password"
      done="Your password is changed."
      clears
    >
      <TextField
        name="password"
        label="Current password"
        type="password"
        autoComplete="current-password"
        required
        first
      />
      <TextField
        name="newPassword"
        label="New password"
        type="password"
        autoComplete="new-password"
        hint={PASSWORD_RULE}
        required
      />
      <TextField name="again" label="New password again" type="password" autoComplete="new-password" required />
    </Form>
  );
}

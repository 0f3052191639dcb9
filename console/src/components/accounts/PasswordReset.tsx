import { PASSWORD_RULE } from '@library/domain/passwords';
import { KeyRound } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { putJson } from '../../api/http';
import { Button } from '../kit/Button';
import { TextField } from '../kit/Fields';
import { Form } from '../kit/Form';
import { Dialog } from '../kit/Overlays';

/** A password that staff choose for someone else. It is shown as typed, since they have to pass it on. */
export function FirstPasswordField({ label, first }: { label: string; first?: boolean }): ReactElement {
  return (
    <TextField
      name="password"
      label={label}
      hint={`${PASSWORD_RULE} They can change it later.`}
      spellCheck={false}
      autoCapitalize="none"
      required
      first={first}
    />
  );
}

/** `path` is the account's address on the server. */
export function PasswordReset({ path, consequence }: { path: string; consequence: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button icon={KeyRound} onClick={() => setOpen(true)}>
        Reset password
      </Button>
      {open && (
        <Dialog title="Reset password" onClose={close}>
          <p>{consequence}</p>
          <Form
            initial={{ password: '' }}
            onSubmit={(values) => putJson(`${path}/password`, values).then(close)}
            submitLabel="Set password"
            done="The password is reset."
            onCancel={close}
          >
            <FirstPasswordField label="New password" first />
          </Form>
        </Dialog>
      )}
    </>
  );
}

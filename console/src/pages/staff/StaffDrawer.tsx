import type { NewStaff, StaffAccount } from '@library/domain/schemas/staff';
import { useState, type ReactElement } from 'react';
import { deleteJson, postJson, putJson } from '../../api/http';
import { FirstPasswordField, PasswordReset } from '../../components/accounts/PasswordReset';
import { Button } from '../../components/kit/Button';
import { CheckList, SelectField, TextField } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { Confirm, Drawer } from '../../components/kit/Overlays';
import { Section } from '../../components/kit/Page';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { ROLE_NAMES } from '../../hooks/useStaff';

const ROLES = Object.entries(ROLE_NAMES).map(([value, label]) => ({ value, label }));
const BLANK: NewStaff = { username: '', password: '', role: 'librarian', libraryIds: [] };

/** Edits `account`, or without one adds an account. */
export function StaffDrawer({ account, onClose }: { account?: StaffAccount; onClose: () => void }): ReactElement {
  const { all } = useLibraryChoices();
  const [removing, setRemoving] = useState(false);
  const path = `/staff/accounts${account ? `/${account.id}` : ''}`;
  return (
    <Drawer title={account?.username ?? 'Add account'} onClose={onClose}>
      <Form
        initial={{ ...BLANK, ...account }}
        onSubmit={(values) => (account ? putJson : postJson)(path, values).then(onClose)}
        done="The account is saved."
      >
        {({ values }) => (
          <>
            {!account && (
              <>
                <TextField name="username" label="User name" autoCapitalize="none" required first />
                <FirstPasswordField label="Password" />
              </>
            )}
            <SelectField name="role" label="Role" choices={ROLES} />
            {values.role === 'librarian' && <CheckList name="libraryIds" label="Works at" choices={all} />}
          </>
        )}
      </Form>
      {account && (
        <Section title="Access">
          <div className="flex flex-wrap gap-2">
            <PasswordReset path={path} consequence={`${account.username} is signed out everywhere.`} />
            <Button look="danger" onClick={() => setRemoving(true)}>
              Remove account
            </Button>
          </div>
          {removing && (
            <Confirm
              title={`Remove ${account.username}?`}
              confirmLabel="Remove"
              done="The account is removed."
              onConfirm={() => deleteJson(path).then(onClose)}
              onClose={() => setRemoving(false)}
            >
              They are signed out at once. What they did stays in the audit log.
            </Confirm>
          )}
        </Section>
      )}
    </Drawer>
  );
}

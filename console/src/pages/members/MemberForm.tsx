import type { MemberListing } from '@library/domain/schemas/memberAdmin';
import type { ReactElement } from 'react';
import { postJson, putJson } from '../../api/http';
import { FirstPasswordField } from '../../components/accounts/PasswordReset';
import { FieldRow, SelectField, TextField } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { useIsAdmin, useStaff } from '../../hooks/useStaff';

/** Edits `member`, or without one adds a member. */
export function MemberForm({ member, onSaved }: { member?: MemberListing; onSaved: () => void }): ReactElement {
  const isAdmin = useIsAdmin();
  const { libraryIds } = useStaff();
  const { own } = useLibraryChoices();
  const { name = '', memberNo = '', homeLibraryId = libraryIds[0] } = member ?? {};
  return (
    <Form
      initial={{ name, memberNo, homeLibraryId: homeLibraryId ?? '', password: '' }}
      onSubmit={async (values) => {
        const details = { ...values, homeLibraryId: values.homeLibraryId || null };
        await (member ? putJson(`/staff/members/${member.id}`, details) : postJson('/staff/members', details));
        onSaved();
      }}
      done={
        member
          ? 'The member is saved.'
          : 'The member is added. They need to consent on the website before using the app.'
      }
    >
      <TextField name="name" label="Name" required first />
      <FieldRow>
        <TextField name="memberNo" label="Member ID" required />
        <SelectField
          name="homeLibraryId"
          label="Home library"
          choices={own}
          blank={isAdmin ? 'None' : undefined}
          required={!isAdmin}
        />
      </FieldRow>
      {!member && <FirstPasswordField label="Password" />}
    </Form>
  );
}

import type { MemberFile, MemberListing } from '@library/domain/schemas/memberAdmin';
import { useState, type ReactElement } from 'react';
import { deleteJson, putJson } from '../../api/http';
import { ConsentHistory } from '../../components/accounts/ConsentHistory';
import { PasswordReset } from '../../components/accounts/PasswordReset';
import { Button, DownloadButton } from '../../components/kit/Button';
import { Confirm, Drawer } from '../../components/kit/Overlays';
import { Section } from '../../components/kit/Page';
import { Answered } from '../../components/kit/States';
import { useAction } from '../../hooks/useAction';
import { useAnswer } from '../../hooks/useAnswer';
import { useRegion } from '../../hooks/useRegion';
import { useIsAdmin } from '../../hooks/useStaff';
import { ConsentBadge, StatusBadge } from './badges';
import { MemberForm } from './MemberForm';

function Access({ member, path }: { member: MemberFile; path: string }): ReactElement {
  const active = member.status === 'active';
  const change = useAction(() => putJson(`${path}/status`, { status: active ? 'suspended' : 'active' }));
  return (
    <Section
      title="Access"
      about="A suspended member cannot sign in, borrow or reserve."
      actions={
        <div role="status">
          <StatusBadge {...member} />
        </div>
      }
    >
      <div className="flex flex-wrap gap-2">
        <Button busy={change.isPending} onClick={() => change.mutate()}>
          {active ? 'Suspend' : 'Reinstate'}
        </Button>
        <PasswordReset
          path={path}
          consequence={`${member.name} is signed out of the app everywhere, and their passkeys are removed.`}
        />
      </div>
    </Section>
  );
}

function PersonalData({
  member,
  path,
  onErased,
}: {
  member: MemberFile;
  path: string;
  onErased: () => void;
}): ReactElement {
  const [erasing, setErasing] = useState(false);
  return (
    <Section title="Personal data" about={`The audit log knows this person only as “member ${member.id}”.`}>
      <div className="flex flex-wrap gap-2">
        <DownloadButton href={`${path}/data`}>Export data</DownloadButton>
        {useIsAdmin() && (
          <Button look="danger" onClick={() => setErasing(true)}>
            Erase member
          </Button>
        )}
      </div>
      {erasing && (
        <Confirm
          title={`Erase ${member.name}?`}
          confirmLabel="Erase"
          done="The member is erased."
          onConfirm={() => deleteJson(path).then(onErased)}
          onClose={() => setErasing(false)}
        >
          Their account, reservations and purchase requests are deleted, and their e-loans end. Past loans stay in the
          figures with no name on them. This cannot be undone.
        </Confirm>
      )}
    </Section>
  );
}

export function MemberDrawer({ listed, onClose }: { listed: MemberListing; onClose: () => void }): ReactElement {
  const path = `/staff/members/${listed.id}`;
  const file = useAnswer<MemberFile>(path, undefined, { gcTime: 0 });
  const consentUrl = useRegion()?.consentUrl;
  return (
    <Drawer title={listed.name} onClose={onClose}>
      <Answered query={file}>
        {(member) => (
          <>
            <MemberForm member={member} onSaved={onClose} />
            <Access member={member} path={path} />
            <Section
              title="Consent"
              about={`Only the member can give or withdraw it, at ${consentUrl ?? 'the website'}.`}
              actions={<ConsentBadge {...member} />}
            >
              <ConsentHistory decisions={member.consentDecisions} />
            </Section>
            <PersonalData member={member} path={path} onErased={onClose} />
          </>
        )}
      </Answered>
    </Drawer>
  );
}

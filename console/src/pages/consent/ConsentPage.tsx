import { MINUTE_MS } from '@library/domain/limits';
import type { ConsentStanding } from '@library/domain/schemas/consent';
import type { Credentials } from '@library/domain/schemas/member';
import { useEffect, useState, type ReactElement } from 'react';
import { postJson } from '../../api/http';
import { PasswordChangeForm } from '../../components/accounts/PasswordChangeForm';
import { Button } from '../../components/kit/Button';
import { TextField } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { Panel } from '../../components/kit/Page';
import { Toasts } from '../../components/kit/Toasts';
import { Doorway } from '../../components/shell/Doorway';
import { ConsentPanel } from './ConsentPanel';

const VISIT_MS = 15 * MINUTE_MS;

/** Kept in this page's memory only, so nothing stays behind on a shared computer. */
interface Visit {
  credentials: Credentials;
  standing: ConsentStanding;
}

export function ConsentPage(): ReactElement {
  const [visit, setVisit] = useState<Visit>();
  useEffect(() => {
    const leave = (): void => setVisit(undefined);
    const timer = visit && setTimeout(leave, VISIT_MS);
    window.addEventListener('pagehide', leave);
    return () => {
      clearTimeout(timer);
      window.removeEventListener('pagehide', leave);
    };
  }, [visit]);

  async function enter(credentials: Credentials): Promise<void> {
    setVisit({ credentials, standing: await postJson('/consent/standing', credentials) });
  }

  if (!visit) {
    return (
      <Doorway title="E-library consent">
        <p className="text-center text-ink-soft">
          Before you use the library app, sign in here to read how your data is used and to agree to it.
        </p>
        <div className="surface p-6">
          <Form initial={{ memberNo: '', password: '' }} onSubmit={enter} submitLabel="Sign in" wide>
            <TextField name="memberNo" label="Member ID" hint="The number on your library card." required autoFocus />
            <TextField name="password" label="Password" type="password" required />
          </Form>
        </div>
      </Doorway>
    );
  }

  const { credentials, standing } = visit;
  const { memberNo } = credentials;
  return (
    <Doorway title="E-library consent" wide>
      <div className="flex items-center justify-between gap-4">
        <p tabIndex={-1} ref={focusOnArrival} className="min-w-0 wrap-break-word">
          Signed in as <strong>{standing.name}</strong>
        </p>
        <Button onClick={() => setVisit(undefined)}>Sign out</Button>
      </div>
      <ConsentPanel
        {...visit}
        onStanding={(next) => setVisit((current) => current && { ...current, standing: next })}
      />
      <Panel title="Your password" about="Changing it signs you out of the app everywhere and removes your passkeys.">
        <div className="max-w-sm">
          <PasswordChangeForm
            onSubmit={async (change) => {
              await postJson('/consent/password', { memberNo, ...change });
              setVisit((current) => current && { ...current, credentials: { memberNo, password: change.newPassword } });
            }}
          />
        </div>
      </Panel>
      <Toasts />
    </Doorway>
  );
}

const focusOnArrival = (element: HTMLElement | null): void => element?.focus();

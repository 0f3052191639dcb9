import type { ConsentStanding } from '@library/domain/schemas/consent';
import type { Credentials } from '@library/domain/schemas/member';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { failureCode, postJson } from '../../api/http';
import { ConsentHistory } from '../../components/accounts/ConsentHistory';
import { Button } from '../../components/kit/Button';
import { Confirm } from '../../components/kit/Overlays';
import { Panel, Section } from '../../components/kit/Page';
import { Notice } from '../../components/kit/States';

interface Props {
  credentials: Credentials;
  standing: ConsentStanding;
  onStanding: (standing: ConsentStanding) => void;
}

export function ConsentPanel({ credentials, standing, onStanding }: Props): ReactElement {
  const { notice, consentGiven, decisions } = standing;
  const [withdrawing, setWithdrawing] = useState(false);
  const decide = (given: boolean): Promise<void> =>
    postJson<ConsentStanding>('/consent/decision', { ...credentials, given, noticeVersion: notice.version }).then(
      onStanding,
    );
  const agree = useMutation({
    mutationFn: () => decide(true),
    onError: async (error) => {
      if (failureCode(error) === 'notice_changed') onStanding(await postJson('/consent/standing', credentials));
    },
  });
  const agreedToThis = consentGiven && decisions[0]?.noticeVersion === notice.version;

  return (
    <Panel title="Collection and use of your personal data" about={`Version ${notice.version} of the notice`}>
      <p className="text-base leading-relaxed wrap-break-word whitespace-pre-line">{notice.text}</p>
      <Notice tone={consentGiven ? 'good' : 'caution'}>
        {consentGiven
          ? 'You have given your consent. You can sign in to the app.'
          : 'Without your consent you cannot sign in to the app.'}
      </Notice>
      {agree.error && <Notice>{agree.error.message}</Notice>}
      <div className="flex flex-wrap gap-2">
        {!agreedToThis && (
          <Button look="filled" busy={agree.isPending} onClick={() => agree.mutate()}>
            {consentGiven ? 'I agree to this version' : 'I agree'}
          </Button>
        )}
        {consentGiven && (
          <Button look="danger" onClick={() => setWithdrawing(true)}>
            Withdraw consent
          </Button>
        )}
      </div>
      {decisions.length > 0 && (
        <Section title="Your decisions">
          <ConsentHistory decisions={decisions} />
        </Section>
      )}
      {withdrawing && (
        <Confirm
          title="Withdraw your consent?"
          confirmLabel="Withdraw"
          onConfirm={() => decide(false)}
          onClose={() => setWithdrawing(false)}
        >
          You will be signed out of the app on every device. You can agree again here at any time.
        </Confirm>
      )}
    </Panel>
  );
}

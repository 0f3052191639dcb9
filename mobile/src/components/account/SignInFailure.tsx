import type { ReactElement } from 'react';
import { failureCode, isOffline } from '../../api/http';
import { useRegion } from '../../hooks/useRegion';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';

/** Why a sign-in did not go through, and what to do about it. Consent is never given in the app. */
export function SignInFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const consentUrl = useRegion()?.consentUrl;
  const retry = <Button look="outlined" icon="refresh" label="Retry" onPress={onRetry} />;
  if (failureCode(error) !== 'consent_required')
    return <Notice message={error.message}>{isOffline(error) && retry}</Notice>;
  return (
    <Notice
      title="Consent required"
      message="From a computer, open the e-library website through your home library's site and agree to the use of your personal data. Then try again here."
    >
      <Text kind="label" selectable>
        {consentUrl}
      </Text>
      {retry}
    </Notice>
  );
}

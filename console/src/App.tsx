import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RouterProvider } from 'react-router/dom';
import { isSignedOut, sessionQuery } from './api/session';
import { Button } from './components/kit/Button';
import { Dialog } from './components/kit/Overlays';
import { Failure, Loading } from './components/kit/States';
import { Doorway } from './components/shell/Doorway';
import { SignInForm } from './components/shell/SignInForm';
import { StaffContext } from './hooks/useStaff';
import { router } from './router';

export function App(): ReactElement {
  const { data: staff, error, errorUpdateCount, refetch } = useQuery(sessionQuery);
  if (!staff) {
    if (errorUpdateCount === 0) return <Loading />;
    return (
      <Doorway title="Staff console">
        <div className="surface p-6">
          {error && !isSignedOut(error) ? (
            <Failure message={error.message} onRetry={() => void refetch()} />
          ) : (
            <SignInForm />
          )}
        </div>
      </Doorway>
    );
  }
  return (
    <StaffContext value={staff}>
      <RouterProvider router={router} />
      {isSignedOut(error) && (
        <Dialog title="Your session has ended">
          <p>Sign in again to carry on. Nothing that you typed is lost.</p>
          <SignInForm username={staff.username} />
          <Button look="quiet" onClick={() => window.location.reload()}>
            Sign in as someone else
          </Button>
        </Dialog>
      )}
    </StaffContext>
  );
}

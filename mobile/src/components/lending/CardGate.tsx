import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { confirmOwner } from '../../device/biometrics';
import { useAppState } from '../../hooks/useAppState';
import { useCardLock } from '../../hooks/useCardLock';
import { Button } from '../kit/Button';
import { Answered, Empty } from '../kit/States';

function Locked({ children }: { children: ReactNode }): ReactNode {
  const {
    mutate: unlock,
    reset,
    data: unlocked,
    isPending,
  } = useMutation({
    mutationFn: () => confirmOwner('Show your library card'),
  });
  const away = useAppState() === 'background';
  useEffect(() => unlock(), [unlock]);
  useEffect(() => {
    // Android's passcode screen also sends the app to the background, so only an open card is locked again.
    if (away && unlocked) reset();
  }, [away, unlocked, reset]);
  if (unlocked) return children;
  return (
    <Empty icon="lock-closed-outline" title="Your card is locked">
      <Button label="Unlock" icon="finger-print" busy={isPending} onPress={() => unlock()} />
    </Empty>
  );
}

/** With the lock on, shows its content only to the phone's owner, and until the app is left. */
export function CardGate({ children }: { children: ReactNode }): ReactNode {
  return <Answered query={useCardLock()}>{({ on }) => (on ? <Locked>{children}</Locked> : children)}</Answered>;
}

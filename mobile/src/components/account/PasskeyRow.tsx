import { useState, type ReactElement } from 'react';
import { addPasskey, removePasskeys } from '../../api/accounts';
import { usePasskeys } from '../../hooks/usePasskeys';
import { Button } from '../kit/Button';
import { MenuRow } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';

/** Adds and removes passkeys. It draws nothing for a guest, or where they cannot work. */
export function PasskeyRow(): ReactElement | null {
  const { count, change } = usePasskeys();
  const [open, setOpen] = useState(false);
  if (count === undefined) return null;
  const close = (): void => {
    setOpen(false);
    change.reset();
  };
  const action = (run: typeof addPasskey) => ({
    busy: change.isPending && change.variables === run,
    onPress: () => change.mutate(run, { onSuccess: (answer) => answer && close() }),
  });
  return (
    <>
      <MenuRow
        icon="finger-print"
        label="Passkeys"
        detail={count ? `${count} added` : 'None yet'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Passkeys" onClose={close}>
          <Text ink="inkSoft">
            A passkey lets you in with your fingerprint, face or screen lock. Your password goes on working.
          </Text>
          {change.error && <Notice message={change.error.message} />}
          <Button label="Add a passkey" {...action(addPasskey)} />
          {count > 0 && <Button look="danger" label="Remove all passkeys" {...action(removePasskeys)} />}
        </Sheet>
      )}
    </>
  );
}

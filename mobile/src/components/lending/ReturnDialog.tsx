import type { ReactElement } from 'react';
import { useReturnLoan } from '../../hooks/useReturnLoan';
import { Dialog } from '../kit/Sheet';

interface Props {
  loanId: string;
  title: string;
  onClose: () => void;
}

/** Asks before an e-loan is returned early, and returns it. */
export function ReturnDialog({ loanId, title, onClose }: Props): ReactElement {
  const giveBack = useReturnLoan();
  return (
    <Dialog
      eyebrow="Return early"
      title={title}
      message="It leaves My Shelf and goes to the next reader. Your place and bookmarks are kept in case you borrow it again."
      confirmLabel="Return"
      cancelLabel="Keep it"
      busy={giveBack.isPending}
      error={giveBack.error}
      onConfirm={() => giveBack.mutate(loanId, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

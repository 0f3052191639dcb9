import type { ReactElement } from 'react';
import { useReturnLoan } from '../../hooks/useReturnLoan';
import type { ShelfItem } from '../../stores/shelfRules';
import { Dialog } from '../kit/Sheet';

export function ReturnDialog({ item, onClose }: { item: ShelfItem; onClose: () => void }): ReactElement {
  const { mutate, isPending, error } = useReturnLoan();
  return (
    <Dialog
      eyebrow="Return early"
      title={`Return ${item.title.title}?`}
      message="It leaves this device and is free for the next member. Your place is kept, should you borrow it again."
      cancelLabel="Keep it"
      confirmLabel="Return now"
      busy={isPending}
      error={error}
      onConfirm={() => mutate(item.loanId, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

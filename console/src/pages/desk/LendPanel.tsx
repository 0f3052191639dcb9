import type { Borrower, Desk, DeskLoan } from '@library/domain/schemas/desk';
import { useId, useRef, useState, type ReactElement } from 'react';
import { failureCode, postJson } from '../../api/http';
import { Empty, Notice } from '../../components/kit/States';
import { BorrowerView } from './BorrowerView';
import { spellDate } from './dates';
import { ScanField } from './ScanField';

function withLoan(borrower: Borrower, { loan }: DeskLoan): Borrower {
  return {
    ...borrower,
    loans: [loan, ...borrower.loans.filter(({ id }) => id !== loan.id)],
    reservations: borrower.reservations.filter(({ titleId }) => titleId !== loan.titleId),
  };
}

/** One field takes a card, then that member's copies, then the next member's card. */
export function LendPanel({ path, desk }: { path: string; desk: Desk }): ReactElement {
  const dueId = useId();
  const [borrower, setBorrower] = useState<Borrower>();
  const [lent, setLent] = useState<DeskLoan>();
  const [chosenDate, setChosenDate] = useState<string>();
  // Scans wait their turn, so each reads whom the one before it left at the desk, not what was drawn when it was made.
  const visit = useRef<{ borrower?: Borrower; dueDate?: string }>({});

  function show(next: Borrower | undefined, loan?: DeskLoan): void {
    visit.current.borrower = next;
    setBorrower(next);
    setLent(loan);
  }

  function chooseDate(date: string | undefined): void {
    visit.current.dueDate = date || undefined;
    setChosenDate(date);
  }

  function finish(): void {
    show(undefined);
    chooseDate(undefined);
  }

  /** Answers false when the code is no copy's. */
  async function lend(to: Borrower, barcode: string): Promise<boolean> {
    setLent(undefined);
    try {
      const draft = { memberId: to.id, barcode, dueDate: visit.current.dueDate };
      const answer = await postJson<DeskLoan>(`${path}/loans`, draft);
      if (visit.current.borrower === to) show(withLoan(to, answer), answer);
      return true;
    } catch (error) {
      if (failureCode(error) === 'unknown_copy') return false;
      throw error;
    }
  }

  async function scan(code: string): Promise<void> {
    const current = visit.current.borrower;
    if (current && (await lend(current, code))) return;
    try {
      const next = await postJson<Borrower>(`${path}/borrower`, { code });
      if (current && current.id !== next.id) finish();
      show(next);
    } catch (error) {
      if (current && failureCode(error) === 'unknown_member') {
        throw new Error(`No copy or member has the code ${code}.`, { cause: error });
      }
      // The next member's card was refused. Their books must not go to the member before them.
      if (current) finish();
      throw error;
    }
  }

  return (
    <>
      <div className="surface flex flex-wrap items-start gap-4 p-6">
        <ScanField
          label={borrower ? 'Copy barcode, or the next card' : 'Mobile card or member number'}
          onScan={scan}
          onEscape={finish}
        />
        <div className="flex flex-col gap-1.5">
          <label htmlFor={dueId} className="font-medium">
            Due date
          </label>
          <input
            id={dueId}
            type="date"
            min={desk.today}
            max={desk.latestDueDate}
            value={chosenDate ?? desk.defaultDueDate}
            onChange={({ target }) => chooseDate(target.value)}
            className="control h-12"
          />
        </div>
      </div>
      {lent && (
        <Notice tone={lent.repeated ? 'caution' : 'good'}>
          <strong>{lent.repeated ? 'Already lent to this member' : 'Lent'}:</strong> {lent.loan.title.title}, due{' '}
          {spellDate(lent.loan.dueDate)}
        </Notice>
      )}
      {borrower ? (
        <BorrowerView borrower={borrower} onFinish={finish} />
      ) : (
        <Empty>Scan a card to begin, then scan each copy.</Empty>
      )}
    </>
  );
}

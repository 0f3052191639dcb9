import type { CheckIn } from '@library/domain/schemas/desk';
import { useState, type ReactElement } from 'react';
import { postJson } from '../../api/http';
import { refreshAll } from '../../api/queries';
import { Badge, type Tone } from '../../components/kit/Badge';
import { Notice } from '../../components/kit/States';
import { Table } from '../../components/kit/Table';
import { spellDate } from './dates';
import { ScanField } from './ScanField';

const MAX_LISTED = 50;
const ACTION_TONES: Record<CheckIn['action'], Tone> = { shelve: 'good', hold: 'accent', send: 'caution' };

function instruction({ action, libraryName, heldFor }: CheckIn): string {
  if (action === 'shelve') return 'Return to the shelf';
  if (action === 'hold') return `Hold for ${heldFor!.name} (${heldFor!.memberNo})`;
  return `Send to ${libraryName}${heldFor ? ` for ${heldFor.name}` : ''}`;
}

function LoanEnded({ returned }: Pick<CheckIn, 'returned'>): ReactElement {
  if (!returned) return <>Was not on loan</>;
  return returned.wasOverdue ? <Badge tone="bad">Overdue, was due {spellDate(returned.dueDate)}</Badge> : <>Returned</>;
}

/** Checks copies in, and says what to do with each. */
export function CheckInPanel({
  path,
  children,
}: {
  path: string;
  /** In place of the list of copies checked in. */
  children?: ReactElement;
}): ReactElement {
  const [done, setDone] = useState<CheckIn[]>([]);
  const [latest, setLatest] = useState<CheckIn>();

  async function scan(barcode: string): Promise<void> {
    setLatest(undefined);
    const answer = await postJson<CheckIn>(`${path}/check-ins`, { barcode });
    setLatest(answer);
    setDone((earlier) => {
      // A double scan keeps the news that the first one ended a loan.
      const returned = answer.returned ?? earlier.find((each) => each.barcode === answer.barcode)?.returned ?? null;
      return [{ ...answer, returned }, ...earlier.filter((each) => each.barcode !== answer.barcode)].slice(
        0,
        MAX_LISTED,
      );
    });
    if (children) void refreshAll();
  }

  return (
    <>
      <div className="surface flex p-6">
        <ScanField label="Copy barcode to check in" onScan={scan} />
      </div>
      {latest && (
        <Notice tone={ACTION_TONES[latest.action]}>
          <p className="text-lg font-semibold">{instruction(latest)}</p>
          <p>{latest.title}</p>
        </Notice>
      )}
      {children ?? (
        <Table
          label="Checked in"
          rows={done}
          keyOf={({ barcode }) => barcode}
          empty="Scan returns, and copies sent from other libraries. Each scan says where the copy goes."
          columns={[
            { header: 'Title', cell: ({ title }) => title },
            { header: 'Barcode', cell: ({ barcode }) => barcode },
            { header: 'Loan', cell: ({ returned }) => <LoanEnded returned={returned} /> },
            { header: 'Next', cell: instruction },
          ]}
        />
      )}
    </>
  );
}

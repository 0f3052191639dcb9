import type { ConsentDecision } from '@library/domain/schemas/consent';
import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useDates';

function describe({ given, noticeVersion }: ConsentDecision): string {
  if (!given) return 'Withdrew consent';
  return noticeVersion
    ? `Agreed to version ${noticeVersion} of the notice`
    : "Consent carried over from the library's earlier records";
}

export function ConsentHistory({ decisions }: { decisions: ConsentDecision[] }): ReactElement {
  const { moment } = useDates();
  return (
    <ul className="flex flex-col gap-1.5 empty:hidden">
      {decisions.map((decision, position) => (
        <li key={position} className="flex justify-between gap-4">
          {describe(decision)}
          <time dateTime={decision.at} className="shrink-0 text-ink-soft">
            {moment(decision.at)}
          </time>
        </li>
      ))}
    </ul>
  );
}

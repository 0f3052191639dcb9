import { figure } from '@library/domain/counts';
import type { ImportDigest, Remark } from '@library/domain/schemas/imports';
import type { ReactElement } from 'react';
import { Section } from '../../components/kit/Page';

function Remarks({ title, remarks, total }: { title: string; remarks: Remark[]; total: number }): ReactElement | null {
  if (!total) return null;
  const shown = remarks.length < total ? `The first ${remarks.length} of ${figure(total)}, by` : 'By';
  return (
    <Section title={title} about={`${shown} line or record number.`}>
      <ul tabIndex={0} aria-label={title} className="flex max-h-64 flex-col gap-1.5 overflow-y-auto">
        {remarks.map(({ at, reason }, place) => (
          <li key={place} className="flex gap-3">
            <span className="min-w-10 shrink-0 text-ink-soft tabular-nums">{at}</span>
            <span className="min-w-0 wrap-break-word">{reason}</span>
          </li>
        ))}
      </ul>
    </Section>
  );
}

export function Report({ report }: { report: ImportDigest }): ReactElement {
  const { read, created, updated, unchanged, rejectedCount } = report;
  const figures = { Read: read, New: created, Updated: updated, Unchanged: unchanged, Rejected: rejectedCount };
  return (
    <>
      <dl className="grid grid-cols-2 gap-3 sm:grid-cols-5">
        {Object.entries(figures).map(([label, count]) => (
          <div
            key={label}
            className={`rounded-lg px-4 py-3 ${label === 'Rejected' && count ? 'bg-bad-fill text-bad' : 'bg-canvas'}`}
          >
            <dt className="text-xs font-medium">{label}</dt>
            <dd className="text-xl font-semibold tabular-nums">{figure(count)}</dd>
          </div>
        ))}
      </dl>
      <Remarks title="Rejected" remarks={report.rejected} total={rejectedCount} />
      <Remarks title="Warnings" remarks={report.warnings} total={report.warningCount} />
    </>
  );
}

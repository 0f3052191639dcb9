import type { ImportKind, ImportOptions, ImportReport, Remark } from '@library/domain/schemas/imports';
import { Command } from 'commander';
import type { Importer } from '../services/imports/importer';
import { withRegion } from './withRegion';

const REMARKS_SHOWN = 50;
const PROGRESS_INTERVAL_MS = 1000;

type Flags = ImportOptions & { json?: boolean; dryRun?: boolean; branch?: ImportOptions['branches'] };

function progressPrinter(): (report: ImportReport, share: number) => void {
  let printedAt = 0;
  return ({ read }, share) => {
    if (Date.now() - printedAt < PROGRESS_INTERVAL_MS) return;
    printedAt = Date.now();
    console.error(`${Math.floor(share * 100)}%, ${read} read`);
  };
}

function listRemarks(heading: string, remarks: Remark[]): string[] {
  // A reason can quote the file, whose control characters must not reach the terminal.
  const lines = remarks.slice(0, REMARKS_SHOWN).map(({ at, reason }) => `  ${at}: ${reason.replace(/\p{Cc}/gu, ' ')}`);
  if (remarks.length > REMARKS_SHOWN) lines.push(`  and ${remarks.length - REMARKS_SHOWN} more; --json lists them`);
  return lines.length ? [`${heading}, by line or record number:`, ...lines] : [];
}

function describeReport({ read, created, updated, unchanged, rejected, warnings }: ImportReport): string {
  return [
    `Read ${read}: ${created} created, ${updated} updated, ${unchanged} unchanged, ${rejected.length} rejected.`,
    ...listRemarks('Rejected', rejected),
    ...listRemarks('Warnings', warnings),
  ].join('\n');
}

/** `import KIND FILE` with the options that every import has. `load` imports the importer's module when it is needed. */
export function importCommand(kind: ImportKind, description: string, load: () => Promise<Importer>): Command {
  return new Command(kind)
    .description(description)
    .argument('<file>')
    .option('--encoding <name>', "a CSV file's encoding, such as windows-1252 (default: utf-8)")
    .option('--dry-run', 'check the file and report, but write nothing')
    .option('--json', 'print the report as one JSON object')
    .action((file: string, { json, branch: branches, ...options }: Flags) =>
      withRegion(async (region) => {
        const { runImport } = await import('../services/imports/importer');
        const report = await runImport(region, await load(), file, {
          ...options,
          branches,
          onProgress: progressPrinter(),
        });
        console.log(json ? JSON.stringify(report) : describeReport(report));
        if (options.dryRun) console.error('This was a dry run: nothing was written.');
      }),
    );
}

import { MAX_LICENCES } from '@library/domain/eresources';
import { invalid } from '@library/domain/errors';
import { Command, InvalidArgumentError, Option } from 'commander';
import { oneLine } from '../formats/prepared';
import type { Region } from '../services/region';
import { withRegion } from './withRegion';

interface Flags {
  licences?: number;
  title?: string;
  again?: boolean;
  dryRun?: boolean;
  json?: boolean;
}

const OUTCOMES = { added: 'Added', replaced: 'Replaced the file of', unchanged: 'Already had' };

function licenceCount(typed: string): number {
  if (/^\d+$/.test(typed) && Number(typed) <= MAX_LICENCES) return Number(typed);
  throw new InvalidArgumentError(`Give a whole number from 0 to ${MAX_LICENCES}.`);
}

function titleId(typed: string): string {
  if (/^[1-9]\d{0,17}$/.test(typed)) return typed;
  throw new InvalidArgumentError("Give the title's number.");
}

async function importFile(region: Region, file: string, { licences, title, dryRun, json }: Flags): Promise<void> {
  const { checkMedia, importMedia } = await import('../services/eresources/importMedia');
  const result = await (dryRun ? checkMedia(region, file) : importMedia(region, file, { licences, titleId: title }));
  for (const warning of result.warnings) console.error(`Warning: ${oneLine(warning)}`);
  if (json) console.log(JSON.stringify({ titleId: result.titleId }));
  else if (!result.titleId) console.log(`"${result.title}" can be imported.`);
  else console.log(`${OUTCOMES[result.outcome]} "${result.title}" (title ${result.titleId}).`);
  if (dryRun) console.error('This was a dry run: nothing was written.');
}

async function prepareOriginals(region: Region, { json }: Flags): Promise<void> {
  const { prepareAllAgain } = await import('../services/eresources/importMedia');
  const counts = { changed: 0, unchanged: 0, failed: 0 };
  await prepareAllAgain(region, (id, outcome) => {
    counts[outcome instanceof Error ? 'failed' : outcome]++;
    console.error(`Title ${id}: ${outcome instanceof Error ? oneLine(outcome.message) : outcome}`);
  });
  const { changed, unchanged, failed } = counts;
  console.log(json ? JSON.stringify(counts) : `${changed} changed, ${unchanged} unchanged, ${failed} failed.`);
  if (failed) process.exitCode = 1;
}

export const importMediaCommand = new Command('media')
  .description('add an e-book (EPUB) or an audiobook (M4B, MP3 or a zip of tracks)')
  .argument('[file]')
  .option('--licences <n>', 'how many members may borrow it at once (default: 1, or as it was)', licenceCount)
  .option('--title <id>', 'attach the file to this title, or replace its file', titleId)
  .option('--dry-run', 'check the file and report, but write nothing')
  .option('--json', 'print the result as one JSON object')
  .addOption(
    new Option('--again', 'instead of a file, prepare every kept original again').conflicts([
      'licences',
      'title',
      'dryRun',
    ]),
  )
  .action((file: string | undefined, flags: Flags) => {
    if (Boolean(file) === Boolean(flags.again)) throw invalid('Name one file, or give --again.');
    return withRegion((region) => (file ? importFile(region, file, flags) : prepareOriginals(region, flags)));
  });

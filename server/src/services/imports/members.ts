import { invalid } from '@library/domain/errors';
import { passwordSchema } from '@library/domain/schemas/member';
import pLimit from 'p-limit';
import { headerKey } from '../../formats/csv/columns';
import type { CsvRow } from '../../formats/csv/read';
import { insertDecisions } from '../../repositories/consent';
import { listHomeLibraries } from '../../repositories/memberLists';
import { findMembersByNumber, insertMembers, updateMember, type MemberRow } from '../../repositories/members';
import { hashPassword } from '../../system/secrets';
import { catchUpMember } from '../lending/settle';
import type { Importer, ImportRun } from './importer';
import { hasSlipped, MEMBER_FILE_COLUMNS, readMemberRow, type MemberColumn, type MemberEntry } from './memberRows';

/** As many as Node has threads for, and no queue behind them that a sign-in would have to wait in. */
const hashing = pLimit(Number(process.env.UV_THREADPOOL_SIZE) || 4);

type Run = ImportRun<MemberColumn>;
type Entry = MemberEntry & { line: number; homeLibraryId: string | undefined };

function usablePassword({ password }: Entry): string {
  if (!password.trim()) throw invalid('A new member needs a password.');
  const checked = passwordSchema.safeParse(password);
  if (!checked.success) throw invalid(checked.error.issues[0]!.message);
  return password;
}

async function createMembers(run: Run, entries: Entry[]): Promise<void> {
  const usable = entries.filter((entry) => run.attempt(entry.line, () => usablePassword(entry)));
  const hashed = async ({ memberNo, name, password, homeLibraryId, consentGiven, status }: Entry) => {
    const passwordHash = run.options.dryRun ? '' : await hashPassword(password);
    return { memberNo, name, passwordHash, homeLibraryId, consentGiven, status };
  };
  const rows = await Promise.all(usable.map((entry) => hashing(hashed, entry)));
  const created = await run.write(async ({ db, now }) => {
    const members = await insertMembers(db, rows);
    const consenting = members.filter(({ consentGiven }) => consentGiven);
    await insertDecisions(
      db,
      consenting.map(({ id }) => ({ memberId: id, at: now(), given: true, noticeVersion: null })),
    );
    return members.length;
  });
  run.count('created', created);
  // The rest were created by someone else while their passwords were being hashed.
  run.count('unchanged', rows.length - created);
}

/** An empty cell leaves the member's value as it is. */
function changesTo(member: MemberRow, entry: Entry): Partial<MemberRow> {
  const differing = (['name', 'homeLibraryId', 'status'] as const).filter(
    (key) => entry[key] && entry[key] !== member[key],
  );
  return Object.fromEntries(differing.map((key) => [key, entry[key]]));
}

/** Updates the members who exist, and returns the entries of those who do not. */
async function updateMembers(run: Run, entries: Entry[]): Promise<Entry[]> {
  const reinstated: string[] = [];
  const unknown = await run.write(async ({ db }) => {
    const known = await findMembersByNumber(
      db,
      entries.map(({ memberNo }) => memberNo),
    );
    for (const entry of entries) {
      const member = known.get(entry.memberNo);
      if (!member) continue;
      const changes = changesTo(member, entry);
      const changed = Object.keys(changes).length > 0;
      if (changed) await updateMember(db, member.id, changes);
      if (changes.status === 'active') reinstated.push(member.id);
      run.count(changed ? 'updated' : 'unchanged');
    }
    return entries.filter(({ memberNo }) => !known.has(memberNo));
  });
  if (!run.options.dryRun) for (const id of reinstated) await catchUpMember(run.region, id);
  return unknown;
}

/** Members are matched by number. A password and consent apply only to a member who is created. */
export const membersImporter: Importer<MemberColumn> = {
  kind: 'members',
  columns: MEMBER_FILE_COLUMNS,
  async run(run) {
    const { batches, mapping } = await run.csv(200);
    const libraries = await listHomeLibraries(run.region.db);
    const libraryIds = new Map([
      ...libraries.map(({ id, name }) => [headerKey(name), id] as const),
      ...libraries.map(({ id, code }) => [headerKey(code ?? ''), id] as const),
    ]);
    libraryIds.delete('');
    const firstLines = new Map<string, number>();

    function toEntry(row: CsvRow<MemberColumn>): Entry {
      if (hasSlipped(row, mapping, libraryIds)) {
        throw invalid(
          'The cells are not under their headers. Look for a missing cell, or a comma without quotes around its cell.',
        );
      }
      const { values, line } = row;
      const entry = readMemberRow(values);
      const first = firstLines.get(entry.memberNo.toUpperCase());
      if (first) throw invalid(`Line ${first} has the same member ID.`);
      firstLines.set(entry.memberNo.toUpperCase(), line);
      const homeLibraryId = libraryIds.get(headerKey(entry.library));
      if (entry.library && !homeLibraryId)
        run.warn(line, 'No library has the code or name given as home library, so that cell was ignored.');
      return { ...entry, line, homeLibraryId };
    }

    for await (const rows of batches) {
      const entries = rows.flatMap((row) => run.attempt(row.line, () => toEntry(row)) ?? []);
      const unknown = await updateMembers(run, entries);
      if (unknown.length) await createMembers(run, unknown);
    }
  },
};

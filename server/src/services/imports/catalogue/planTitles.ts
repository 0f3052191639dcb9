import { isDeepStrictEqual } from 'node:util';
import { chooseWork, workSignature, type WorkSignature } from '@library/domain/catalogue/works';
import type { KnownTitle } from '../../../repositories/catalogue/bulk';
import { changedFields, isBlank } from '../../catalogue/fields';
import type { Entry } from './entry';
import { matchTitle, type Candidate } from './matchTitle';

export type Outcome = 'created' | 'updated' | 'unchanged';

/** Works out, in memory, what a batch of entries does to the titles that it might touch. */
export class TitlePlan {
  /** Their ids, and the ids of new works, are stand-ins until the database has given real ones. */
  readonly created = new Set<KnownTitle>();
  readonly updated = new Set<KnownTitle>();
  readonly newWorks: string[] = [];
  private readonly met = new Set<KnownTitle>();
  private readonly index = new Map<string, Candidate[]>();

  /** `metBefore` has the ids of the titles that earlier batches of the file described. */
  constructor(
    known: KnownTitle[],
    private readonly metBefore: { has(id: number): boolean },
    private readonly now: Date,
  ) {
    for (const row of known) this.file({ row, signature: workSignature(row) });
  }

  private file(candidate: Candidate): void {
    const { row, signature } = candidate;
    for (const key of [signature.key, row.formerKey, row.isbn, row.controlNumber]) {
      if (!key) continue;
      const filed = this.index.get(key);
      if (!filed) this.index.set(key, [candidate]);
      else if (!filed.includes(candidate)) filed.push(candidate);
    }
  }

  private readonly isMet = (row: KnownTitle): boolean => this.met.has(row) || this.metBefore.has(Number(row.id));

  private workFor(signature: WorkSignature, self?: Candidate): string {
    const others = (this.index.get(signature.key) ?? [])
      .filter((other) => other !== self && other.signature.key === signature.key)
      .map((other) => ({ workId: other.row.workId, signature: other.signature }));
    const workId = chooseWork(signature, others);
    if (workId) return workId;
    this.newWorks.push(`new ${this.newWorks.length}`);
    return this.newWorks.at(-1)!;
  }

  private create({ fields, controlNumber, addedAt }: Entry, signature: WorkSignature): KnownTitle {
    const row: KnownTitle = {
      id: '',
      workId: this.workFor(signature),
      workKey: signature.key,
      workFixed: false,
      controlNumber,
      editedFields: [],
      formerKey: null,
      addedAt: addedAt && addedAt < this.now ? addedAt : this.now,
      // Last, because V8 is many times slower at adding properties after a spread.
      ...fields,
    };
    this.created.add(row);
    this.file({ row, signature });
    return row;
  }

  /** A blank never erases, staff edits stay, and within one file the first entry to give a field decides it. */
  private update(candidate: Candidate, { fields, controlNumber }: Entry): boolean {
    const { row } = candidate;
    const fillsOnly = this.isMet(row);
    const changed = changedFields(row, fields).filter(
      (field) => !isBlank(fields[field]) && !row.editedFields.includes(field) && (!fillsOnly || isBlank(row[field])),
    );
    if (!changed.length && (row.controlNumber || !controlNumber)) return false;
    Object.assign(row, Object.fromEntries(changed.map((field) => [field, fields[field]])));
    row.controlNumber ??= controlNumber;
    const signature = workSignature(row);
    if (!row.workFixed && !isDeepStrictEqual(signature, candidate.signature)) {
      row.workId = this.workFor(signature, candidate);
    }
    row.workKey = signature.key;
    candidate.signature = signature;
    this.file(candidate);
    if (!this.created.has(row)) this.updated.add(row);
    return true;
  }

  add(entry: Entry, signature: WorkSignature): { row: KnownTitle; outcome: Outcome } {
    const keys = [entry.controlNumber, entry.fields.isbn, signature.key];
    const candidates = keys.flatMap((key) => (key && this.index.get(key)) || []);
    const match = matchTitle(entry, signature, candidates, this.isMet);
    const row = match?.row ?? this.create(entry, signature);
    const changed = match && this.update(match, entry);
    this.met.add(row);
    return { row, outcome: match ? (changed ? 'updated' : 'unchanged') : 'created' };
  }
}

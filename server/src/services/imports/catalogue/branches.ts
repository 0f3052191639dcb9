import { invalid } from '@library/domain/errors';
import type { Remark } from '@library/domain/schemas/imports';
import { foldText } from '@library/domain/text/fold';
import { listLibraryNames } from '../../../repositories/catalogue/bulk';
import type { Region } from '../../region';
import { quoted, type Item } from './entry';

const MAX_REMEMBERED = 5000;
const AMBIGUOUS = '';

/** Finds the library that a file means by a branch code or name, and keeps count of those that it cannot. */
export class Branches {
  /** By the file's spelling: the first record that has it, and how many copies do. */
  readonly unknown = new Map<string, { at: number; copies: number }>();
  private readonly spellings = new Map<string, string | undefined>();

  private constructor(private readonly ids: Map<string, string>) {}

  /** `mapping` gives, for a branch code, the code or name of a library, or its id after `#`. */
  static async load({ db }: Region, mapping: Record<string, string> = {}): Promise<Branches> {
    const libraries = await listLibraryNames(db);
    const ids = new Map<string, string>();
    for (const { id, name } of libraries) ids.set(foldText(name), ids.has(foldText(name)) ? AMBIGUOUS : id);
    for (const { id, name } of libraries) {
      const short = foldText(name).replace(/ library$/, '');
      if (!ids.has(short)) ids.set(short, ids.get(foldText(name)) === AMBIGUOUS ? AMBIGUOUS : id);
    }
    for (const { id, code } of libraries) if (code) ids.set(foldText(code), id);
    const mapped = Object.entries(mapping).map(([branch, library]): [string, string] => {
      const id = libraries.find((one) => `#${one.id}` === library)?.id ?? ids.get(foldText(library));
      if (!id)
        throw invalid(
          `Branch ${quoted(branch)} is mapped to ${quoted(library)}, which is not one library's code or name.`,
        );
      return [foldText(branch), id];
    });
    return new Branches(new Map([...ids, ...mapped]));
  }

  private find(branch: string): string | undefined {
    if (this.spellings.has(branch)) return this.spellings.get(branch);
    const id = this.ids.get(foldText(branch)) || undefined;
    if (this.spellings.size < MAX_REMEMBERED) this.spellings.set(branch, id);
    return id;
  }

  libraryOf({ branches }: Item, at: number): string | undefined {
    for (const branch of branches) {
      const id = this.find(branch);
      if (id) return id;
    }
    const seen = this.unknown.get(branches[0]!);
    if (seen) seen.copies++;
    else if (this.unknown.size < MAX_REMEMBERED) this.unknown.set(branches[0]!, { at, copies: 1 });
    return undefined;
  }

  /** One for each unknown branch, at the first record that names it. */
  warnings(): Remark[] {
    return [...this.unknown].map(([branch, { at, copies }]) => ({
      at,
      reason:
        `Unknown branch ${quoted(branch)}: ${copies === 1 ? '1 copy was' : `${copies} copies were`} left out. ` +
        'Give a library that code, or map it (--branch, or Branch codes in the console), and import again.',
    }));
  }
}

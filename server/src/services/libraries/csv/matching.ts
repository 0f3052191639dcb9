import { invalid } from '@library/domain/errors';
import type { LibraryRecord } from '@library/domain/schemas/libraryDraft';

export interface Identity {
  code: string | null;
  name: string;
  area: string;
  address: string;
}

const folded = (text: string | null): string => (text ?? '').toLowerCase().replace(/\s+/g, ' ').trim();
const same = (a: string | null, b: string | null): boolean => folded(a) === folded(b);
const agree = (a: string | null, b: string | null): boolean => !a || !b || same(a, b);

/** Rows with one key describe one library. */
export const identityKey = ({ code, name, area, address }: Identity): string =>
  code ? folded(code) : JSON.stringify([name, area, address].map(folded));

/** Finds the library that a row describes, among those held before the import began. Each is matched once. */
export class LibraryMatcher {
  private readonly byCode = new Map<string, LibraryRecord>();
  private readonly byName = new Map<string, LibraryRecord[]>();
  private readonly taken = new Set<LibraryRecord>();

  /** `rows` are all of the file's, so that none takes a library that another names more exactly. */
  constructor(
    libraries: LibraryRecord[],
    private readonly rows: Set<string>,
  ) {
    for (const library of libraries) {
      if (library.code) this.byCode.set(folded(library.code), library);
      this.byName.set(folded(library.name), [...(this.byName.get(folded(library.name)) ?? []), library]);
    }
  }

  /** By code; else by name, where code and area do not disagree; and among namesakes by address. */
  take(row: Identity): LibraryRecord | undefined {
    const library = this.byCode.get(folded(row.code)) ?? this.namesakeOf(row);
    if (library) this.taken.add(library);
    return library;
  }

  private namesakes(row: Identity): LibraryRecord[] {
    return (this.byName.get(folded(row.name)) ?? []).filter(
      (library) => !this.taken.has(library) && agree(library.code, row.code) && agree(library.area, row.area),
    );
  }

  private namesakeOf(row: Identity): LibraryRecord | undefined {
    const exact = this.namesakes(row).find(({ area, address }) => same(area, row.area) && same(address, row.address));
    if (exact) return exact;
    const isNamedByAnother = (library: LibraryRecord): boolean =>
      this.rows.has(identityKey(library)) || this.rows.has(identityKey({ ...library, code: null }));
    // Every authority has a Central Library, so where only one side names its area the streets must agree.
    const isSamePlace = ({ area, address }: LibraryRecord): boolean =>
      same(area, row.area) || agree(address.split(',')[0]!, row.address.split(',')[0]!);
    const candidates = this.namesakes(row).filter((library) => isSamePlace(library) && !isNamedByAnother(library));
    if (candidates.length > 1) {
      throw invalid(`${candidates.length} libraries are called "${row.name}". Give the code of the one that is meant.`);
    }
    return candidates[0];
  }
}

/** A field that someone else changed. `clashes` when this editor changed it too, in a way that cannot be joined. */
export interface Change {
  path: string;
  theirs: unknown;
  mine: unknown;
  clashes: boolean;
  /** The field's value with both editors' work; where they clash, this editor's. */
  joined: unknown;
}

const isGroup = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const fingerprint = (value: unknown): string =>
  JSON.stringify(value, (_key, part: unknown) => (isGroup(part) ? Object.entries(part).sort() : part));
const same = (a: unknown, b: unknown): boolean => fingerprint(a) === fingerprint(b);

const isList = (value: unknown): value is unknown[] => Array.isArray(value) && value.every(isGroup);

/** What `list` has after all of `base`, or undefined if it changed more than that. */
const addedTo = (base: unknown[], list: unknown[]): unknown[] | undefined =>
  same(list.slice(0, base.length), base) ? list.slice(base.length) : undefined;

function including(list: unknown[], added: unknown[]): unknown[] {
  const present = new Set(list.map(fingerprint));
  return [...list, ...added.filter((item) => !present.has(fingerprint(item)))];
}

function join(base: unknown, mine: unknown, theirs: unknown): unknown {
  if (same(base, mine)) return theirs;
  if (!isList(base) || !isList(mine) || !isList(theirs)) return undefined;
  const [byThem, byMe] = [addedTo(base, theirs), addedTo(base, mine)];
  return byThem ? including(mine, byThem) : byMe && including(theirs, byMe);
}

/** Compares two editors' versions with the one they both started from, field by field. */
export function changesBetween(base: unknown, mine: unknown, theirs: unknown, path = ''): Change[] {
  if (same(base, theirs) || same(mine, theirs)) return [];
  if (isGroup(base) && isGroup(mine) && isGroup(theirs)) {
    return Object.keys(theirs).flatMap((key) =>
      changesBetween(base[key], mine[key], theirs[key], path ? `${path}.${key}` : key),
    );
  }
  const joined = join(base, mine, theirs);
  return [{ path, mine, theirs, clashes: joined === undefined, joined: joined ?? mine }];
}

import { BLOCKS } from './allowed';
import { isHeading, nameSet, tag, type Content, type Tag } from './tree';

/** Sizes are in characters of markup, roughly. A body up to `whole` is left whole; so is a table or paragraph. */
export interface SplitSizes {
  whole: number;
  part: number;
}
const SIZES: SplitSizes = { whole: 64 * 1024, part: 32 * 1024 };

/** Elements that only group others, and can be cut between them unseen. */
const GROUPS = nameSet('article blockquote dl div main ol section tbody ul');
const NEVER_CUT = nameSet('math ruby svg thead');

/** How good a place is for a cut. */
const NEVER = 0;
const IN_TEXT = 1;
const BETWEEN_BLOCKS = 2;
const AT_HEADING = 3;

/** Something that goes whole into one part. */
interface Piece {
  content: Content;
  ancestors: Tag[];
  size: number;
  /** Of a cut just before it. */
  merit: number;
}

function measure(content: Content, sizes: Map<Tag, number>): number {
  if (typeof content === 'string') return content.length;
  let size = 2 * content.name.length + 5;
  for (const name in content.attributes) size += name.length + content.attributes[name]!.length + 4;
  for (const child of content.children) size += measure(child, sizes);
  sizes.set(content, size);
  return size;
}

/** Cuts a long text after line breaks or spaces where it has them, and never within a character. */
function* slices(text: string, length: number): Generator<string> {
  let from = 0;
  while (text.length - from > length) {
    const reach = text.slice(from, from + length);
    const gap = reach.lastIndexOf('\n') + 1 || reach.lastIndexOf(' ') + 1 || reach.lastIndexOf('。') + 1;
    const taken = gap || (/[\ud800-\udbff]$/.test(reach) ? length + 1 : length);
    yield text.slice(from, (from += taken));
  }
  if (from < text.length) yield text.slice(from);
}

function opensWithHeading(content: Content | undefined): boolean {
  if (typeof content !== 'object') return false;
  return (
    isHeading(content) || opensWithHeading(content.children.find((child) => typeof child !== 'string' || child.trim()))
  );
}

function meritBefore(content: Content, previous: Content | undefined, parent: Tag): number {
  // A heading stays with what follows it, a term with its definition and a table's head with its rows.
  if (
    typeof previous === 'object' &&
    (isHeading(previous) || /^(header|hgroup|dt|caption|thead|col(group)?)$/.test(previous.name))
  ) {
    return NEVER;
  }
  if (previous === undefined || parent.name === 'tr') return NEVER;
  if (opensWithHeading(content)) return AT_HEADING;
  const afterBreak = typeof previous === 'object' && previous.name === 'br';
  return afterBreak || (typeof content === 'object' && BLOCKS.has(content.name)) ? BETWEEN_BLOCKS : IN_TEXT;
}

function cutIntoPieces(body: Tag, sizes: Map<Tag, number>, { whole, part }: SplitSizes): Piece[] {
  const pieces: Piece[] = [];
  const opens = (element: Tag): boolean =>
    element.children.length > 0 &&
    !NEVER_CUT.has(element.name) &&
    sizes.get(element)! > (GROUPS.has(element.name) ? part / 8 : whole);

  const visit = (ancestors: Tag[], meritOfFirst: number): void => {
    const parent = ancestors.at(-1)!;
    const start = pieces.length;
    let previous: Content | undefined;
    let spannedRows = 0;
    for (const child of parent.children) {
      const blank = typeof child === 'string' && !child.trim();
      let merit = blank || spannedRows > 0 ? NEVER : meritBefore(child, previous, parent);
      if (pieces.length === start) merit = meritOfFirst;
      if (typeof child === 'string') {
        for (const content of child ? slices(child, part / 8) : ['']) {
          pieces.push({ content, ancestors, size: content.length, merit });
          merit = blank ? NEVER : IN_TEXT;
        }
      } else if (opens(child)) visit([...ancestors, child], merit);
      else pieces.push({ content: child, ancestors, size: sizes.get(child)!, merit });

      if (typeof child === 'object' && child.name === 'tr') {
        const spans = child.children.map((cell) => (typeof cell === 'object' && Number(cell.attributes.rowspan)) || 1);
        spannedRows = spans.reduce((most, span) => Math.max(most, span), spannedRows) - 1;
      }
      if (!blank) previous = child;
    }
  };
  visit([body], NEVER);
  return pieces;
}

/** Where the part that starts at `from` ends: the best place near its due size, or else the first one after. */
function chooseCut(pieces: Piece[], from: number, part: number): number {
  let best = { at: pieces.length, score: 0 };
  let size = 0;
  for (let at = from; at < pieces.length && !(best.score && size > part * 1.5); size += pieces[at++]!.size) {
    const { merit } = pieces[at]!;
    const score = merit + 1 / (2 + Math.abs(size - part));
    if (merit !== NEVER && size >= part / 2 && score > best.score) best = { at, score };
  }
  return best.at;
}

/** Gives every item of an ordered list its number, so that the list can resume anywhere. */
function numberItems(list: Tag, numbers: Map<Tag, number>): void {
  const items = list.children.filter((child): child is Tag => typeof child === 'object' && child.name === 'li');
  const step = 'reversed' in list.attributes ? -1 : 1;
  const stated = (value: string | undefined, otherwise: number): number =>
    /^\s*-?\d+/.test(value ?? '') ? parseInt(value!) : otherwise;
  let next = stated(list.attributes.start, step < 0 ? items.length : 1);
  for (const item of items) {
    numbers.set(item, stated(item.attributes.value, next));
    next = numbers.get(item)! + step;
  }
}

function continuation(element: Tag): Tag {
  const copy: Tag = { ...element, attributes: { ...element.attributes, 'data-continued': '' }, children: [] };
  const restyle = (css: string): string => (copy.attributes.style = (copy.attributes.style ?? '') + css);
  if (element.name === 'li') restyle('list-style-type:none;');
  if (element.name === 'p') restyle('text-indent:0;');
  if (element.name === 'pre') copy.children.push(tag('span'));
  if (element.name === 'table') {
    copy.children = element.children
      .filter((child) => typeof child === 'object' && /^col(group)?$/.test(child.name))
      .map(columnsOnly);
  }
  return copy;
}

function columnsOnly(content: Content): Tag {
  const { name, attributes, children } = content as Tag;
  return tag(
    name,
    attributes,
    children.filter((child) => typeof child === 'object' && child.name === 'col'),
  );
}

/** Rebuilds a run of pieces within copies of their ancestors. `begun` holds the elements that earlier parts opened. */
function assemble(pieces: Piece[], begun: Set<Tag>, numbers: Map<Tag, number>): Tag {
  const copies = new Map<Tag, Tag>();
  const lists = new Set<Tag>();
  const put = (content: Content, original: Content, parent: Tag | undefined): void => {
    if (!parent) return;
    copies.get(parent)!.children.push(content);
    if (parent.name !== 'ol' || typeof original === 'string' || original.name !== 'li' || lists.has(parent)) return;
    if (!numbers.has(original)) numberItems(parent, numbers);
    lists.add(parent);
    copies.get(parent)!.attributes.start = String(numbers.get(original));
  };
  for (const { content, ancestors } of pieces) {
    ancestors.forEach((element, depth) => {
      if (copies.has(element)) return;
      const copy = begun.has(element)
        ? continuation(element)
        : { ...element, attributes: { ...element.attributes }, children: [] };
      begun.add(element);
      copies.set(element, copy);
      put(copy, element, ancestors[depth - 1]);
    });
    put(content, content, ancestors.at(-1));
  }
  return copies.get(pieces[0]!.ancestors[0]!)!;
}

/** The bodies of a document's parts. Their texts, joined, are exactly the text of `body`. */
export function splitBody(body: Tag, limits: SplitSizes = SIZES): Tag[] {
  const sizes = new Map<Tag, number>();
  if (measure(body, sizes) <= limits.whole || !body.children.length) return [body];
  const pieces = cutIntoPieces(body, sizes, limits);
  const [begun, numbers, parts] = [new Set<Tag>(), new Map<Tag, number>(), [] as Tag[]];
  let left = pieces.reduce((sum, { size }) => sum + size, 0);
  for (let from = 0; from < pieces.length;) {
    const to = left > limits.part * 1.5 ? chooseCut(pieces, from, limits.part) : pieces.length;
    const run = pieces.slice(from, to);
    parts.push(assemble(run, begun, numbers));
    left -= run.reduce((sum, { size }) => sum + size, 0);
    from = to;
  }
  return parts;
}

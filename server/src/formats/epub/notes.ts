import { BLOCKS } from './allowed';
import type { BookDocument } from './documents';
import { words, type Reference } from './source';
import { nameSet, tag, textOf, walk, type Content, type Tag } from './tree';

export interface Note {
  file: string;
  document: BookDocument;
  body: Tag;
  /** Where it still stands in the text. */
  standsAt?: Reference;
}

interface Found {
  element: Tag;
  ancestors: Tag[];
  document: BookDocument;
  /** Its turn among the book's elements. */
  order: number;
}

const NOTE_TYPES = nameSet('footnote endnote rearnote note doc-footnote doc-endnote');
const REFERENCE_TYPES = nameSet('noteref doc-noteref');
const BACKLINK_TYPES = nameSet('backlink referrer doc-backlink');
const NOTE_MARK = /^[[({]?(\d{1,4}|[a-z]|[*†‡§¶]{1,3})[\])}]?$/i;
/** A link to anything longer is a link to a section. */
const MAX_NOTE_CHARS = 20_000;

const isOf = (types: Set<string>, { attributes }: Tag): boolean =>
  words(`${attributes['data-epub-type'] ?? ''} ${attributes.role ?? ''}`).some((type) => types.has(type));

/** EPUB 2 has no way to say so, but sets a note's number raised or in brackets. */
function looksLikeNoteMark({ element, ancestors }: Found): boolean {
  const mark = textOf(element).trim();
  const raised = [ancestors.at(-1), ...element.children].some(
    (near) => typeof near === 'object' && near.name === 'sup',
  );
  return NOTE_MARK.test(mark) && (raised || /^\W/.test(mark) || /note|fnanchor/i.test(element.attributes.class ?? ''));
}

/** The note that `link` leads to, if its target is or opens one. */
function noteAt(link: Found, target: Found): Tag | undefined {
  if (isOf(BACKLINK_TYPES, link.element)) return undefined;
  const outward = [target.element, ...target.ancestors.toReversed()];
  const marked = isOf(REFERENCE_TYPES, link.element);
  if (isOf(NOTE_TYPES, target.element) && (marked || target.element.attributes['data-epub-type'] !== 'note')) {
    return target.element;
  }
  if (!marked && !(target.order > link.order && looksLikeNoteMark(link))) return undefined;
  const note = outward.find((element) => isOf(NOTE_TYPES, element)) ?? outward.find(({ name }) => BLOCKS.has(name));
  return note && !/^h\d$/.test(note.name) && !link.ancestors.includes(note) ? note : undefined;
}

function withoutBacklinks(contents: Content[]): Content[] {
  return contents.flatMap((content): Content[] => {
    if (typeof content === 'string') return [content];
    return isOf(BACKLINK_TYPES, content) ? [] : [{ ...content, children: withoutBacklinks(content.children) }];
  });
}

/** Leaves only the aside's ids where it stood, so that whatever else leads there still lands. */
function vacate(aside: Tag): void {
  const marks: Tag[] = [];
  walk(aside, ({ attributes: { id } }) => id && marks.push(tag('span', { id })));
  Object.assign(aside, tag('span', {}, marks));
}

/**
 * Finds the notes that the text refers to, and points those links at them. A footnote set as an aside beside its
 * reference leaves the text, as its publisher meant. Any other note is copied, and stays where readers expect it too.
 */
export function extractNotes(documents: BookDocument[]): Note[] {
  const targets = new Map<string, Found>();
  const links: Found[] = [];
  let order = 0;
  for (const document of documents) {
    walk(document.body, (element, ancestors) => {
      const { id } = element.attributes;
      if (!id && !element.link) return;
      const found = { element, ancestors: [...ancestors], document, order: order++ };
      if (element.link) links.push(found);
      if (id && !targets.has(`${document.path}#${id}`)) targets.set(`${document.path}#${id}`, found);
    });
  }

  const notes = new Map<Tag, Note>();
  for (const link of links) {
    const reference = link.element.link!;
    const target = targets.get(`${reference.path}#${reference.fragment}`);
    const element = target && noteAt(link, target);
    if (!element) continue;
    if (!notes.has(element)) {
      const text = textOf(element);
      if (text.length > MAX_NOTE_CHARS || !text.trim()) continue;
      const isAside = element.name === 'aside' && target.document === link.document;
      const file = `note-${notes.size + 1}.xhtml`;
      notes.set(element, { file, document: target.document, body: element, standsAt: isAside ? undefined : reference });
    }
    link.element.attributes.href = notes.get(element)!.file;
    delete link.element.link;
  }

  const asides = [...notes].filter(([, { standsAt }]) => !standsAt).map(([element]) => element);
  for (const [element, note] of notes) note.body = tag('body', {}, withoutBacklinks(element.children));
  asides.forEach(vacate);
  return [...notes.values()];
}

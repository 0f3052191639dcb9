import type { BookTarget, ContentsEntry, PrintPage } from '@library/domain/book';
import { oneLine } from '../prepared';
import type { BookDocument } from './documents';
import { flatten, type NavEntry } from './navigation';
import type { Reference } from './source';
import { isHeading, textOf, type Content, type Tag } from './tree';

interface Heading extends BookTarget {
  label: string;
  level: number;
}

const MAX_LABEL = 200;
const MADE_CONTENTS_DEPTH = 3;

const inOrder = (one: BookTarget, other: BookTarget): number => one.part - other.part || one.offset - other.offset;
const targetOf = ({ part, offset, anchor }: BookTarget): BookTarget => ({ part, offset, anchor });
const shortened = (label: string): string => [...label].slice(0, MAX_LABEL).join('');

/** Where each id, heading and page break ended up, once the documents are split. */
export class Places {
  private readonly starts = new Map<string, BookTarget & { title: string }>();
  private readonly ids = new Map<string, BookTarget>();
  private readonly headings: Heading[] = [];
  private readonly pageBreaks: PrintPage[] = [];

  /** Takes note of a part, and returns its count of characters. Parts are added in order. */
  add(part: number, { path, title, html }: BookDocument, body: Tag): number {
    if (!this.starts.has(path)) this.starts.set(path, { part, offset: 0, title });
    let offset = 0;
    const visit = (content: Content): void => {
      if (typeof content === 'string') return void (offset += content.length);
      const { id, title, role, 'aria-label': label, 'data-epub-type': type } = content.attributes;
      const here = { part, offset, anchor: (content !== body && content !== html && id) || undefined };
      if (id && !this.ids.has(`${path}#${id}`)) this.ids.set(`${path}#${id}`, here);
      if (isHeading(content)) {
        this.headings.push({ ...here, label: shortened(oneLine(textOf(content))), level: Number(content.name[1]) });
      } else if (type?.includes('pagebreak') || role === 'doc-pagebreak') {
        this.pageBreaks.push({ ...here, label: shortened(oneLine(title ?? label ?? textOf(content))) });
      }
      content.children.forEach(visit);
    };
    visit(html);
    visit(body);
    return offset;
  }

  /** An id that the document lacks leads to its start. */
  find(reference: Reference | undefined): BookTarget | undefined {
    const found =
      reference && (this.ids.get(`${reference.path}#${reference.fragment}`) ?? this.starts.get(reference.path));
    return found && targetOf(found);
  }

  /** The book's own contents where any of it leads somewhere; else its headings; else its documents. */
  contents(entries: NavEntry[]): ContentsEntry[] {
    const own = this.resolved(entries);
    if (own.length) return own;
    const made = this.fromHeadings();
    if (made.length) return made;
    return [...this.starts.values()].map(({ title, ...start }, index) => ({
      ...start,
      label: shortened(title) || `Section ${index + 1}`,
      children: [],
    }));
  }

  /** The book's own page list, or else the page breaks marked in its text. */
  pages(entries: NavEntry[]): PrintPage[] {
    const own = flatten(entries).flatMap(({ label, reference }) => {
      const target = this.find(reference);
      return target ? [{ ...target, label: shortened(label) }] : [];
    });
    return (own.length ? own : this.pageBreaks).filter(({ label }) => label).sort(inOrder);
  }

  private resolved(entries: NavEntry[]): ContentsEntry[] {
    return entries.flatMap((entry) => {
      const children = this.resolved(entry.children);
      const target = this.find(entry.reference) ?? children[0];
      return target && entry.label ? [{ ...targetOf(target), label: shortened(entry.label), children }] : children;
    });
  }

  private fromHeadings(): ContentsEntry[] {
    const headings = this.headings.filter(({ label }) => label);
    const levels = [...new Set(headings.map(({ level }) => level))].sort().slice(0, MADE_CONTENTS_DEPTH);
    const top: ContentsEntry[] = [];
    const open: { level: number; children: ContentsEntry[] }[] = [];
    for (const { level, ...heading } of headings.filter((one) => levels.includes(one.level))) {
      while (open.length && open.at(-1)!.level >= level) open.pop();
      const entry = { ...heading, children: [] };
      (open.at(-1)?.children ?? top).push(entry);
      open.push({ level, children: entry.children });
    }
    return top;
  }
}

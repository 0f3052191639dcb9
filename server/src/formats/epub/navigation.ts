import { isTag, type AnyNode, type Element } from 'domhandler';
import { findOne } from 'domutils';
import { oneLine } from '../prepared';
import { asPlainReference } from './cfi';
import type { EpubPackage } from './packageDocument';
import { childrenNamed, elementsNamed, firstNamed, lineOf, localName, words } from './source';
import type { EpubSource, Reference } from './source';

export interface NavEntry {
  label: string;
  /** Absent for a heading that links nowhere, or to something that is not in the book. */
  reference?: Reference;
  children: NavEntry[];
}

export interface Navigation {
  contents: NavEntry[];
  pages: NavEntry[];
}

type Resolve = (href: string | undefined) => Reference | undefined;

const isList = (element: Element): boolean => /^[ou]l$/.test(localName(element.name));

/** A label's words, without the readings of ruby and with a picture's description. */
function labelText(node: AnyNode): string {
  if (!isTag(node)) return node.type === 'text' ? node.data : '';
  if (isList(node) || /^r[tp]$/.test(node.name)) return '';
  return node.name === 'br' ? ' ' : (node.attribs.alt ?? node.children.map(labelText).join(''));
}

function listEntries(list: Element | null, resolve: Resolve): NavEntry[] {
  const entries: NavEntry[] = [];
  for (const item of list?.children.filter(isTag) ?? []) {
    // A sublist written beside its item belongs to it all the same.
    if (isList(item)) {
      (entries.at(-1)?.children ?? entries).push(...listEntries(item, resolve));
      continue;
    }
    const link = firstNamed(
      'a',
      item.children.filter((child) => !(isTag(child) && isList(child))),
    );
    entries.push({
      label: oneLine(labelText(link ?? item)) || oneLine(link?.attribs.title ?? ''),
      reference: resolve(link?.attribs.href),
      children: listEntries(findOne(isList, item.children), resolve),
    });
  }
  return entries;
}

function fromNavDocument(source: EpubSource, path: string, resolve: Resolve): Navigation {
  const navs = elementsNamed('nav', source.xhtml(path));
  const ofType = (type: string): Element | undefined =>
    navs.find(({ attribs }) => words(attribs['epub:type']).includes(type) || attribs.role === `doc-${type}`);
  const entriesOf = (nav: Element | undefined): NavEntry[] =>
    listEntries(findOne(isList, nav?.children ?? []), resolve);
  return {
    contents: entriesOf(ofType('toc') ?? navs.find(({ attribs }) => !attribs['epub:type'])),
    pages: entriesOf(ofType('page-list')),
  };
}

function fromNcx(source: EpubSource, path: string, resolve: Resolve): Navigation {
  const ncx = source.xml(path);
  const entriesOf = (parent: Element | null, name: string): NavEntry[] =>
    (parent ? childrenNamed(name, parent) : []).map((point) => ({
      label: lineOf(childrenNamed('navlabel', point)[0]),
      reference: resolve(childrenNamed('content', point)[0]?.attribs.src),
      children: entriesOf(point, name),
    }));
  return {
    contents: entriesOf(firstNamed('navmap', ncx), 'navpoint'),
    pages: entriesOf(firstNamed('pagelist', ncx), 'pagetarget'),
  };
}

/** The contents and page list from EPUB 3's navigation document or, for whichever that lacks, EPUB 2's NCX. */
export function readNavigation(source: EpubSource, book: EpubPackage): Navigation {
  const read = (path: string | undefined, reader: typeof fromNcx): Navigation => {
    if (!path) return { contents: [], pages: [] };
    return reader(source, path, (href) => {
      const reference = href ? (source.resolve(href, path) ?? source.resolve(href, book.path)) : undefined;
      return reference && asPlainReference(reference, book);
    });
  };
  const [nav, ncx] = [read(book.navPath, fromNavDocument), read(book.ncxPath, fromNcx)];
  return {
    contents: nav.contents.length ? nav.contents : ncx.contents,
    pages: nav.pages.length ? nav.pages : ncx.pages,
  };
}

export const flatten = (entries: NavEntry[]): NavEntry[] =>
  entries.flatMap((entry) => [entry, ...flatten(entry.children)]);

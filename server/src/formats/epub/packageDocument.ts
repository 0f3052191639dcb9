import type { Direction, FixedLayout } from '@library/domain/book';
import type { Element } from 'domhandler';
import type { MediaDetails } from '../prepared';
import { badFile } from '../zip/refusals';
import { readDetails } from './details';
import { elementsNamed, firstNamed, lineOf, words, type EpubSource } from './source';

export interface SpineItem {
  path: string;
  linear: boolean;
  fixed: boolean;
  spread?: FixedLayout['spread'];
}

export interface EpubPackage {
  path: string;
  /** The folder that holds `META-INF`, with its slash. It is empty unless the book was zipped from outside. */
  root: string;
  details: MediaDetails;
  /** The unique identifier comes first. */
  identifiers: string[];
  mediaTypes: Map<string, string>;
  spine: SpineItem[];
  /** The document of each `<itemref>` in turn, as a CFI counts them. */
  itemrefs: (string | undefined)[];
  direction?: Direction;
  /** The size of fixed pages that do not state their own. */
  viewport?: string;
  navPath?: string;
  ncxPath?: string;
  /** A picture, or a page that shows it. */
  coverPath?: string;
}

interface Item {
  id: string;
  href: string;
  path?: string;
  type: string;
  properties: string[];
  fallback?: string;
}

const CONTAINER = /(^|\/)META-INF\/container\.xml$/i;
const SHOWABLE = /html|^image\/|^(application|text)\/xml$|oeb1-document|dtbook|^$/;

function locate(source: EpubSource): { path: string; root: string } {
  const container = source.zip.names.find((name) => CONTAINER.test(name));
  const root = container?.replace(CONTAINER, '$1') ?? '';
  const named = (container ? elementsNamed('rootfile', source.xml(container)) : [])
    .map(({ attribs }) => source.resolve(attribs['full-path'] || '?', `${root}.`)?.path)
    .find((path) => path && !/\.pdf$/i.test(path));
  const path = named ?? source.zip.names.find((name) => /\.opf$/i.test(name));
  if (!path) throw badFile('broken_file', 'This is not a whole EPUB: its package document (.opf) is missing.');
  return { path, root };
}

function readItems(source: EpubSource, manifest: Element, from: string): Map<string, Item> {
  const items = elementsNamed('item', manifest).map(({ attribs: { id = '', href = '', ...attribs } }) => ({
    id,
    href,
    path: href ? source.resolve(href, from)?.path : undefined,
    type: attribs['media-type']?.toLowerCase() ?? '',
    properties: words(attribs.properties),
    fallback: attribs.fallback,
  }));
  const escaping = items.find(({ href, path }) => !path && href.split('../').length > from.split('/').length);
  if (escaping) throw badFile('unsafe_path', `The book lists a path that leads outside it: "${escaping.href}".`);
  return new Map(items.map((item) => [item.id, item]));
}

/** The item itself or, where it is of a kind that cannot be shown, the first of its fallbacks that can. */
function showable(items: Map<string, Item>, id: string | undefined): Item | undefined {
  let item = items.get(id ?? '');
  for (let step = 0; item && step < 10; step++, item = items.get(item.fallback ?? '')) {
    if (item.path && SHOWABLE.test(item.type)) return item;
  }
  return undefined;
}

function findCover(items: Item[], named: string | undefined, guidePath: string | undefined): string | undefined {
  const pictures = items.filter(({ path, type }) => path && type.startsWith('image/'));
  const declared =
    pictures.find(({ properties }) => properties.includes('cover-image')) ??
    pictures.find(({ id, href }) => id === named || href === named);
  return declared?.path ?? guidePath ?? pictures.find(({ id, href }) => /cover/i.test(id + href))?.path;
}

export function readPackage(source: EpubSource): EpubPackage {
  const { path, root } = locate(source);
  const document = source.xml(path);
  const [top, manifest, spine] = ['package', 'manifest', 'spine'].map((name) => firstNamed(name, document));
  if (!top || !manifest || !spine) throw badFile('broken_file', `The EPUB is damaged: "${path}" has no reading order.`);

  const metadata = firstNamed('metadata', top) ?? manifest;
  const metas = elementsNamed('meta', metadata).filter(({ attribs }) => !attribs.refines);
  const meta = (name: string): string | undefined => {
    const found = metas.find(({ attribs }) => attribs.property === name || attribs.name === name);
    return found && (found.attribs.content ?? lineOf(found));
  };
  const items = readItems(source, manifest, path);
  const listed = [...items.values()];
  const fixedBook = meta('rendition:layout') === 'pre-paginated' || meta('fixed-layout') === 'true';

  const order = new Map<string, SpineItem>();
  const itemrefs = elementsNamed('itemref', spine).map(({ attribs: { idref = '', linear, properties = '' } }) => {
    const item = showable(items, idref);
    if (!item?.path) source.warnings.add(`"${items.get(idref)?.href ?? idref}" is missing or cannot be shown.`);
    else if (!order.has(item.path)) {
      order.set(item.path, {
        path: item.path,
        linear: linear !== 'no',
        fixed: fixedBook ? !properties.includes('layout-reflowable') : properties.includes('layout-pre-paginated'),
        spread: /page-spread-(left|right|center)/.exec(properties)?.[1] as SpineItem['spread'],
      });
    }
    return item?.path;
  });
  if (!order.size) throw badFile('broken_file', 'The EPUB is damaged: none of its chapters is in the file.');

  const isUnique = ({ attribs }: Element): number => Number(attribs.id === top.attribs['unique-identifier']);
  const coverPage = elementsNamed('reference', top).find(({ attribs }) => attribs.type === 'cover')?.attribs.href;
  const progression = spine.attribs['page-progression-direction'];
  return {
    path,
    root,
    details: readDetails(metadata),
    identifiers: elementsNamed('identifier', metadata)
      .sort((one, other) => isUnique(other) - isUnique(one))
      .map(lineOf),
    mediaTypes: new Map(listed.flatMap((item) => (item.path ? [[item.path, item.type]] : []))),
    spine: [...order.values()],
    itemrefs,
    direction: progression === 'rtl' || progression === 'ltr' ? progression : undefined,
    viewport: meta('rendition:viewport') ?? meta('original-resolution')?.replace(/(\d+)x(\d+)/, 'width=$1,height=$2'),
    navPath: listed.find(({ properties }) => properties.includes('nav'))?.path,
    ncxPath: (items.get(spine.attribs.toc ?? '') ?? listed.find(({ type }) => type.includes('dtbncx')))?.path,
    coverPath: findCover(listed, meta('cover'), coverPage ? source.resolve(coverPage, path)?.path : undefined),
  };
}

import { toIsbn13 } from '@library/domain/isbn';
import type { Element } from 'domhandler';
import { textContent } from 'domutils';
import { oneLine, type MediaDetails } from '../prepared';
import { elementsNamed, lineOf, localName, parseMarkup } from './source';

/** Roles that say who made the file, not the book. */
const PRODUCTION_ROLES = ['bkp', 'mrk', 'pfr', 'trc', 'tyg', 'pbl', 'art', 'cov'];

/** Descriptions are often HTML, escaped or not. */
function plainParagraphs(description: string): string {
  const broken = description.replace(/\s*(<\/(p|div|li|h\d)>|<br[^>]{0,20}>|\n[ \t]*\n)/gi, '\u2029');
  return textContent(parseMarkup(broken, 'the description')).split('\u2029').map(oneLine).filter(Boolean).join('\n\n');
}

/** Reads a package's `<metadata>`, in the ways of both EPUB 2 (attributes) and EPUB 3 (refinements). */
export function readDetails(metadata: Element): MediaDetails {
  const metas = elementsNamed('meta', metadata);
  const all = (name: string): Element[] => elementsNamed(name, metadata).filter((element) => lineOf(element));
  const first = (name: string): string => lineOf(all(name)[0]);
  const said = (element: Element, property: string): string[] => [
    ...Object.entries(element.attribs).flatMap(([name, value]) => (localName(name) === property ? [value] : [])),
    ...metas
      .filter(({ attribs }) => attribs.refines === `#${element.attribs.id}` && attribs.property === property)
      .map(lineOf),
  ];
  const titleOfType = (type: string): Element | undefined =>
    all('title').find((title) => said(title, 'title-type').includes(type));

  const title = titleOfType('main') ?? all('title')[0];
  const subtitle = titleOfType('subtitle');
  const creators = all('creator');
  const author = creators.find((creator) => said(creator, 'role').includes('aut')) ?? creators[0];
  const helpers = all('contributor').filter((contributor) =>
    said(contributor, 'role').some((role) => !PRODUCTION_ROLES.includes(role)),
  );
  const date = all('date').find((element) => !said(element, 'event').includes('modification'));
  const year = Number(/\b\d{4}\b/.exec(lineOf(date))?.[0]);
  const series = metas.find(
    (meta) => meta.attribs.property === 'belongs-to-collection' && said(meta, 'collection-type').includes('series'),
  );
  const description = all('description')[0];

  return {
    title: lineOf(title),
    subtitle: subtitle === title ? '' : lineOf(subtitle),
    author: lineOf(author),
    contributors: [...creators, ...helpers].filter((person) => person !== author).map(lineOf),
    publisher: first('publisher'),
    // Calibre writes the year 101 for an unknown date.
    year: year >= 1000 ? year : null,
    isbn:
      all('identifier')
        .map((identifier) => toIsbn13(lineOf(identifier).replace(/^urn:/i, '')))
        .find(Boolean) ?? null,
    language: first('language').replace('_', '-'),
    series:
      lineOf(series) || oneLine(metas.find(({ attribs }) => attribs.name === 'calibre:series')?.attribs.content ?? ''),
    subjects: all('subject').map(lineOf),
    description: description ? plainParagraphs(textContent(description)) : '',
  };
}

import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { textContent } from 'domutils';
import { decodeXML } from 'entities';
import { ATTRIBUTES, BLOCK_STAND_INS, DISCARDED, ELEMENTS, NAMESPACES, type Vocabulary } from './allowed';
import { cleanStyle, type CssContext } from './css';
import { childrenNamed, localName, type EpubSource } from './source';
import { tag, type Content, type Tag } from './tree';

export interface MarkupContext extends CssContext {
  source: EpubSource;
}

/** Characters that XML cannot hold. */
// eslint-disable-next-line no-control-regex
const FORBIDDEN = /[\0-\x08\x0b-\x1f\ufffe\uffff]/g;
const INDENTATION = /^[ \t\n]+$/;
const OUTSIDE_LINK = /^(https?:\/\/|mailto:)/i;
/** An SVG attribute may call no function but these, and name nothing but an element of its own drawing. */
const SAFE_CALLS = /url\(\s*["']?#[\w.:-]+["']?\s*\)|\b(matrix|translate|scale|rotate|skew[XY]|rgba?|hsla?)\s*\(/g;
const SVG_REUSERS = ['use', 'textPath', 'pattern', 'linearGradient', 'radialGradient', 'filter'];
const PLAYERS = ['audio', 'video'];

const cleanText = (text: string): string => text.replace(FORBIDDEN, '');

/** A `<style>` is read as raw text, so what XML would have decoded in it is decoded here. */
export const cssOf = (style: Element): string => decodeXML(textContent(style)).replace(/<!\[CDATA\[|\]\]>/g, '');

function attributeEndingIn({ attribs }: Element, name: string): string | undefined {
  for (const written in attribs) if (localName(written) === name) return attribs[written];
  return undefined;
}

export function cleanAttributes(element: Element, vocabulary: Vocabulary, context: CssContext): Tag['attributes'] {
  const attributes: Tag['attributes'] = {};
  for (const written in element.attribs) {
    const value = cleanText(element.attribs[written]!);
    const name = ATTRIBUTES[vocabulary].get(written);
    if (name) {
      const mayLoad = vocabulary === 'svg' && name !== 'aria-label' && /[(\\]/.test(value.replace(SAFE_CALLS, ''));
      if (!mayLoad) attributes[name] = value;
    } else if (written === 'style') {
      const style = cleanStyle(value, { ...context, reflows: context.reflows && vocabulary !== 'svg' });
      if (style) attributes.style = cleanText(style);
    } else if (written === 'xml:lang') attributes.lang = value;
    else if (written === 'xml:id') attributes.id ??= value;
    else if (written.endsWith(':type')) attributes['data-epub-type'] = value;
  }
  return attributes;
}

function addLink(anchor: Tag, element: Element, { source, path }: MarkupContext): void {
  const { name } = element.attribs;
  if (name && !anchor.attributes.id) anchor.attributes.id = cleanText(name);
  else if (name && name !== anchor.attributes.id) anchor.children.unshift(tag('span', { id: cleanText(name) }));
  const href = attributeEndingIn(element, 'href')?.trim();
  if (!href) return;
  if (!OUTSIDE_LINK.test(href)) anchor.link = source.resolve(href, path);
  else if (URL.canParse(href)) anchor.attributes.href = new URL(href).href;
}

/** Browsers have dropped `mfenced`, and would draw a matrix without its brackets. */
function spellOutFences({ attribs: { open = '(', close = ')', separators = ',' } }: Element, row: Tag): void {
  const operator = (sign: string | undefined): Tag[] => (sign ? [tag('mo', {}, [cleanText(sign)])] : []);
  const marks = [...separators.replace(/\s/g, '')];
  let seen = 0;
  const terms = row.children.flatMap((child) =>
    typeof child === 'string' || !seen++ ? [child] : [...operator(marks[seen - 2] ?? marks.at(-1)), child],
  );
  row.children = [...operator(open), ...terms, ...operator(close)];
}

/** The branch of an `epub:switch` that a browser can draw. */
function chosenBranch(choice: Element): Element | undefined {
  const drawable = ({ attribs }: Element): boolean =>
    Object.values(NAMESPACES).includes(attribs['required-namespace'] ?? '');
  return childrenNamed('case', choice).find(drawable) ?? childrenNamed('default', choice)[0];
}

function standIn(name: string, vocabulary: Vocabulary): string | undefined {
  if (vocabulary === 'html') return BLOCK_STAND_INS.has(name) ? 'div' : 'span';
  return vocabulary === 'math' ? 'mrow' : undefined;
}

/** An `<img>`; or, for a picture that is not in the book, its description. */
function picture(attributes: Tag['attributes'], src: string | undefined): Tag {
  if (src) return tag('img', { ...attributes, src });
  return tag('span', { ...(attributes.id && { id: attributes.id }), ...(attributes.alt && { title: attributes.alt }) });
}

function cleanElement(element: Element, outer: Vocabulary, context: MarkupContext): Tag | undefined {
  const written = localName(element.name);
  // Style sheets are gathered apart.
  if (DISCARDED.has(written) || written === 'style' || (written === 'title' && outer !== 'svg')) return undefined;
  if (written === 'switch' && outer === 'html') {
    return tag('span', {}, sanitise(chosenBranch(element)?.children ?? [], outer, context));
  }
  const vocabulary = written === 'svg' || written === 'math' ? written : outer;
  const name = ELEMENTS[vocabulary].get(written) ?? standIn(written, vocabulary);
  if (!name) return undefined;

  const attributes = cleanAttributes(element, vocabulary, context);
  const load = (url: string | undefined): string | undefined => (url ? context.url(url, context.path) : undefined);
  if (name === 'img') return picture(attributes, load(element.attribs.src));
  if ((written === 'object' || written === 'embed') && element.attribs.type?.startsWith('image/')) {
    const src = load(element.attribs.data ?? element.attribs.src);
    if (src) return picture({ ...attributes, alt: cleanText(textContent(element)).trim() }, src);
  }
  if (PLAYERS.includes(written)) context.source.warnings.add('Sound and video inside the book were left out.');

  const inner = name === 'foreignObject' ? 'html' : vocabulary;
  const clean = tag(name, attributes, sanitise(element.children, inner, context));
  if (vocabulary !== outer) attributes.xmlns = NAMESPACES[vocabulary];
  if (name === 'foreignObject') clean.children = [tag('div', { xmlns: NAMESPACES.html }, clean.children)];
  else if (name === 'a') addLink(clean, element, context);
  else if (name === 'details') attributes.open = 'open';
  else if (written === 'mfenced' && vocabulary === 'math') spellOutFences(element, clean);
  // An HTML parser drops a line break that opens a `<pre>`, and an XML parser does not.
  else if (name === 'pre' && typeof clean.children[0] === 'string') clean.children.unshift(tag('span'));
  else if (vocabulary === 'svg') {
    const href = attributeEndingIn(element, 'href');
    const kept = name === 'image' ? load(href) : SVG_REUSERS.includes(name) && href?.startsWith('#') && href;
    if (kept) attributes.href = cleanText(kept);
  }
  return clean;
}

/** Builds a new tree from what is allowed in `nodes`. Nothing else of the source reaches the prepared book. */
export function sanitise(nodes: AnyNode[], vocabulary: Vocabulary, context: MarkupContext): Content[] {
  const contents: Content[] = [];
  for (const node of nodes) {
    // The indentation of formulas can be most of a book's characters, and would skew its progress.
    if (isText(node)) contents.push(vocabulary === 'math' && INDENTATION.test(node.data) ? ' ' : cleanText(node.data));
    else if (!isTag(node)) contents.push(...('children' in node ? [cleanText(textContent(node))] : []));
    else {
      const clean = cleanElement(node, vocabulary, context);
      if (clean) contents.push(clean);
    }
  }
  return contents;
}

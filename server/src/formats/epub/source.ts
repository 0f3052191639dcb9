import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { DomHandler, isTag, type AnyNode, type Document, type Element } from 'domhandler';
import { findAll, findOne, textContent } from 'domutils';
import { decodeBuffer } from 'encoding-sniffer';
import { Parser, type ParserOptions } from 'htmlparser2';
import { oneLine } from '../prepared';
import type { ZipReader } from '../zip/readZip';
import { badFile, MB, sizeInWords, tooLarge } from '../zip/refusals';
import { MAX_DEPTH, MAX_MARKUP_BYTES } from './limits';

/** A file in the EPUB, and perhaps a place in it. */
export interface Reference {
  path: string;
  fragment: string;
}

/** As far as an XML declaration's encoding reaches. A `<meta charset>` further on has no say in XML, and is often wrong. */
const DECLARATION_BYTES = 60;
const DOCTYPE_WITH_SUBSET = /<!DOCTYPE[^>[]{0,500}\[([^\]]*)\]\s*>/;
const MAX_ENTITY_GROWTH = 4 * MB;
/** Reads XHTML as XML would, but also with HTML's entities and unclosed tags, which real books have. */
const LENIENT_XHTML: ParserOptions = { recognizeSelfClosing: true, recognizeCDATA: true };

export const localName = (name: string): string => name.slice(name.indexOf(':') + 1).toLowerCase();

export const elementsNamed = (name: string, within: AnyNode | AnyNode[]): Element[] =>
  findAll((element) => localName(element.name) === name, [within].flat());

export const firstNamed = (name: string, within: AnyNode | AnyNode[]): Element | null =>
  findOne((element) => localName(element.name) === name, [within].flat());

export const childrenNamed = (name: string, parent: Element): Element[] =>
  parent.children.filter(isTag).filter((child) => localName(child.name) === name);

export const words = (list: string | undefined): string[] => list?.split(/\s+/).filter(Boolean) ?? [];

export const lineOf = (node: AnyNode | null | undefined): string => (node ? oneLine(textContent(node)) : '');

/** Fills in the entities that a document declares, as drawing programs' SVG does. They never nest or name a file. */
function withoutDoctype(markup: string, path: string): string {
  const subset = DOCTYPE_WITH_SUBSET.exec(markup.slice(0, 65_536));
  if (!subset) return markup;
  const declared = [...subset[1]!.matchAll(/<!ENTITY\s+([\w.-]+)\s+(?:"([^"]*)"|'([^']*)')/g)];
  const entities = new Map(declared.map(([, name, double, single]) => [name!, double ?? single!]));
  let growth = 0;
  return markup.replace(subset[0], '').replace(/&([\w.-]+);/g, (reference, name: string) => {
    growth += entities.get(name)?.length ?? 0;
    if (growth > MAX_ENTITY_GROWTH) throw tooLarge(`The entities in "${path}" expand to too much text.`);
    return entities.get(name) ?? reference;
  });
}

class DepthGuard extends DomHandler {
  constructor(private readonly path: string) {
    super();
  }

  override onopentag(name: string, attributes: Record<string, string>): void {
    if (this.tagStack.length > MAX_DEPTH) {
      throw badFile('too_deep', `"${this.path}" is nested too deeply: the limit is ${MAX_DEPTH} levels.`);
    }
    super.onopentag(name, attributes);
  }
}

export function parseMarkup(markup: string, path: string, options: ParserOptions = LENIENT_XHTML): Document {
  const handler = new DepthGuard(path);
  new Parser(handler, options).end(withoutDoctype(markup.replace(/\r\n?/g, '\n'), path));
  return handler.root;
}

/** The EPUB's files as text and trees, within one allowance of markup for the whole book. */
export class EpubSource {
  readonly warnings = new Set<string>();
  private markupBytes = 0;

  constructor(readonly zip: ZipReader) {}

  spend(bytes: number): void {
    this.markupBytes += bytes;
    if (this.markupBytes > MAX_MARKUP_BYTES) {
      throw tooLarge(`The book is too large: its text unpacks to more than ${sizeInWords(MAX_MARKUP_BYTES)}.`);
    }
  }

  text(path: string): string {
    this.spend(this.zip.sizeOf(path));
    return decodeBuffer(this.zip.read(path), { defaultEncoding: 'utf-8', maxBytes: DECLARATION_BYTES });
  }

  xml(path: string): Document {
    return parseMarkup(this.text(path), path, { xmlMode: true });
  }

  xhtml(path: string): Document {
    return parseMarkup(this.text(path), path);
  }

  /** Where a URL written in the file `from` leads. Undefined unless that is a file of this book. */
  resolve(url: string, from: string): Reference | undefined {
    const [, address = '', fragment = ''] = /^([^?#]*)[^#]*#?(.*)$/s.exec(url.trim().replaceAll('\\', '/'))!;
    if (/^([a-z][\w+.-]*:|\/\/)/i.test(address)) return undefined;
    const inZip = (name: string): string | undefined =>
      this.zip.find(name.startsWith('/') ? name.slice(1) : posix.join(posix.dirname(from), name));
    const path = address ? (inZip(unescape(address)) ?? inZip(address)) : from;
    return path === undefined ? undefined : { path, fragment: unescape(fragment) };
  }
}

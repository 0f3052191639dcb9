import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { withResourceUrls } from '@library/domain/book';
import type { Document } from 'domhandler';
import type { ZipItem } from '../zip/writeZip';
import { cleanStyleSheet, type CssContext } from './css';
import { deobfuscate, readObfuscations, type Obfuscation } from './encryption';
import type { EpubPackage } from './packageDocument';
import { cssOf, sanitise } from './sanitise';
import { elementsNamed, firstNamed, parseMarkup, type EpubSource } from './source';
import { serialize, tag, walk } from './tree';

const TYPES = new Map(
  Object.entries({
    css: 'text/css',
    svg: 'image/svg+xml',
    jpg: 'image/jpeg',
    png: 'image/png',
    gif: 'image/gif',
    webp: 'image/webp',
    avif: 'image/avif',
    bmp: 'image/bmp',
    otf: 'font/otf',
    ttf: 'font/ttf',
    woff: 'font/woff',
    woff2: 'font/woff2',
  }),
);
const ALREADY_PACKED = /^(jpg|png|gif|webp|avif|woff2?)$/;
const KIND = /\b(svg|jpe?g|png|gif|webp|avif|bmp|otf|opentype|ttf|truetype|sfnt|woff2?)\b/;
const SAME_KIND: Record<string, string> = { jpeg: 'jpg', opentype: 'otf', truetype: 'ttf', sfnt: 'ttf' };

/** The extension for a picture or font of this media type or extension. */
function kindOf(description: string | undefined): string | undefined {
  const kind = KIND.exec(description?.toLowerCase() ?? '')?.[1];
  return kind && (SAME_KIND[kind] ?? kind);
}

interface Resource {
  kind: string;
  bytes: () => Buffer;
}

export function resourcesIn(text: string): string[] {
  const files = new Set<string>();
  withResourceUrls(text, (file) => (files.add(file), file));
  return [...files];
}

/** The prepared book's pictures, fonts and style sheets. Only what something refers to is taken from the EPUB. */
export class Resources {
  private readonly files = new Map<string, Resource>();
  private readonly byOrigin = new Map<string, string | undefined>();
  private readonly sheets = new Map<string, { css: string; needs: string[] }>();
  private readonly obfuscations: Map<string, Obfuscation>;

  constructor(
    private readonly source: EpubSource,
    private readonly book: EpubPackage,
  ) {
    this.obfuscations = readObfuscations(source, book);
  }

  /** The kind of picture or font that a file of the EPUB is, if it is one. */
  kindAt(path: string): string | undefined {
    return kindOf(this.book.mediaTypes.get(path)) ?? kindOf(posix.extname(path));
  }

  fileAt(path: string): string | undefined {
    return this.once(path, () => this.fromZip(path));
  }

  /** The prepared file for a picture's or font's URL. */
  readonly fileFor = (url: string, from: string): string | undefined => {
    if (/^\s*data:/i.test(url)) return this.once(url, () => this.fromDataUrl(url, from));
    const path = this.source.resolve(url, from)?.path;
    if (!path) this.source.warnings.add(`"${url.slice(0, 200)}" is not in the book, and was left out.`);
    return path && this.fileAt(path);
  };

  /** The prepared file for CSS written in the document `from`. Documents that link the same sheet share one file. */
  sheetFor(css: string, from: string, reflows: boolean): string | undefined {
    return this.once(`${reflows} ${posix.dirname(from)} ${css}`, () => {
      const clean = cleanStyleSheet(css, this.cssContext(from, reflows, this.fileFor));
      if (!clean) return undefined;
      return this.once(clean, () => {
        const file = this.add('css', () => Buffer.from(clean));
        this.sheets.set(file, { css: clean, needs: resourcesIn(clean) });
        return file;
      });
    });
  }

  cssIn(sheet: string): string {
    return this.sheets.get(sheet)!.css;
  }

  /** All that a part or note needs, with each sheet after its own pictures and fonts. */
  neededBy(markup: string): string[] {
    const named = resourcesIn(markup).filter((file) => this.files.has(file));
    return [...new Set(named.flatMap((file) => [...(this.sheets.get(file)?.needs ?? []), file]))];
  }

  bytesOf(file: string): Buffer {
    return this.files.get(file)!.bytes();
  }

  typeOf(file: string): string {
    return TYPES.get(this.files.get(file)!.kind)!;
  }

  zipItem(file: string): ZipItem {
    const { kind, bytes } = this.files.get(file)!;
    return { name: file, content: () => [bytes()], compress: !ALREADY_PACKED.test(kind) };
  }

  /** While `make` runs its origin has no file, which ends a picture that includes itself. */
  private once(origin: string, make: () => string | undefined): string | undefined {
    if (!this.byOrigin.has(origin)) {
      this.byOrigin.set(origin, undefined);
      this.byOrigin.set(origin, make());
    }
    return this.byOrigin.get(origin);
  }

  private add(kind: string, bytes: () => Buffer): string {
    const file = `bookres-${this.files.size + 1}.${kind}`;
    this.files.set(file, { kind, bytes });
    return file;
  }

  private fromZip(path: string): string | undefined {
    const kind = this.kindAt(path);
    if (kind === 'svg') return this.addDrawing(this.source.xhtml(path), path);
    const obfuscation = this.obfuscations.get(path);
    const read = (): Buffer => this.source.zip.read(path);
    return kind && this.add(kind, obfuscation ? () => deobfuscate(read(), obfuscation) : read);
  }

  private fromDataUrl(url: string, from: string): string | undefined {
    const comma = url.indexOf(',');
    const [header, data] = [url.slice(0, Math.max(0, comma)), unescape(url.slice(comma + 1))];
    const kind = kindOf(header);
    const bytes = Buffer.from(data, /;base64$/i.test(header) ? 'base64' : 'utf8');
    return kind === 'svg'
      ? this.addDrawing(parseMarkup(bytes.toString(), from), from)
      : kind && this.add(kind, () => bytes);
  }

  private cssContext(path: string, reflows: boolean, url: CssContext['url']): CssContext {
    const imported = new Set<string>();
    const sheet: CssContext['sheet'] = (written, from) => {
      const found = this.source.resolve(written, from)?.path;
      if (!found || imported.has(found)) return undefined;
      imported.add(found);
      return { path: found, text: this.source.text(found) };
    };
    return { path, reflows, url, sheet };
  }

  /** An SVG shown as a picture can load nothing, so its own pictures and fonts go inside it. */
  private addDrawing(document: Document, path: string): string | undefined {
    const inline: CssContext['url'] = (url, from) => {
      const file = this.fileFor(url, from);
      if (!file) return undefined;
      const bytes = this.bytesOf(file);
      this.source.spend(bytes.length);
      return `data:${this.typeOf(file)};base64,${bytes.toString('base64')}`;
    };
    const context = { ...this.cssContext(path, false, inline), source: this.source };
    const root = firstNamed('svg', document);
    const [drawing] = root ? sanitise([root], 'html', context) : [];
    if (typeof drawing !== 'object') return undefined;
    walk(drawing, (element) => element.name === 'a' && delete element.attributes.href);
    const css = elementsNamed('style', document).map((style) => cleanStyleSheet(cssOf(style), context));
    if (css.length) drawing.children.unshift(tag('style', {}, css));
    const bytes = Buffer.from(serialize(drawing));
    return this.add('svg', () => bytes);
  }
}

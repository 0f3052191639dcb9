import type { FixedLayout } from '@library/domain/book';
import { isTag, type AnyNode, type Document, type Element } from 'domhandler';
import { findAll } from 'domutils';
import { markCfis } from './cfi';
import { flowOf, flowRules, type Flow, type FlowRule } from './flow';
import type { EpubPackage, SpineItem } from './packageDocument';
import type { Resources } from './resources';
import { cleanAttributes, cssOf, sanitise, type MarkupContext } from './sanitise';
import { elementsNamed, firstNamed, lineOf, localName, words, type EpubSource } from './source';
import { tag, type Tag } from './tree';

/** One document of the book, sanitised and not yet split. */
export interface BookDocument extends Flow {
  path: string;
  linear: boolean;
  fixed?: FixedLayout;
  title: string;
  /** Without children. */
  html: Tag;
  body: Tag;
  sheets: string[];
}

type Size = Pick<FixedLayout, 'width' | 'height'>;

const FILLS_PAGE = 'display:block;width:100%;height:100%;';

function size(width: string | number | undefined, height: string | number | undefined): Size | undefined {
  const [across, down] = [width, height].map((length) => Math.round(Number(String(length).replace(/px$/, ''))));
  return across! > 0 && down! > 0 && across! + down! < 100_000 ? { width: across!, height: down! } : undefined;
}

const viewportSize = (content = ''): Size | undefined =>
  size(/\bwidth\s*=\s*([\d.]+)/.exec(content)?.[1], /\bheight\s*=\s*([\d.]+)/.exec(content)?.[1]);

function drawingSize({ attribs }: Element): Size | undefined {
  const [, , width, height] = attribs.viewbox?.trim().split(/[\s,]+/) ?? [];
  return size(width, height) ?? size(attribs.width, attribs.height);
}

/** What belongs in the body, also where a book has no `<body>`, or has text after it. */
function bodyNodes(nodes: AnyNode[]): AnyNode[] {
  return nodes.flatMap((node) => {
    const name = isTag(node) ? localName(node.name) : '';
    if (name === 'html') return bodyNodes((node as Element).children);
    if (name === 'body') return (node as Element).children;
    return name || lineOf(node) ? [node] : [];
  });
}

/** The CSS that a document links or holds, in order. A link is written as the import that it amounts to. */
function stylesOf(document: Document): string[] {
  const isStyle = ({ name, attribs }: Element): boolean =>
    localName(name) === 'style' || (name === 'link' && words(attribs.rel?.toLowerCase()).join() === 'stylesheet');
  const instructed = document.children.flatMap((node) => {
    const href =
      node.type === 'directive' || node.type === 'comment' ? /xml-stylesheet.*href=(".*?")/.exec(node.data) : null;
    return href ? [`@import ${href[1]};`] : [];
  });
  const written = findAll(isStyle, document.children).map((element) => {
    const { href = '', media = '' } = element.attribs;
    if (element.name === 'link') return `@import ${JSON.stringify(href)} ${media};`;
    return /^(|all|screen)$/i.test(media) ? cssOf(element) : `@media ${media}{${cssOf(element)}}`;
  });
  return [...instructed, ...written];
}

export class DocumentReader {
  private readonly flowRules = new Map<string, FlowRule[]>();

  constructor(
    private readonly source: EpubSource,
    private readonly book: EpubPackage,
    private readonly resources: Resources,
    /** The fragments that the contents and page list name, by document. */
    private readonly fragments: Map<string, Set<string>>,
  ) {}

  async read(item: SpineItem): Promise<BookDocument> {
    const kind = this.resources.kindAt(item.path);
    return kind && kind !== 'svg' ? this.picturePage(item) : this.markupPage(item, kind === 'svg');
  }

  private async picturePage({ path, linear, spread }: SpineItem): Promise<BookDocument> {
    const src = this.resources.fileAt(path)!;
    const { default: sharp } = await import('sharp');
    const measured = await sharp(this.resources.bytesOf(src))
      .metadata()
      .catch(() => undefined);
    const page = size(measured?.width, measured?.height);
    const picture = tag('img', { src, alt: '', ...(page && { style: FILLS_PAGE }) });
    const body = tag('body', { style: 'margin:0;' }, [picture]);
    const flow = flowOf([], [], this.book.details.language);
    return {
      path,
      linear,
      fixed: page && { ...page, spread },
      title: '',
      html: tag('html'),
      body,
      sheets: [],
      ...flow,
    };
  }

  private markupPage({ path, linear, spread, fixed }: SpineItem, isDrawing: boolean): BookDocument {
    const document = this.source.xhtml(path);
    markCfis(document, this.fragments.get(path) ?? []);
    if (firstNamed('script', document)) this.source.warnings.add("The book's scripts were left out.");

    const drawing = isDrawing || fixed ? firstNamed('svg', document) : null;
    const viewport = fixed && elementsNamed('meta', document).find(({ attribs }) => attribs.name === 'viewport');
    const stated = viewport ? viewportSize(viewport.attribs.content) : undefined;
    const drawn = drawing ? drawingSize(drawing) : undefined;
    const page = isDrawing ? drawn : fixed ? (stated ?? viewportSize(this.book.viewport) ?? drawn) : undefined;

    const context: MarkupContext = { source: this.source, path, reflows: !page, url: this.resources.fileFor };
    const [html, body] = ['html', 'body'].map((name) => {
      const element = firstNamed(name, document);
      return tag(name, element ? cleanAttributes(element, 'html', context) : {});
    }) as [Tag, Tag];
    body.children = sanitise(isDrawing && drawing ? [drawing] : bodyNodes(document.children), 'html', context);
    if (isDrawing && page) {
      const { attributes } = body.children[0] as Tag;
      attributes.viewBox ??= `0 0 ${page.width} ${page.height}`;
      Object.assign(attributes, { width: String(page.width), height: String(page.height) });
      attributes.style = `${attributes.style ?? ''}display:block;`;
      body.attributes.style = 'margin:0;';
    }

    const sheets = stylesOf(document).flatMap((css) => this.resources.sheetFor(css, path, !page) ?? []);
    const language = body.attributes.lang || html.attributes.lang || this.book.details.language;
    const flow = flowOf(
      [html, body],
      sheets.flatMap((sheet) => this.rulesOf(sheet)),
      language,
    );
    if (language) html.attributes.lang ||= language;
    if (flow.direction === 'rtl') html.attributes.dir = 'rtl';
    const title = lineOf(firstNamed('title', document));
    return { path, linear, fixed: page && { ...page, spread }, title, html, body, sheets, ...flow };
  }

  private rulesOf(sheet: string): FlowRule[] {
    if (!this.flowRules.has(sheet)) this.flowRules.set(sheet, flowRules(this.resources.cssIn(sheet)));
    return this.flowRules.get(sheet)!;
  }
}

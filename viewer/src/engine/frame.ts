import type { BookPart } from '@library/domain/book';
import { AFTER, BEFORE, UNSTYLED } from '../generated/styles';
import type { Mark, PartSource } from '../protocol';
import { TextIndex } from './textIndex';

/** No script and no network. Pictures and fonts come only from the URLs that the host made for this book. */
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src blob: file: data:; font-src blob: file: data:; " +
  "form-action 'none'; base-uri 'none'";
const FIXED = ':root{touch-action:none;overflow:hidden}body{margin:0}';

/** A sandboxed document that holds one part at a time. Frames are used again, so their styles stay parsed. */
export class Frame {
  readonly element: HTMLIFrameElement;
  readonly document: Document;
  part = -1;
  index!: TextIndex;
  /** The marks that are painted, each with its text. */
  marks: { id: string; range: Range }[] = [];
  private sheetNames = '';
  private sheets: HTMLStyleElement[] = [];
  private readonly markSheet: HTMLStyleElement;

  constructor(stage: HTMLElement) {
    this.element = stage.ownerDocument.createElement('iframe');
    // WebKit delivers no events to a frame without allow-scripts. The policy is what stops a book's scripts.
    this.element.setAttribute('sandbox', 'allow-same-origin allow-scripts');
    this.element.title = 'Book page';
    this.element.style.cssText = 'position:absolute;border:0;transform-origin:0 0';
    this.park();
    stage.append(this.element);
    this.document = this.element.contentDocument!;
    this.document.write(`<!doctype html><meta http-equiv="Content-Security-Policy" content="${POLICY}"><body>`);
    this.document.close();
    this.markSheet = this.document.head.appendChild(this.document.createElement('style'));
    // Focus and selection can scroll even a clipped document, which would leave half a page showing.
    this.document.addEventListener('scroll', () => this.document.defaultView!.scrollTo(0, 0));
  }

  get root(): HTMLElement {
    return this.document.documentElement;
  }

  /** Moves the frame out of sight. Emptying it can wait for the next part, and would slow the turn. */
  park(): void {
    this.element.style.transform = 'translateY(200vh)';
    this.expose(false);
  }

  /** Whether the keyboard and screen readers reach it. */
  expose(exposed: boolean): void {
    this.element.tabIndex = exposed ? 0 : -1;
    this.element.setAttribute('aria-hidden', String(!exposed));
  }

  fill(number: number, part: BookPart, { html, sheets }: PartSource): void {
    const parsed = new DOMParser().parseFromString(html, 'text/html');
    const names = [...parsed.querySelectorAll('link')].map((link) => link.getAttribute('href')!);
    const own = names.map((name) => sheets[name] ?? '');
    this.style(
      `${Boolean(part.fixed)} ${names}`,
      part.fixed ? [FIXED, ...own] : [BEFORE, ...(own.length ? own : [UNSTYLED]), AFTER],
    );
    for (const name of this.root.getAttributeNames()) this.root.removeAttribute(name);
    for (const attribute of parsed.documentElement.attributes)
      this.root.setAttributeNode(attribute.cloneNode() as Attr);
    this.document.body.replaceWith(parsed.body);
    this.element.style.background = part.fixed ? '#fff' : '';
    this.part = number;
    this.index = new TextIndex(this.document.body);
  }

  /** Resolves once the pictures and fonts that decide the layout have arrived or failed. */
  async settle(): Promise<void> {
    const pending = [...this.document.images].filter((image) => !image.complete);
    await Promise.all(pending.map((image) => new Promise((done) => (image.onload = image.onerror = done))));
    // A font starts to load only when the layout asks for it.
    this.document.body.getBoundingClientRect();
    const loading = [...this.document.fonts].filter((font) => font.status === 'loading');
    await Promise.allSettled(loading.map((font) => font.loaded));
  }

  paint(marks: Mark[]): void {
    const own = marks.filter((mark) => mark.part === this.part);
    if (!own.length && !this.marks.length) return;
    this.marks = own.map(({ id, start, end }) => ({ id, range: this.index.range(start, end) }));
    const { CSS, Highlight } = this.document.defaultView!;
    // Web views before iOS 17.2 cannot paint them.
    if (!Highlight) return;
    const colors = [...new Set(own.map((mark) => mark.color))];
    CSS.highlights.clear();
    colors.forEach((color, at) => {
      const ranges = this.marks.filter((_, mark) => own[mark]!.color === color).map(({ range }) => range);
      CSS.highlights.set(`mark${at}`, new Highlight(...ranges));
    });
    this.markSheet.textContent = colors.map((color, at) => `::highlight(mark${at}){background:${color}}`).join('');
  }

  private style(names: string, texts: string[]): void {
    if (names === this.sheetNames) return;
    this.sheetNames = names;
    for (const sheet of this.sheets) sheet.remove();
    this.sheets = texts.map((textContent) => Object.assign(this.document.createElement('style'), { textContent }));
    this.document.head.append(...this.sheets);
  }
}

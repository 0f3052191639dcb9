/** Marks a box that scrolls, because what it holds cannot be made to fit a page. */
export const SCROLLS = 'data-viewer-scrolls';
const SQUEEZED = 'data-viewer-squeezed';
const LOOSENED = 'data-viewer-loosened';

/** Up to this many columns, a table is better read with broken words than in a box that scrolls. */
const FEW_COLUMNS = 3;
const SLACK = 2;

/**
 * Brings back whatever the publisher's layout leaves beyond the edge of a page. A part that fits, as most do, is not
 * laid out again.
 */
export function fitToPage(document: Document, vertical: boolean): void {
  const { body, documentElement: root } = document;
  const all = (selector: string): HTMLElement[] => [...body.querySelectorAll<HTMLElement>(selector)];
  const pageDepth = vertical ? root.clientWidth : root.clientHeight;
  // WebKit slices a box that may not break, through the middle of a line, and reports no overflow.
  const sliced = all('div, section, aside, blockquote, figure, ul, ol').filter((box) => {
    const { display, overflow } = getStyle(box);
    const whole = display.startsWith('inline-') || overflow !== 'visible';
    return whole && (vertical ? box.offsetWidth : box.offsetHeight) > pageDepth;
  });
  loosen(sliced);

  const [start, end] = vertical ? (['top', 'bottom'] as const) : (['left', 'right'] as const);
  const tooWide = (): boolean =>
    vertical ? body.scrollHeight > body.clientHeight + SLACK : body.scrollWidth > body.clientWidth + SLACK;
  const tooTall = (): boolean =>
    vertical ? root.scrollWidth > root.clientWidth + SLACK : root.scrollHeight > root.clientHeight + SLACK;
  if (!tooWide() && !tooTall()) return;

  const lineLength = vertical ? body.clientHeight : body.clientWidth;
  const origin = body.getClientRects()[0]![start];
  const sticksOut = (element: Element): boolean => {
    const box = element.getClientRects()[0];
    if (!box) return false;
    const pitch = vertical ? root.clientHeight : root.clientWidth / (Number(getStyle(root).columnCount) || 1);
    const from = (((box[start] - origin + SLACK) % pitch) + pitch) % pitch;
    const inner = vertical ? element.scrollHeight : element.scrollWidth;
    return from + Math.max(box[end] - box[start], inner) > lineLength + 2 * SLACK;
  };

  for (const table of all('table').filter(sticksOut) as HTMLTableElement[]) {
    const few = [...table.rows].every((row) => row.cells.length <= FEW_COLUMNS);
    table.setAttribute(SQUEEZED, few ? 'words' : 'type');
  }
  for (const wide of all('table, math').filter(sticksOut)) {
    if (wide.closest(`[${SCROLLS}]`)) continue;
    const box = document.createElement('viewer-box');
    box.setAttribute(
      SCROLLS,
      getStyle(wide).display.startsWith('inline') || getStyle(wide).display === 'math' ? 'inline' : '',
    );
    box.tabIndex = 0;
    wide.replaceWith(box);
    box.append(wide);
  }
  if (!tooWide() && !tooTall()) return;

  const unbroken = (element: Element): boolean =>
    [...element.getClientRects()].some((box) =>
      vertical ? box.right < 0 || box.left < -SLACK : box.bottom > pageDepth + SLACK,
    );
  const misfits = all(`:not([${SCROLLS}], [${SCROLLS}] *, svg *, math *)`).filter(
    (element) => !isPlacedAside(element) && (sticksOut(element) || unbroken(element)),
  );
  loosen(misfits);
}

function loosen(misfits: Element[]): void {
  const kinds = misfits.map((element) => (/^inline-|flex|grid/.test(getStyle(element).display) ? 'block' : ''));
  misfits.forEach((element, at) => element.setAttribute(LOOSENED, kinds[at]!));
}

export const getStyle = (element: Element): CSSStyleDeclaration =>
  element.ownerDocument.defaultView!.getComputedStyle(element);

export const isPlacedAside = (element: Element | null): boolean =>
  Boolean(element && (getStyle(element).position === 'absolute' || isPlacedAside(element.parentElement)));

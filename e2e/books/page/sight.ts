/** What can be seen of a part, judged from the browser's own boxes and with none of the engine's geometry. */

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Piece {
  node: Text | Element;
  offset: number;
  /** In a table, a float or the like, where reading order and page order may differ. */
  free: boolean;
}

/** A character, or a picture, which has none. */
export interface Sighting {
  piece: Piece;
  within: number;
}

const STRETCH = 400;

const styleOf = (element: Element) => element.ownerDocument.defaultView!.getComputedStyle(element);
const isText = (node: Node): node is Text => node.nodeType === Node.TEXT_NODE;
const drawn = (boxes: DOMRectList) => [...boxes].filter(({ width, height }) => width && height);
const overlaps = (a: Box, b: Box) => a.right > b.left && a.left < b.right && a.bottom > b.top && a.top < b.bottom;

/** A line's box is taller than its letters, so a quarter of it may be out. */
function inside(box: Box, outer: Box): boolean {
  const [x, y] = [(box.right - box.left) / 4, (box.bottom - box.top) / 4];
  return (
    box.left + x >= outer.left &&
    box.right - x <= outer.right &&
    box.top + y >= outer.top &&
    box.bottom - y <= outer.bottom
  );
}

function ancestorsOf(node: Node): Element[] {
  const all = [];
  for (let up = node.parentElement; up && up.localName !== 'html'; up = up.parentElement) all.push(up);
  return all;
}

export class Sight {
  /** Everything that the publisher meant to be seen. */
  readonly pieces: Piece[] = [];
  readonly chars: number;
  /** Whether it has things to see that are not pieces. */
  readonly drawings: boolean;
  private readonly range: Range;
  private readonly clippers = new Map<Element, Element[]>();

  constructor(
    private readonly frame: HTMLIFrameElement,
    private readonly view: HTMLElement,
  ) {
    const { body } = frame.contentDocument!;
    this.range = body.ownerDocument.createRange();
    const walker = body.ownerDocument.createTreeWalker(body, NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT);
    let offset = 0;
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const counts = isText(node) ? /\S/.test(node.data) : (node as Element).localName === 'img';
      if (counts) this.consider(node as Piece['node'], offset);
      if (isText(node)) offset += node.length;
    }
    this.chars = offset;
    this.drawings = Boolean(body.querySelector('svg, hr'));
  }

  /** The indexes of a piece's characters that have a shape. */
  characters({ node }: Piece): number[] {
    if (!isText(node)) return [0];
    return [...node.data.matchAll(/[^\s\p{Cf}\p{M}]/gu)].map(({ index }) => index);
  }

  /** What is on screen now, in the order of the text. */
  look(): Sighting[] {
    const window = this.window();
    return this.pieces.flatMap((piece) => {
      const boxes = this.boxesOf(piece.node);
      const scrolls = piece.node.parentElement!.closest('[data-viewer-scrolls]');
      if (!scrolls && !boxes.some((box) => overlaps(box, window))) return [];
      const sees = this.judge(piece.node, window, scrolls);
      const whole = boxes.every(sees);
      // One paragraph can run for fifty pages, so stretches of it that are wholly elsewhere are passed over.
      const stretches: boolean[] = [];
      const near = (within: number) => {
        const stretch = Math.floor(within / STRETCH);
        return (stretches[stretch] ??= this.boxesOf(piece.node, stretch * STRETCH, STRETCH + 1).some((box) =>
          overlaps(box, window),
        ));
      };
      return this.characters(piece)
        .filter((within) => whole || ((scrolls || near(within)) && sees(this.boxNear(piece.node, within))))
        .map((within) => ({ piece, within }));
    });
  }

  private consider(node: Piece['node'], offset: number): void {
    if (!this.boxesOf(node).length) return;
    const around = [...(isText(node) ? [] : [node]), ...ancestorsOf(node)].map(styleOf);
    const forScreenReaders = around.some(
      ({ position, left, clip }) => position === 'absolute' && (parseFloat(left) < -500 || clip !== 'auto'),
    );
    if (forScreenReaders || around[0]!.visibility !== 'visible') return;
    const free = around.some(
      ({ float, position, display }) => float !== 'none' || position === 'absolute' || /table|flex|grid/.test(display),
    );
    this.pieces.push({ node, offset, free });
  }

  /** WebKit gives no box to the second letter of a ligature, which is wherever the first is. */
  private boxNear(node: Piece['node'], within: number): DOMRect | undefined {
    const box = this.boxesOf(node, within).at(-1);
    return box ?? (/\S/.test(node.textContent![within - 1] ?? '') ? this.boxNear(node, within - 1) : undefined);
  }

  private boxesOf(node: Piece['node'], within?: number, length?: number): DOMRect[] {
    if (!isText(node)) return drawn(node.getClientRects());
    this.range.selectNodeContents(node);
    if (within !== undefined) {
      this.range.setStart(node, within);
      this.range.setEnd(
        node,
        Math.min(within + (length ?? String.fromCodePoint(node.data.codePointAt(within)!).length), node.length),
      );
    }
    return drawn(this.range.getClientRects());
  }

  /** The part of the frame that is within the engine's view, in the frame's own pixels. */
  private window(): Box {
    const [frame, view] = [this.frame.getBoundingClientRect(), this.view.getBoundingClientRect()];
    const scale = frame.width / this.frame.offsetWidth;
    return {
      left: (Math.max(view.left, frame.left) - frame.left) / scale,
      top: (Math.max(view.top, frame.top) - frame.top) / scale,
      right: (Math.min(view.right, frame.right) - frame.left) / scale,
      bottom: (Math.min(view.bottom, frame.bottom) - frame.top) / scale,
    };
  }

  private judge(node: Node, window: Box, scrolls: Element | null): (box: Box | undefined) => boolean {
    // What is in a box that scrolls can be reached when the box itself is on the page.
    if (scrolls) return () => inside(scrolls.getClientRects()[0]!, window);
    const parent = node.parentElement!;
    if (!this.clippers.has(parent)) {
      const clips = (element: Element) => styleOf(element).overflow !== 'visible';
      this.clippers.set(parent, ancestorsOf(node).filter(clips));
    }
    const clips = this.clippers.get(parent)!.map((element) => [...element.getClientRects()]);
    return (box) => Boolean(box && inside(box, window) && clips.every((all) => all.some((clip) => inside(box, clip))));
  }
}

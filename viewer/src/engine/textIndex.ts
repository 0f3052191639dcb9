import { firstPassing } from '../book/map';

/** A text node that is more than white space, or a picture. */
export interface Atom {
  node: Text | Element;
  offset: number;
  /** Zero for a picture. */
  length: number;
}

const PICTURES = new Set(['img', 'svg']);

export const isText = (node: Node): node is Text => node.nodeType === Node.TEXT_NODE;

/** Turns a part's character offsets into nodes and back. */
export class TextIndex {
  readonly atoms: Atom[] = [];
  readonly text: string;

  constructor(private readonly body: HTMLElement) {
    this.text = body.textContent;
    const walker = body.ownerDocument.createTreeWalker(body, NodeFilter.SHOW_ELEMENT | NodeFilter.SHOW_TEXT);
    let offset = 0;
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (isText(node)) {
        if (/\S/.test(node.data)) this.atoms.push({ node, offset, length: node.length });
        offset += node.length;
      } else if (PICTURES.has((node as Element).localName)) {
        this.atoms.push({ node: node as Element, offset, length: 0 });
      }
    }
  }

  /** The index of the first atom with something at or after an offset. */
  atomAt(offset: number, pictures = 0): number {
    const { atoms } = this;
    let index = firstPassing(atoms.length, (at) => atoms[at]!.offset + (atoms[at]!.length || 1) > offset);
    for (let left = pictures; left > 0 && atoms[index]?.length === 0 && atoms[index]!.offset === offset; left--)
      index++;
    return index;
  }

  /** The index of the first atom that is, is inside or comes after an element. */
  atomFrom(element: Element): number {
    return firstPassing(this.atoms.length, (at) => {
      const { node } = this.atoms[at]!;
      return node === element || Boolean(element.compareDocumentPosition(node) & Node.DOCUMENT_POSITION_FOLLOWING);
    });
  }

  offsetOf(node: Node, within: number): number {
    const before = this.body.ownerDocument.createRange();
    before.setStart(this.body, 0);
    before.setEnd(node, within);
    return Math.min(before.toString().length, this.text.length);
  }

  range(start: number, end: number): Range {
    const range = this.body.ownerDocument.createRange();
    const texts = this.atoms.slice(this.atomAt(start), this.atomAt(end) + 1).filter((atom) => atom.length);
    const [first, last] = [texts[0], texts.filter((atom) => atom.offset < end).pop()];
    if (first && last) {
      range.setStart(first.node, Math.max(start - first.offset, 0));
      range.setEnd(last.node, Math.min(end - last.offset, last.length));
    }
    return range;
  }
}

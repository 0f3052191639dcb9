import { Element, isTag, isText, Text, type ChildNode, type Document } from 'domhandler';
import { append, prepend } from 'domutils';
import type { EpubPackage } from './packageDocument';
import { firstNamed, type Reference } from './source';

interface Point {
  id: string;
  node: ChildNode;
  offset: number;
}

const CFI = /^epubcfi\(\/6\/(\d+)!((?:\/\d+)+(?::\d+)?)/;
const ID_PREFIX = 'cfi';

/** The node and offset that the steps lead to; or, where the document has changed since, the nearest element. */
function follow(root: Element, steps: number[], offset: number): Omit<Point, 'id'> {
  let parent = root;
  for (const step of steps) {
    const elements = parent.children.filter(isTag);
    if (step % 2 === 0) {
      const child = elements[step / 2 - 1];
      if (!child) break;
      parent = child;
      continue;
    }
    // An odd step is the run of text after that many elements.
    let rest = offset;
    let node = step === 1 ? parent.firstChild : elements[(step - 3) / 2]?.next;
    for (; node && !isTag(node); node = node.next) {
      if (!isText(node)) continue;
      if (rest <= node.data.length) return { node, offset: rest };
      rest -= node.data.length;
    }
    if (node) return { node, offset: 0 };
  }
  return { node: parent, offset: 0 };
}

/**
 * Turns a reference by CFI (an EPUB canonical fragment identifier) into one by id. The id spells out the steps, so
 * `markCfis` can put an element there when the document is read.
 */
export function asPlainReference(reference: Reference, book: EpubPackage): Reference {
  const cfi = CFI.exec(reference.fragment.replace(/\[(\^.|[^\]^])*\]/g, '').replace(',', ''));
  const path = cfi && book.itemrefs[Number(cfi[1]) / 2 - 1];
  return path ? { path, fragment: ID_PREFIX + cfi[2]!.replaceAll('/', '-').replace(':', '_') } : reference;
}

/** Puts an empty element at each place that `asPlainReference` named among `fragments`. */
export function markCfis(document: Document, fragments: Iterable<string>): void {
  const root = firstNamed('html', document);
  if (!root) return;
  const points = [...fragments].flatMap((id): Point[] => {
    const [, steps, offset] = new RegExp(`^${ID_PREFIX}-([\\d-]+)(?:_(\\d+))?$`).exec(id) ?? [];
    return steps ? [{ id, ...follow(root, steps.split('-').map(Number), Number(offset ?? 0)) }] : [];
  });
  // From the end of each text, so that cutting it moves no point that is still to come.
  for (const { id, node, offset } of points.sort((one, other) => other.offset - one.offset)) {
    const mark = new Element('span', { id });
    if (isText(node)) {
      const at = /[\udc00-\udfff]/.test(node.data.charAt(offset)) ? offset - 1 : offset;
      append(node, mark);
      append(mark, new Text(node.data.slice(at)));
      node.data = node.data.slice(0, at);
    } else if (isTag(node) && node.firstChild) prepend(node.firstChild, mark);
    else prepend(node, mark);
  }
}

import type { EngineEvent } from '../protocol';
import type { Frame } from './frame';

/** A footnote's mark is far smaller than a fingertip, so a tap this near counts. */
const REACH = 12;
const LEAST_PICTURE = 48;

const touches = (boxes: DOMRectList, { clientX: x, clientY: y }: MouseEvent, reach = 0): boolean =>
  [...boxes].some(
    (box) => x >= box.left - reach && x <= box.right + reach && y >= box.top - reach && y <= box.bottom + reach,
  );

const hrefOf = (element: Element): string | null => element.getAttribute('href') ?? element.getAttribute('xlink:href');

/** The link or highlight under a tap. */
export function linkOrMarkAt(frame: Frame, event: MouseEvent): EngineEvent | undefined {
  const link =
    (event.target as Element).closest('a[*|href], area[href]') ??
    [...frame.document.querySelectorAll('a[href^="note-"]')].find((note) =>
      touches(note.getClientRects(), event, REACH),
    );
  if (link) return { type: 'link', href: hrefOf(link)! };
  const mark = frame.marks.find(({ range }) => touches(range.getClientRects(), event));
  return mark && { type: 'markTap', id: mark.id };
}

/** The picture under a tap, unless it is a mere ornament or letter. */
export function pictureAt(event: MouseEvent): EngineEvent | undefined {
  const picture = (event.target as Element).closest('img, image, svg');
  if (!picture) return undefined;
  const { width, height } = picture.getBoundingClientRect();
  if (Math.max(width, height) < LEAST_PICTURE) return undefined;
  const url =
    picture.getAttribute('src') ??
    hrefOf(picture) ??
    `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(picture))}`;
  return { type: 'picture', url, label: picture.getAttribute('alt') ?? '' };
}

export function selectionIn({ document, index, part }: Frame): EngineEvent {
  const selection = document.getSelection();
  if (!selection || selection.isCollapsed) return { type: 'selection', passage: null };
  const range = selection.getRangeAt(0);
  const start = index.offsetOf(range.startContainer, range.startOffset);
  const end = index.offsetOf(range.endContainer, range.endOffset);
  const text = index.text.slice(start, end);
  return { type: 'selection', passage: text.trim() ? { part, start, end, text } : null };
}

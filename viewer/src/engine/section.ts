import type { BookPart } from '@library/domain/book';
import type { Look, PagedBook, Spot } from '../protocol';
import type { Size } from '../zoom';
import { Columns, type Flow } from './columns';
import { fitToPage } from './fit';
import type { Frame } from './frame';
import { showsTwoPages } from './spreads';
import { alignText, applyLook } from './typeset';

/** An element, and the styles that put it where it belongs. */
export type Placement = [HTMLElement, { transform: string; opacity?: string }];

/** What is laid out as one: a reflowing part with its many pages, or one or two fixed pages. */
export interface Section {
  frames: Frame[];
  pages: number;
  /** How its pages follow one another. */
  flow: Flow;
  /** Two when a page, as the engine counts them, is a spread. */
  across: number;
  find(spot: Spot): { page: number; place: Spot };
  startOf(page: number): Spot;
  /** The frames moved sideways. */
  slide(distance: number): Placement[];
  /** A page brought into its frame, and moved sideways within it. */
  leafTo(page: number, distance: number): Placement[];
}

function position({ element }: Frame, left: number, top: number, { width, height }: Size): void {
  Object.assign(element.style, { left: `${left}px`, top: `${top}px`, width: `${width}px`, height: `${height}px` });
}

export async function layOutReflowing(frame: Frame, part: BookPart, look: Look, stage: Size): Promise<Section> {
  const vertical = part.writingMode !== 'horizontal-tb';
  const flow: Flow = vertical ? 'down' : part.direction === 'rtl' ? 'left' : 'right';
  const across = !vertical && showsTwoPages(stage) ? 2 : 1;
  const inset = vertical ? look.margin : 0;
  // Whole pixels to a column, or pages drift.
  const size = { width: stage.width - 2 * inset - (stage.width % across), height: stage.height };
  const pitch = vertical ? size.height : size.width;

  position(frame, inset, 0, size);
  applyLook(frame.root, part, look, across);
  alignText(frame.document.body, part, look.justify);
  await frame.settle();
  fitToPage(frame.document, vertical);
  const columns = new Columns(frame.document, frame.index, flow, pitch);
  const { atoms } = frame.index;
  if (!vertical && columns.pages === 1 && atoms.length === 1 && !atoms[0]!.length) {
    // A cover or a plate, alone in its part, stands midway down the page.
    const { top, bottom } = (atoms[0]!.node as Element).getBoundingClientRect();
    position(frame, inset, Math.max(Math.floor((size.height - top - bottom) / 2), 0), size);
  }

  return {
    frames: [frame],
    pages: columns.pages,
    flow,
    across,
    find(spot) {
      const { page, place } = columns.find(spot);
      return { page, place: { part: frame.part, ...place } };
    },
    startOf: (page) => ({ part: frame.part, ...columns.startOf(page) }),
    slide: (distance) => [[frame.element, { transform: `translateX(${distance}px)`, opacity: '1' }]],
    leafTo(page, distance) {
      const along = (flow === 'left' ? page : -page) * pitch + distance;
      return [[frame.root, { transform: `translate${vertical ? 'Y' : 'X'}(${along}px)` }]];
    },
  };
}

export async function layOutFixed(frames: Frame[], book: PagedBook, stage: Size): Promise<Section> {
  const fromLeft = book.direction === 'rtl' ? [...frames].reverse() : frames;
  const sizes = fromLeft.map((frame) => book.parts[frame.part]!.fixed!);
  const proportion = sizes.reduce((sum, { width, height }) => sum + width / height, 0);
  const height = Math.min(stage.height, stage.width / proportion);
  let left = (stage.width - height * proportion) / 2;
  const scales = fromLeft.map((frame, at) => {
    const size = sizes[at]!;
    position(frame, left, (stage.height - height) / 2, size);
    left += (size.width * height) / size.height;
    return height / size.height;
  });
  await Promise.all(frames.map((frame) => frame.settle()));

  return {
    frames,
    pages: 1,
    flow: 'right',
    across: frames.length,
    find: ({ part, offset }) => ({ page: 0, place: { part, offset } }),
    startOf: () => ({ part: frames[0]!.part, offset: 0 }),
    slide: (distance) =>
      fromLeft.map(({ element }, at) => [
        element,
        { transform: `translateX(${distance}px) scale(${scales[at]})`, opacity: '1' },
      ]),
    leafTo: () => [],
  };
}

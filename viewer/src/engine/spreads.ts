import type { PagedBook } from '../protocol';
import type { Size } from '../zoom';

export const showsTwoPages = ({ width, height }: Size): boolean => width >= 700 && width > height;

/** For each part, the parts that share the screen with it, in reading order. Only fixed pages pair up. */
export function groupParts({ parts, direction }: PagedBook, twoPages: boolean): number[][] {
  const [leading, trailing] = direction === 'rtl' ? ['right', 'left'] : ['left', 'right'];
  const mayStand = (at: number, side: string): boolean => {
    const page = parts[at]?.fixed;
    // As in print, a first page that asks for no side stands alone.
    return Boolean(twoPages && page && (page.spread ? page.spread === side : at > 0 && page.width <= page.height));
  };
  const groups: number[][] = [];
  while (groups.length < parts.length) {
    const at = groups.length;
    const group = mayStand(at, leading) && mayStand(at + 1, trailing) ? [at, at + 1] : [at];
    groups.push(...group.map(() => group));
  }
  return groups;
}

import type { Step } from '../protocol';
import type { Placement, Section } from './section';

const GLIDE = { duration: 260, easing: 'cubic-bezier(0.2, 0.7, 0.3, 1)' };

export interface Scene {
  section: Section;
  page: number;
  width: number;
  /** The step to the page on the right: 1 in a left-to-right book. */
  rightward: Step;
  beside(step: Step): Section | undefined;
}

/** Where everything stands with the page pulled sideways by `distance`, uncovering the page a `step` away. */
function placements({ section, page, width, rightward, beside }: Scene, step: Step, distance: number): Placement[] {
  if (page + step >= 0 && page + step < section.pages) {
    if (section.flow === (rightward > 0 ? 'right' : 'left')) return section.leafTo(page, distance);
    // These pages do not lie side by side, so the one in view drifts and fades.
    const opacity = String(1 - (0.7 * Math.abs(distance)) / width);
    return section.slide(distance / 3).map(([element, style]) => [element, { ...style, opacity }]);
  }
  const neighbour = beside(step);
  if (!neighbour) return section.slide(distance / 4);
  return [...section.slide(distance), ...neighbour.slide(distance + step * rightward * width)];
}

/** Only what follows a finger gets a layer of its own, since a layer is painted far beyond the page in view. */
function place(all: Placement[], willChange = 'auto'): void {
  for (const [element, style] of all) Object.assign(element.style, style, { willChange });
}

/** Moves frames and pages. Only transforms change, so a turn needs no layout. */
export class Stage {
  private gliding: Animation[] = [];

  /** Shows a page, with the neighbouring sections waiting just off each edge. */
  rest(scene: Scene): void {
    const { section, page } = scene;
    for (const animation of this.gliding.splice(0)) animation.cancel();
    place([...section.slide(0), ...section.leafTo(page, 0)]);
    for (const frame of section.frames) frame.expose(true);
    this.seat(scene, 1);
    this.seat(scene, -1);
  }

  /** Puts a neighbouring section just off the edge, open at its nearest page. */
  seat({ width, rightward, beside }: Scene, step: Step): void {
    const neighbour = beside(step);
    if (!neighbour) return;
    place([...neighbour.slide(step * rightward * width), ...neighbour.leafTo(step > 0 ? 0 : neighbour.pages - 1, 0)]);
    for (const frame of neighbour.frames) frame.expose(false);
  }

  pull(scene: Scene, distance: number): void {
    this.rest(scene);
    place(placements(scene, uncoveredBy(scene, distance), distance), 'transform');
  }

  /** Comes to rest from `distance`. */
  glide(scene: Scene, distance: number): void {
    this.rest(scene);
    const step = uncoveredBy(scene, distance);
    const to = placements(scene, step, 0);
    this.gliding = placements(scene, step, distance).map(([element, from], at) =>
      element.animate([from, to[at]![1]], GLIDE),
    );
  }
}

/** Which page comes into view when the current one is pulled sideways. */
export const uncoveredBy = ({ rightward }: Pick<Scene, 'rightward'>, distance: number): Step =>
  (distance < 0 ? rightward : -rightward) as Step;

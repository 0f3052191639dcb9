/** Pinching and dragging, for a picture in the app and a fixed page in the engine. */

const MOST_SCALE = 6;

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A scale about the middle of the view, then a shift. */
export interface Zoom extends Point {
  scale: number;
}

/** The fingers that are down: the point between them and how far apart they are. */
export interface Grip extends Point {
  fingers: number;
  span: number;
}

export const UNZOOMED: Zoom = { x: 0, y: 0, scale: 1 };

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

export function gripOf(fingers: Point[]): Grip | null {
  const [a, b = a] = fingers;
  if (!a || !b) return null;
  return {
    x: (a.x + b.x) / 2,
    y: (a.y + b.y) / 2,
    fingers: fingers.length,
    span: Math.hypot(a.x - b.x, a.y - b.y) || 1,
  };
}

/** Keeps what was under the fingers under them, without letting an edge into view. */
export function zoomWith(zoom: Zoom, from: Grip, to: Grip, { width, height }: Size): Zoom {
  if (from.fingers !== to.fingers) return zoom;
  const scale = clamp((zoom.scale * to.span) / from.span, 1, MOST_SCALE);
  const shift = (axis: 'x' | 'y', half: number): number => {
    const held = ((from[axis] - half - zoom[axis]) * scale) / zoom.scale;
    return clamp(to[axis] - half - held, half * (1 - scale), half * (scale - 1));
  };
  return { x: shift('x', width / 2), y: shift('y', height / 2), scale };
}

export function zoomAbout(zoom: Zoom, factor: number, view: Size): Zoom {
  const middle = { x: view.width / 2, y: view.height / 2, fingers: 2, span: 1 };
  return zoomWith(zoom, middle, { ...middle, span: factor }, view);
}

import { gripOf, type Grip } from '../zoom';
import { SCROLLS } from './fit';

const SLOP = 10;
/** A swipe turns the page when it has gone this share of the width, or is this fast in pixels a millisecond. */
const FAR_ENOUGH = 0.25;
const FAST_ENOUGH = 0.3;
const WHEEL_ENOUGH = 40;
const WHEEL_PAUSE_MS = 180;

export interface GestureHandlers {
  width(): number;
  /** Offers a move of the fingers as a zoom or a pan. True when it was taken as one. */
  zoom(from: Grip, to: Grip): boolean;
  pull(distance: number): void;
  /** The finger has lifted, after a swipe of this distance or (0) one that was given up. */
  swipe(distance: number): void;
  /** `x` is measured from the stage's left edge. */
  tap(event: MouseEvent, x: number): void;
  key(key: string): void;
}

/** The name under which a key press turns pages, or undefined for one that is left to the browser. */
export function pagingKey({ key, shiftKey, altKey, ctrlKey, metaKey }: KeyboardEvent): string | undefined {
  if (altKey || ctrlKey || metaKey) return undefined;
  if (key === ' ') return shiftKey ? 'PageUp' : 'PageDown';
  return !shiftKey && /^(Arrow|Page)/.test(key) ? key : undefined;
}

const inScroller = (event: Event): boolean => Boolean((event.target as Element).closest?.(`[${SCROLLS}]`));

/** Makes a listener for the stage's document and each frame's, which share one gesture at a time. */
export function gestures(handlers: GestureHandlers): (document: Document, frame?: HTMLIFrameElement) => void {
  let drag: { id: number; from: number; x: number; time: number; speed: number; pulling: boolean } | undefined;
  const fingers = new Map<number, { x: number; y: number }>();
  let tapSpoilt = false;
  let wheel = { time: 0, travelled: 0, spent: false };

  return (document, frame) => {
    const hasSelection = (): boolean => document.getSelection()?.isCollapsed === false;
    // A frame moves with the finger, and a fixed page is scaled.
    const onStage = ({ clientX: x, clientY: y }: MouseEvent): { x: number; y: number } => {
      if (!frame) return { x, y };
      const box = frame.getBoundingClientRect();
      const scale = box.width / frame.offsetWidth;
      return { x: box.left + x * scale, y: box.top + y * scale };
    };
    const stageX = (event: MouseEvent): number => onStage(event).x;
    const zooms = (event: PointerEvent): boolean => {
      if (!fingers.has(event.pointerId)) return false;
      const before = gripOf([...fingers.values()])!;
      fingers.set(event.pointerId, onStage(event));
      return !drag?.pulling && handlers.zoom(before, gripOf([...fingers.values()])!);
    };
    const finish = (event: PointerEvent): void => {
      fingers.delete(event.pointerId);
      if (drag?.id !== event.pointerId) return;
      const { from, x, time, speed, pulling } = drag;
      drag = undefined;
      if (!pulling) return;
      const distance = x - from;
      const onward = event.timeStamp - time < 100 ? speed * Math.sign(distance) : 0;
      const far = Math.abs(distance) > FAR_ENOUGH * handlers.width() && onward > -FAST_ENOUGH;
      handlers.swipe(event.type === 'pointerup' && (far || onward > FAST_ENOUGH) ? distance : 0);
    };

    document.addEventListener('pointerdown', (event) => {
      tapSpoilt = hasSelection();
      if (event.isPrimary) fingers.clear();
      if (event.pointerType !== 'mouse') fingers.set(event.pointerId, onStage(event));
      // A mouse selects text by dragging.
      if (!event.isPrimary || event.pointerType === 'mouse' || tapSpoilt || inScroller(event)) return;
      const x = stageX(event);
      drag = { id: event.pointerId, from: x, x, time: event.timeStamp, speed: 0, pulling: false };
    });
    document.addEventListener('pointermove', (event) => {
      if (zooms(event)) drag = undefined;
      if (drag?.id !== event.pointerId) return;
      const x = stageX(event);
      Object.assign(drag, { x, time: event.timeStamp, speed: (x - drag.x) / Math.max(event.timeStamp - drag.time, 1) });
      drag.pulling ||= Math.abs(x - drag.from) > SLOP && !hasSelection();
      if (!drag.pulling) return;
      tapSpoilt = true;
      handlers.pull(x - drag.from);
    });
    // Chromium would start a fling of its own, unseen, and spend the next tap on stopping it.
    document.addEventListener('touchmove', (event) => drag?.pulling && event.cancelable && event.preventDefault(), {
      passive: false,
    });
    document.addEventListener('pointerup', finish);
    document.addEventListener('pointercancel', finish);

    document.documentElement.addEventListener('click', (event) => {
      event.preventDefault();
      const byKeyboard = event.detail === 0;
      if (byKeyboard || !(tapSpoilt || hasSelection())) handlers.tap(event, stageX(event));
    });
    // A double click is two page turns, not the selection of a word, at the edges where pages are turned.
    document.addEventListener('mousedown', (event) => {
      if (event.detail > 1 && edgeAt(stageX(event), handlers.width())) event.preventDefault();
    });
    document.addEventListener('dragstart', (event) => event.preventDefault());
    document.addEventListener('keydown', (event) => {
      const key = pagingKey(event);
      if (!key || inScroller(event)) return;
      event.preventDefault();
      handlers.key(key);
    });
    document.addEventListener('wheel', (event) => {
      if (event.ctrlKey || inScroller(event)) return;
      // One turn to a flick of the wheel or trackpad, however long it coasts.
      if (Date.now() - wheel.time > WHEEL_PAUSE_MS) wheel = { time: 0, travelled: 0, spent: false };
      const sideways = Math.abs(event.deltaX) > Math.abs(event.deltaY);
      wheel.time = Date.now();
      wheel.travelled += sideways ? event.deltaX : event.deltaY;
      if (wheel.spent || Math.abs(wheel.travelled) < WHEEL_ENOUGH) return;
      wheel.spent = true;
      const [back, on] = sideways ? ['ArrowLeft', 'ArrowRight'] : ['PageUp', 'PageDown'];
      handlers.key(wheel.travelled > 0 ? on : back);
    });
  };
}

/** -1 or 1 for a tap near the left or right edge, 0 for one in the middle. */
export const edgeAt = (x: number, width: number): number => (x < 0.28 * width ? -1 : x > 0.72 * width ? 1 : 0);

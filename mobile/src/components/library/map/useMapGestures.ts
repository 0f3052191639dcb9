import { moved, type Camera, type Size, type Spot } from '@library/domain/mapView';
import { useEffect, useMemo, useRef, type Dispatch, type RefObject, type SetStateAction } from 'react';
import {
  PanResponder,
  Platform,
  type GestureResponderEvent,
  type GestureResponderHandlers,
  type View,
} from 'react-native';

/** A finger that moves less than this is tapping. */
const SLOP = 5;
const WHEEL_PIXELS_PER_DOUBLING = 300;

interface Grip extends Spot {
  fingers: number;
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent, origin: Spot): Grip {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  return {
    fingers: nativeEvent.touches.length,
    x: (a.pageX + b.pageX) / 2 - origin.x,
    y: (a.pageY + b.pageY) / 2 - origin.y,
    spread: Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) || 1,
  };
}

/** Dragging, pinching and a mouse's wheel, for the view that is given `ref` and the handlers. */
export function useMapGestures(
  size: Size,
  setCamera: Dispatch<SetStateAction<Camera>>,
): { ref: RefObject<View | null> } & GestureResponderHandlers {
  const ref = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS !== 'web' || !ref.current) return;
    const element = ref.current as unknown as HTMLElement;
    const zoom = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pointer = { x: event.clientX - left, y: event.clientY - top };
      setCamera((camera) => moved(camera, size, pointer, pointer, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING)));
    };
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [size, setCamera]);

  const { panHandlers } = useMemo(() => {
    let origin: Spot = { x: 0, y: 0 };
    let last: Grip | undefined;
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy, numberActiveTouches }) =>
        numberActiveTouches > 1 || Math.hypot(dx, dy) > SLOP,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: (event) => {
        last = gripOf(event, origin);
        ref.current?.measureInWindow((x, y) => {
          if (x !== origin.x || y !== origin.y) last = undefined;
          origin = { x, y };
        });
      },
      onPanResponderMove: (event) => {
        const [from, to] = [last, gripOf(event, origin)];
        last = to;
        if (from?.fingers === to.fingers) setCamera((camera) => moved(camera, size, from, to, to.spread / from.spread));
      },
    });
  }, [size, setCamera]);

  return { ref, ...panHandlers };
}

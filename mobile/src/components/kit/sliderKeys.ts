import { Platform } from 'react-native';

const DIRECTIONS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

/** Props that let the arrow keys move a slider, which its web build does not do by itself. */
export function sliderKeys(step: (direction: number) => void): object {
  function onKeyDown(event: KeyboardEvent): void {
    const direction = DIRECTIONS[event.key];
    if (!direction) return;
    event.preventDefault();
    event.stopPropagation();
    step(direction);
  }
  return Platform.OS === 'web' ? { tabIndex: 0, onKeyDown } : {};
}

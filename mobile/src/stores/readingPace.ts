import { keptStore } from './kept';

/** In characters a minute. The usual pace is about 230 English words; outside the bounds a page was skipped or left. */
const PACE = { usual: 1300, least: 150, most: 5000 };
const WEIGHT_OF_A_PAGE = 0.1;

export const useReadingPace = keptStore('reading-pace', { charsPerMinute: PACE.usual });

export function notePageRead(chars: number, milliseconds: number): void {
  const pace = (chars / milliseconds) * 60_000;
  if (!(pace >= PACE.least && pace <= PACE.most)) return;
  useReadingPace.setState(({ charsPerMinute }) => ({
    charsPerMinute: charsPerMinute + WEIGHT_OF_A_PAGE * (pace - charsPerMinute),
  }));
}

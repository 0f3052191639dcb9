import { toLocator, toSpot } from '@library/viewer/book/locator';
import type { PageReport, Spot, Step } from '@library/viewer/protocol';
import { useRef, useState, type RefObject } from 'react';
import { notePageRead } from '../../stores/readingPace';
import { percentOf } from '../../wording/reading';
import type { OpenBook } from './useOpenBook';

/** After this many turns the reader has settled where they jumped to. */
const TURNS_TO_SETTLE = 10;

/** The text view has no pages to count. */
export type Showing = Omit<PageReport, 'pagesLeft'> & { pagesLeft?: number };

/** What the paged view and the text view both do. */
export interface BookView {
  go(to: Spot): void;
  turn(step: Step): void;
  deselect(): void;
}

export interface Place {
  view: RefObject<BookView | null>;
  spot: Spot;
  /** Undefined until the first page is up. */
  showing?: Showing;
  percent: number;
  /** Where the reader was before jumping. */
  wayBack?: Spot;
  onShow(showing: Showing): void;
  jump(to: Spot): void;
  goBack(): void;
}

/** The reader's place, saved at every move and never when the page is merely laid out again. */
export function usePlace({ manifest, map, useReading }: OpenBook): Place {
  const view = useRef<BookView>(null);
  const [opening] = useState(() => {
    const { lastPosition } = useReading.getState();
    return lastPosition ? toSpot(manifest, map, lastPosition) : { part: 0, offset: 0 };
  });
  const [showing, setShowing] = useState<Showing>();
  const [wayBack, setWayBack] = useState<Spot>();
  const since = useRef({ time: 0, position: 0, turns: 0 });
  const percentAt = ({ place, atEnd }: Showing): number => (atEnd ? 100 : percentOf(map.fractionOf(place)));
  const spot = showing?.place ?? opening;

  return {
    view,
    spot,
    showing,
    percent: showing ? percentAt(showing) : percentOf(map.fractionOf(spot)),
    wayBack,
    onShow(now) {
      setShowing(now);
      if (now.cause !== 'layout' || !useReading.getState().lastPosition)
        useReading.setState({ lastPosition: toLocator(manifest, map, now.place, now.text), percent: percentAt(now) });
      const { time, position, turns } = since.current;
      since.current = { time: Date.now(), position: map.positionOf(now.place), turns };
      if (now.cause !== 'turn') return;
      notePageRead(since.current.position - position, since.current.time - time);
      if (++since.current.turns === TURNS_TO_SETTLE) setWayBack(undefined);
    },
    jump(to) {
      // Several jumps in a row, as when hunting with the slider, all lead back to where the reading stopped.
      if (!wayBack || since.current.turns) setWayBack(spot);
      since.current.turns = 0;
      view.current?.go(to);
    },
    goBack() {
      if (wayBack) view.current?.go(wayBack);
      setWayBack(undefined);
    },
  };
}

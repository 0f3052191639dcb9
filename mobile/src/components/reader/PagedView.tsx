import { supplyPart } from '@library/viewer/book/files';
import type { Command, EngineEvent, Mark, Spot } from '@library/viewer/protocol';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { PageHost } from '../../device/PageHost';
import type { PageHostHandle } from '../../device/pageHostTypes';
import { useLook } from '../../hooks/reader/useLook';
import type { OpenBook } from '../../hooks/reader/useOpenBook';
import type { BookView } from '../../hooks/reader/usePlace';

interface Props {
  book: OpenBook;
  /** Where to open, each time that the engine starts. */
  at: Spot;
  marks: Mark[];
  onEvent: (event: EngineEvent) => void;
  ref: Ref<BookView>;
}

/** The book in pages. It feeds the engine, and sets it up again if the system has killed its web view. */
export function PagedView({ book: { files, manifest }, at, marks, onEvent, ref }: Props): ReactElement {
  const host = useRef<PageHostHandle>(null);
  const [starts, setStarts] = useState(0);
  const opened = useRef(0);
  /** Moves asked for before the book was open. */
  const early = useRef<Command[]>([]);
  const { look, face } = useLook() ?? {};
  const send = (command: Command): void => host.current?.send(command);
  const move = (command: Command): void => void (opened.current ? send(command) : early.current.push(command));

  useImperativeHandle(ref, () => ({
    go: (to) => move({ type: 'go', to }),
    turn: (step) => move({ type: 'turn', step }),
    deselect: () => move({ type: 'deselect' }),
  }));

  const currentSpot = useEffectEvent(() => at);
  useEffect(() => {
    if (starts && face) send({ type: 'face', face });
  }, [starts, face]);
  useEffect(() => {
    if (starts) send({ type: 'marks', marks });
  }, [starts, marks]);
  useEffect(() => {
    if (!starts || !look) return;
    if (opened.current === starts) return send({ type: 'look', look });
    opened.current = starts;
    const { parts, contents, direction } = manifest;
    send({ type: 'open', book: { parts, contents, direction }, look, at: currentSpot() });
    early.current.splice(0).forEach(send);
  }, [starts, look, manifest]);

  const receive = (event: EngineEvent): void => {
    if (event.type === 'ready') setStarts((count) => count + 1);
    else if (event.type === 'needPart') void supplyPart(files, manifest, event.part).then(send);
    else onEvent(event);
  };
  return <PageHost ref={host} folderUrl={files.folderUrl} onEvent={receive} />;
}

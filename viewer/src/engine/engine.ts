import type { Command, EngineEvent, Look, PartSource, Step } from '../protocol';
import { UNZOOMED, zoomWith, type Size, type Zoom } from '../zoom';
import type { Frame } from './frame';
import { edgeAt, gestures } from './gestures';
import { Pager } from './pager';
import { Sections } from './sections';
import { linkOrMarkAt, pictureAt, selectionIn } from './targets';

export interface Engine {
  receive(command: Command): void;
  stop(): void;
}

/** Takes over an empty document, and pages a book in it. */
export function startEngine(document: Document, post: (event: EngineEvent) => void): Engine {
  const view = document.body.appendChild(document.createElement('div'));
  view.style.cssText = 'position:fixed;inset:0;overflow:clip;touch-action:none';
  const stage = view.appendChild(document.createElement('div'));
  stage.style.cssText = 'position:absolute;inset:0';
  const stageSize = (): Size => ({ width: stage.clientWidth, height: stage.clientHeight });

  let zoom = UNZOOMED;
  const setZoom = (next: Zoom): void => {
    zoom = next;
    stage.style.transform = zoom.scale > 1 ? `translate(${zoom.x}px,${zoom.y}px) scale(${zoom.scale})` : '';
  };

  let pager: Pager | undefined;
  let look: Look;
  let arranged = '';
  let queue = Promise.resolve();
  const awaited = new Map<number, ((source: PartSource | null) => void)[]>();

  /** Moves happen one at a time and in order, and the old page stays up until the new one is ready. */
  const enqueue = (move: (pager: Pager) => Promise<void>): void => {
    queue = queue.then(() => pager && move(pager)).catch(() => post({ type: 'failed' }));
  };
  const turn = (step: number): void => enqueue((open) => open.turn(step as Step));
  const arrange = (): void =>
    enqueue(async (open) => {
      const size = stageSize();
      const wanted = JSON.stringify([look, size]);
      if (wanted === arranged || !size.width || !size.height) return;
      arranged = wanted;
      await open.arrange(look, size);
      document.documentElement.style.background = look.colors.page;
    });

  const read = (part: number): Promise<PartSource> =>
    new Promise((resolve, reject) => {
      const settle = (source: PartSource | null): void => (source ? resolve(source) : reject(new Error('Unreadable')));
      awaited.set(part, [...(awaited.get(part) ?? []), settle]);
      post({ type: 'needPart', part });
    });

  const pressKey = (key: string): void => {
    const rightward = pager?.rightward ?? 1;
    turn({ ArrowRight: rightward, ArrowLeft: -rightward }[key] ?? (key.endsWith('Down') ? 1 : -1));
  };

  const tap = (event: MouseEvent, x: number): void => {
    const frame = pager?.section?.frames.find((shown) => shown.document === (event.target as Node).ownerDocument);
    const target = frame && linkOrMarkAt(frame, event);
    const edge = edgeAt(x, stage.clientWidth);
    if (target) post(target);
    else if (edge) turn(edge * (pager?.rightward ?? 1));
    else post((!pager?.showsFixedPage && pictureAt(event)) || { type: 'middleTap' });
  };

  const listen = gestures({
    width: () => stage.clientWidth,
    zoom(from, to) {
      const zooming = Boolean(pager?.showsFixedPage) && (to.fingers > 1 || zoom.scale > 1);
      if (zooming) setZoom(zoomWith(zoom, from, to, stageSize()));
      return zooming;
    },
    pull: (distance) => pager?.pull(distance),
    swipe: (distance) => (pager && distance ? turn(pager.stepFor(distance)) : pager?.letGo()),
    tap,
    key: pressKey,
  });
  const onNewFrame = (frame: Frame): void => {
    listen(frame.document, frame.element);
    frame.document.addEventListener('selectionchange', () => post(selectionIn(frame)));
  };
  const sections = new Sections({ stage, read, onNewFrame });
  listen(document);
  document.defaultView!.addEventListener('resize', arrange);

  function receive(command: Command): void {
    switch (command.type) {
      case 'open':
        pager = new Pager(command.book, command.at, sections, (report) => {
          setZoom(UNZOOMED);
          post({ type: 'page', ...report });
        });
        return receive({ type: 'look', look: command.look });
      case 'look':
        look = command.look;
        return arrange();
      case 'part':
        awaited.get(command.part)?.forEach((settle) => settle(command.source));
        return void awaited.delete(command.part);
      case 'face':
        return sections.fonts.add(command.face);
      case 'turn':
        return turn(command.step);
      case 'key':
        return pressKey(command.key);
      case 'go':
        return enqueue((open) => open.goTo(command.to, 'jump'));
      case 'marks':
        return sections.setMarks(command.marks);
      case 'deselect':
        return sections.deselect();
    }
  }

  return {
    receive,
    stop() {
      pager?.stop();
      pager = undefined;
    },
  };
}

import { startEngine, type Engine } from '@library/viewer/engine/engine';
import { pagingKey } from '@library/viewer/engine/gestures';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { PageHostProps } from './pageHostTypes';

/** These use the arrow keys themselves. */
const KEEPS_KEYS = 'input, textarea, [role="slider"], [aria-modal="true"]';

/** Runs the page engine in an empty frame. Its code comes with the app's, so it needs no network. */
export function PageHost({ onEvent, ref }: PageHostProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const engine = useRef<Engine>(null);
  const post = useEffectEvent(onEvent);
  useImperativeHandle(ref, () => ({ send: (command) => engine.current?.receive(command) }));

  useEffect(() => {
    const page = frame.current!.contentDocument!;
    page.write('<!doctype html><body>');
    page.close();
    const started = (engine.current = startEngine(page, (event) => post(event)));
    post({ type: 'ready' });

    const forwardKey = (event: KeyboardEvent): void => {
      const key = pagingKey(event);
      const target = event.target as Element;
      if (!key || target.closest(KEEPS_KEYS) || frame.current!.closest('[aria-hidden="true"]')) return;
      if (event.key === ' ' && target.closest('button')) return;
      event.preventDefault();
      started.receive({ type: 'key', key });
    };
    document.addEventListener('keydown', forwardKey);
    return () => {
      document.removeEventListener('keydown', forwardKey);
      started.stop();
    };
  }, []);

  // A frame whose colour scheme differs from its document's would be painted white.
  return (
    <iframe
      ref={frame}
      title="Book"
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0, colorScheme: 'light' }}
    />
  );
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { chromium } from '@playwright/test';
import { findProgram } from '../../scripts/programs.mjs';
import { freePort } from '../../server/test/support/ports';
import { CHROMIUM_OPTIONS, PHONE } from '../support/browser';

/** The little that the checks need of a browser. */
export interface Tab {
  visit(url: string): Promise<unknown>;
  /** Runs a function body, which sees `input`, and awaits what it returns. */
  run<Result>(body: string, input?: unknown): Promise<Result>;
  tap(x: number, y: number): Promise<unknown>;
  close(): Promise<unknown>;
}

/** Both drivers pass one string much faster than a large object. */
const asFunction = (body: string) =>
  `async (json) => JSON.stringify([await (async (input) => { ${body} })(JSON.parse(json))])`;
const resultOf = (json: unknown) => JSON.parse(json as string)[0];

export async function openChromium(): Promise<Tab> {
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const page = await browser.newPage(PHONE);
  return {
    visit: (url) => page.goto(url),
    run: (body, input = null) =>
      page.evaluate(`(${asFunction(body)})(${JSON.stringify(JSON.stringify(input))})`).then(resultOf),
    tap: (x, y) => page.touchscreen.tap(x, y),
    close: () => browser.close(),
  };
}

export const hasWebKit = (): boolean => Boolean(findProgram(['WebKitWebDriver']) && findProgram(['xvfb-run']));

/** WebKitGTK on a virtual display, through WebDriver. */
export async function openWebKit(): Promise<Tab> {
  const port = await freePort();
  const driver = spawn('xvfb-run', ['-a', '-s', '-screen 0 1280x1200x24', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1', NO_AT_BRIDGE: '1' },
  });
  const stop = () => {
    process.kill(-driver.pid!);
    return once(driver, 'exit');
  };
  async function call(path: string, body?: object, method = body ? 'POST' : 'GET') {
    const answer = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await answer.json();
    if (!answer.ok) throw new Error(`WebKit: ${value.error} ${value.message}`);
    return value;
  }

  try {
    for (let tries = 0; tries < 300 && !(await call('/status').catch(() => false)); tries++) await sleep(100);
    const { sessionId } = await call('/session', { capabilities: { alwaysMatch: { timeouts: { script: null } } } });
    const session = `/session/${sessionId}`;
    await call(`${session}/window/rect`, { width: 900, height: 1000 });
    return {
      visit: (url) => call(`${session}/url`, { url }),
      run: (body, input = null) =>
        call(`${session}/execute/sync`, {
          script: `return (${asFunction(body)})(arguments[0])`,
          args: [JSON.stringify(input)],
        }).then(resultOf),
      tap(x, y) {
        const press = ['pointerDown', 'pointerUp'].map((type) => ({ type, button: 0 }));
        const actions = [{ type: 'pointerMove', x, y }, ...press];
        return call(`${session}/actions`, { actions: [{ type: 'pointer', id: 'mouse', actions }] });
      },
      close: () => call(session, undefined, 'DELETE').finally(stop),
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

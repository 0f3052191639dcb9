import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { BookMap } from '@library/viewer/book/map';
import { openChromium, openWebKit, type Tab } from './browsers';
import type * as probe from './page/probe';
import { bundleForPage, serveFolder } from './serve';
import { unpackBook, type UnpackedBook } from './unpack';

/** Chromium stands in for Android's web view and for the web app, and WebKitGTK for iOS's. */
export const HOSTS = {
  'chromium-http': { open: openChromium, overHttp: true },
  'chromium-file': { open: openChromium, overHttp: false },
  'webkit-file': { open: openWebKit, overHttp: false },
};
export type HostName = keyof typeof HOSTS;

/** So that no single call to the browser runs for minutes. */
const BATCH = 8;

type Probe = typeof probe;
type Check = 'pageThrough' | 'followContents' | 'disturb';

/** Up to `most` indexes below `count`, evenly spread and including both ends. */
function spread(count: number, most: number): number[] {
  const taken = Math.min(count, most);
  return Array.from({ length: taken }, (_, at) => Math.round((at * (count - 1)) / Math.max(taken - 1, 1)));
}

const batches = (all: number[]) =>
  Array.from({ length: Math.ceil(all.length / BATCH) }, (_, at) => all.slice(at * BATCH, (at + 1) * BATCH));

/** A browser in which prepared books can be opened and checked. */
export class Checker {
  private constructor(
    readonly tab: Tab,
    private readonly scratch: string,
    readonly server: Awaited<ReturnType<typeof serveFolder>>,
    private readonly overHttp: boolean,
    private readonly script: string,
  ) {}

  static async start(name: HostName): Promise<Checker> {
    const { open, overHttp } = HOSTS[name];
    const scratch = await mkdtemp(join(tmpdir(), 'books-'));
    const script = await bundleForPage(new URL('page/probe.ts', import.meta.url), 'probe');
    return new Checker(await open(), scratch, await serveFolder(scratch), overHttp, script);
  }

  async unpack(epub: string): Promise<UnpackedBook> {
    return unpackBook(epub, await mkdtemp(join(this.scratch, 'book-')));
  }

  async open(book: UnpackedBook, options: Pick<probe.Opening, 'locator' | 'look'> = {}): Promise<void> {
    const { server, overHttp } = this;
    const base = `${overHttp ? `${server.url}/${basename(book.folder)}` : pathToFileURL(book.folder)}/`;
    await this.tab.visit(overHttp ? `${server.url}/blank` : `${base}viewer.html`);
    await this.tab.run(`${this.script}\nawait probe.open(input);`, { book, base, ...options });
  }

  /** `most` limits the parts, contents entries and places that are tried. */
  async check(book: UnpackedBook, { most = Infinity, look }: { most?: number; look?: probe.Opening['look'] } = {}) {
    const result = { faults: [] as string[], pages: 0, characters: 0, entries: 0, places: 0 };
    await this.open(book, { look });
    for (const parts of batches(spread(book.manifest.parts.length, most))) {
      const { faults, pages, characters } = await this.call('pageThrough', parts);
      result.faults.push(...faults);
      result.pages += pages;
      result.characters += characters;
    }
    for (const entries of batches(spread(new BookMap(book.manifest).chapters.length, most))) {
      result.faults.push(...(await this.call('followContents', entries)));
      result.entries += entries.length;
    }
    for (const fraction of [0.45, 0.8, 0.02, 0.2, 0.65].slice(0, Math.ceil(most / 4))) {
      const { faults, kept } = await this.call('disturb', fraction);
      if (!kept) continue;
      await this.open(book, { locator: kept.locator, look: { fontSize: 22 } });
      result.faults.push(
        ...faults,
        ...(await this.tab.run<string[]>('return probe.lostPlace(input, "reopening")', kept)),
      );
      result.places++;
    }
    return result;
  }

  async close(): Promise<void> {
    await this.tab.close();
    await this.server.close();
    await rm(this.scratch, { recursive: true, force: true });
  }

  private call<Name extends Check>(name: Name, input: Parameters<Probe[Name]>[0]) {
    return this.tab.run<Awaited<ReturnType<Probe[Name]>>>(`return probe.${name}(input)`, input);
  }
}

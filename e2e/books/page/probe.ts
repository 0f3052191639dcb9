/** The checks themselves. They run in the browser, and each returns its faults in words. */
import { toLocator, toSpot, type Locator } from '@library/viewer/book/locator';
import { BookMap } from '@library/viewer/book/map';
import type { Look, Spot } from '@library/viewer/protocol';
import type { UnpackedBook } from '../unpack';
import { Host, LOOK, overHttp } from './host';
import { Sight, type Piece, type Sighting } from './sight';

const UPRIGHT = [390, 740] as const;
const ON_ITS_SIDE = [844, 286] as const;

export let host: Host;
let map: BookMap;
const sights = new WeakMap<HTMLElement, Sight>();

export interface Opening {
  book: UnpackedBook;
  /** Where the book's pictures and fonts are. */
  base: string;
  locator?: Locator;
  look?: Partial<Look>;
}

export async function open({ book: { manifest, texts }, base, locator, look }: Opening): Promise<void> {
  const onDisk = { text: async (file: string) => texts[file]!, url: (file: string) => base + file };
  host = new Host(manifest, base.startsWith('file:') ? onDisk : overHttp(base), true);
  map = new BookMap(manifest);
  host.resize(...UPRIGHT);
  await host.open(locator ? toSpot(manifest, map, locator) : { part: 0, offset: 0 }, look);
}

export const shownFrames = () => [...host.document.querySelectorAll<HTMLIFrameElement>('iframe[aria-hidden="false"]')];

function sightOf(frame: HTMLIFrameElement): Sight {
  const { body } = frame.contentDocument!;
  return sights.get(body) ?? sights.set(body, new Sight(frame, host.view)).get(body)!;
}

const offsetOf = ({ piece, within }: Sighting) => piece.offset + within;
const isPicture = ({ node }: Piece) => node.nodeType !== Node.TEXT_NODE;
const quote = ({ piece, within }: Sighting) =>
  isPicture(piece)
    ? 'a picture'
    : JSON.stringify(piece.node.textContent!.slice(within, within + 30).replace(/[\ud800-\udfff]/g, ''));
const nameOf = (part: number) => `${host.manifest.parts[part]!.file} (${host.manifest.parts[part]!.href})`;
const go = (to: Spot) => host.move({ type: 'go', to });
const turn = (step: 1 | -1) => host.move({ type: 'turn', step });

/** Pages through parts, each from its first page to its last and on into the next. */
export async function pageThrough(parts: number[]) {
  const faults: string[] = [];
  const totals = { pages: 0, characters: 0 };
  for (const part of parts) {
    // WebKit takes a page that never yields for one that has hung.
    await new Promise((resolve) => setTimeout(resolve));
    if (host.page.first.part !== part || host.page.first.offset) await go({ part, offset: 0 });
    const sight = sightOf(shownFrames()[0]!);
    const { chars, fixed } = host.manifest.parts[part]!;
    if (sight.chars !== chars) faults.push(`${nameOf(part)} has ${sight.chars} characters, not ${chars}`);

    const pagesOf = new Map(sight.pieces.map((piece) => [piece, [] as number[][]]));
    for (let page = 0, more = true; more; page++, totals.pages++) {
      const seen = sight.look();
      if (page && !seen.length && !sight.drawings) faults.push(`${nameOf(part)}: page ${page + 1} is blank`);
      for (const { piece, within } of seen) (pagesOf.get(piece)![within] ??= []).push(page);
      more = !host.page.atEnd && (await turn(1)).first.part === part;
    }
    if (!host.page.atEnd && host.page.first.part !== part + 1)
      faults.push(`${nameOf(part)} is not followed by the next`);

    let reached = 0;
    const faultOf = (piece: Piece, within: number) => {
      const pages = pagesOf.get(piece)![within] ?? [];
      if (pages.length !== 1) return `is shown ${pages.length} times`;
      if (piece.free || fixed) return undefined;
      const early = pages[0]! < reached;
      reached = pages[0]!;
      return early ? 'is out of order' : undefined;
    };
    const wrong = sight.pieces.flatMap((piece) =>
      sight.characters(piece).flatMap((within) => {
        totals.characters++;
        const fault = faultOf(piece, within);
        return fault ? [`${quote({ piece, within })} ${fault}`] : [];
      }),
    );
    if (wrong.length) faults.push(`${nameOf(part)}: ${wrong[0]} (${wrong.length} in all)`);
  }
  return { faults, ...totals };
}

/** Follows contents entries, by their index, and looks for the first thing that each points at. */
export async function followContents(entries: number[]): Promise<string[]> {
  const faults = [];
  for (const entry of entries.map((index) => map.chapters[index]!)) {
    const { first } = await go(entry);
    const frame = shownFrames()[0]!;
    const sight = sightOf(frame);
    const anchor = entry.anchor && frame.contentDocument!.getElementById(entry.anchor);
    const follows = ({ node }: Piece) =>
      !anchor || anchor === node || anchor.compareDocumentPosition(node) & Node.DOCUMENT_POSITION_FOLLOWING;
    const target = sight.pieces
      .filter(follows)
      .flatMap((piece) => sight.characters(piece).map((within) => ({ piece, within })))
      .find((sighting) => offsetOf(sighting) >= entry.offset);
    const seen =
      !target || sight.look().some(({ piece, within }) => piece === target.piece && within === target.within);
    if (first.part !== entry.part || !seen) faults.push(`"${entry.label}" does not land on its target`);
  }
  return faults;
}

export interface Kept {
  locator: Locator;
  part: number;
  offset: number;
  picture: boolean;
  words: string;
}

export function lostPlace({ part, offset, picture, words }: Kept, after: string): string[] {
  const showing = host.page.first.part <= part && part <= host.page.next.part;
  const seen = shownFrames()
    .flatMap((frame) => sightOf(frame).look())
    .some((sighting) => offsetOf(sighting) === offset && isPicture(sighting.piece) === picture);
  return showing && seen ? [] : [`${nameOf(part)}: ${words} is off screen after ${after}`];
}

/** Turns to a page near a point of the book, then changes the type and the screen under it. */
export async function disturb(fraction: number): Promise<{ faults: string[]; kept?: Kept }> {
  await go(map.spotAt(fraction));
  if (!host.page.atEnd) await turn(1);
  const { place, text } = host.page;
  const [first] = sightOf(shownFrames()[0]!).look();
  if (!first) return { faults: [] };
  const locator = toLocator(host.manifest, map, place, text);
  const kept = {
    locator,
    part: place.part,
    offset: offsetOf(first),
    picture: isPicture(first.piece),
    words: quote(first),
  };

  const restyle = (look: Partial<Look>) => () => host.send({ type: 'look', look: { ...LOOK, ...look } });
  const changes = {
    'larger type': restyle({ fontSize: 28 }),
    rotation: () => host.resize(...ON_ITS_SIDE),
    "the publisher's font, small and justified": restyle({ fontSize: 14, fontFamily: null, justify: true }),
    'rotating back': () => host.resize(...UPRIGHT),
    'the first type again': restyle({}),
  };
  const faults = [];
  for (const [name, change] of Object.entries(changes)) {
    await host.nextPage(change);
    faults.push(...lostPlace(kept, name));
  }
  return { faults, kept };
}

export async function turnPages(count: number): Promise<void> {
  for (let turned = 0; turned < count; turned++) await turn(1);
}

/** Turns to the end of the book, and counts the frames drawn meanwhile that had no text on screen. */
export async function blankFramesToTheEnd(): Promise<number> {
  const nextFrame = () => new Promise(requestAnimationFrame);
  let blank = 0;
  while (!host.page.atEnd) {
    const before = host.page;
    void turn(1);
    do {
      await nextFrame();
      if (!shownFrames().some((frame) => sightOf(frame).look().length)) blank++;
    } while (host.page === before);
  }
  return blank;
}

import type { Face, FontFile } from '../protocol';

interface Offer {
  /** Matches a character that the file has. */
  covers: RegExp;
  make(): FontFace;
  font?: FontFace;
}

const coverageOf = ({ unicodeRange }: FontFile): RegExp =>
  new RegExp(`[${unicodeRange.replace(/(?:U\+)?([\dA-F]+),?/g, '\\u{$1}')}]`, 'u');

/** The bundled faces. A font costs a parse of its whole data URL, so each is made when a text first calls for it. */
export class Fonts {
  private readonly families = new Map<string, Offer[]>();
  /** Settles when the font that most text is set in has loaded, for every face. */
  ready: Promise<unknown> = Promise.resolve();

  add({ family, files }: Face): void {
    if (this.families.has(family)) return;
    const offers: Offer[] = files.map((file) => ({
      covers: coverageOf(file),
      make: () => new FontFace(family, `url("${file.url}")`, file),
    }));
    this.families.set(family, offers);
    offers[0]!.font = offers[0]!.make();
    this.ready = Promise.allSettled([this.ready, offers[0]!.font.load()]);
  }

  lend(document: Document, text: string): void {
    for (const offer of [...this.families.values()].flat()) {
      if (offer.covers.test(text)) document.fonts.add((offer.font ??= offer.make()));
    }
  }
}

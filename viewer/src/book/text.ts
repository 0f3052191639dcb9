/** A part's text without a DOM. Prepared parts are well formed and hold no comments or scripts, so tags are regular. */
import { decode } from 'html-entities';

const TAG = /<(\/?)([\w:-]+)(?:"[^"]*"|[^">])*>/g;
const CONTAINERS = /^(section|article|div|main|aside|header|footer|nav|hgroup|figure|table|thead|tbody|tfoot)$/;
const BLOCKS = /^(p|h[1-6]|ul|ol|dl|pre|blockquote|tr|caption|figcaption|address|details)$/;
/** What converters put in a formula's `alttext` when they have no words for it. */
const SAYS_NOTHING = /^\s*(math|equation|formula)?\s*$|\b(not |un)available\b|^no alt/i;

export const bodyOf = (html: string): string =>
  html.slice(html.indexOf('>', html.indexOf('<body')) + 1, html.lastIndexOf('</body>'));

/** The same string as `textContent` gives. */
export const textOf = (markup: string): string => decode(markup.replace(TAG, ''));

/** Markup with what native text cannot draw put plainly: a formula as its words, a drawing as its picture or words. */
export function plainMarkup(markup: string): string {
  return markup
    .replace(/<(rt|rp|annotation|annotation-xml)\b[^]*?<\/\1>/g, '')
    .replace(/<(math|svg)\b[^]*?<\/\1>/g, (whole) => {
      const picture = /<image\b[^>]*href="([^"]*)"/.exec(whole);
      if (picture) return `<img src="${picture[1]}"/>`;
      const words = / alttext="([^"]*)"/.exec(whole)?.[1] ?? '';
      return SAYS_NOTHING.test(words) ? whole.replace(TAG, ' ') : words;
    });
}

export interface Block {
  markup: string;
  offset: number;
}

/** A part cut into paragraphs and the like, each with its offset. */
export function blocksOf(html: string): Block[] {
  const body = bodyOf(html);
  const blocks: Block[] = [];
  let [from, offset, depth] = [0, 0, 0];
  const cut = (end: number, resume = end): void => {
    const markup = body.slice(from, end);
    const text = textOf(markup);
    if (text.trim() || /<(img|image|hr)\b/.test(markup)) blocks.push({ markup, offset });
    offset += text.length;
    from = resume;
  };
  for (const { 0: tag, 1: closes, 2: name = '', index } of body.matchAll(TAG)) {
    if (!depth && CONTAINERS.test(name)) cut(index, index + tag.length);
    else if (!tag.endsWith('/>')) {
      if (!closes && !depth && BLOCKS.test(name)) cut(index);
      depth += closes ? -1 : 1;
      if (closes && !depth && BLOCKS.test(name)) cut(index + tag.length);
    }
  }
  cut(body.length);
  return blocks;
}

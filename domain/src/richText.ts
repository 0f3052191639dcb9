// Staff write introductions and notices in a small subset of Markdown. It is parsed into data and drawn as text, so
// nothing in it can run: HTML stays as typed, and a link can only lead to a web page, a mail or a call.

export interface Span {
  text: string;
  bold?: boolean;
  italic?: boolean;
  href?: string;
}

export interface Block {
  kind: 'paragraph' | 'heading' | 'item';
  /** An item's bullet or number. */
  marker?: string;
  spans: Span[];
}

export const RICH_TEXT_HINT = '**bold**, *italic*, [a link](https://example.org), "## " for a heading, "- " for a list';

const INLINE =
  /\*\*([^*\s](?:[^*\n]*[^*\s])?)\*\*|\*([^*\s](?:[^*\n]*[^*\s])?)\*|\[([^[\]\n]+)\]\(((?:https?:\/\/|mailto:|tel:)[^\s()[\]]+)\)/i;

function parseSpans(text: string): Span[] {
  // Splitting at a pattern with four groups gives plain text, then the four groups of a match, and so on.
  const parts = text.split(INLINE);
  const spans: Span[] = [];
  for (let at = 0; at < parts.length; at += 5) {
    const [plain, bold, italic, label, href] = parts.slice(at, at + 5);
    if (plain) spans.push({ text: plain });
    if (bold) spans.push({ text: bold, bold: true });
    if (italic) spans.push({ text: italic, italic: true });
    if (label) spans.push({ text: label, href });
  }
  return spans;
}

/** Every line that is not blank is a block of its own. */
export function parseRichText(source: string): Block[] {
  const lines = source.split(/[\r\n]+/).map((line) => line.trim());
  return lines.filter(Boolean).map((line) => {
    const [start = '', hashes, number] = /^(?:(#{1,6})|(\d{1,2})[.)]|[-*•])\s+/.exec(line) ?? [];
    const spans = parseSpans(line.slice(start.length));
    if (!start) return { kind: 'paragraph', spans };
    return hashes ? { kind: 'heading', spans } : { kind: 'item', marker: number ? `${number}.` : '•', spans };
  });
}

/** The first paragraph without its formatting, cut at a word if it is longer than `maxLength`. */
export function openingText(source: string, maxLength: number): string {
  const paragraph = parseRichText(source).find(({ kind }) => kind === 'paragraph');
  const text = paragraph?.spans.map((span) => span.text).join('') ?? '';
  return text.length <= maxLength ? text : `${text.slice(0, maxLength).replace(/\s+\S*$|[\ud800-\udbff]$/, '')}…`;
}

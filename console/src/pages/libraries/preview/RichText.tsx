import { parseRichText } from '@library/domain/richText';
import type { ReactElement } from 'react';

/** Staff text, drawn as text. Its links only look like links, so that a click cannot leave the editor. */
export function RichText({ source }: { source: string }): ReactElement[] {
  return parseRichText(source).map(({ kind, marker, spans }, line) => (
    <p key={line} className={kind === 'heading' ? 'text-base font-semibold' : marker && 'pl-4 -indent-3'}>
      {marker && `${marker} `}
      {spans.map(({ text, bold, italic, href }, at) => (
        <span key={at} title={href} className={bold ? 'font-bold' : italic ? 'italic' : href && 'link'}>
          {text}
        </span>
      ))}
    </p>
  ));
}

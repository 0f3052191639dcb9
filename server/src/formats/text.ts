import { TextDecoder } from 'node:util';
import { invalid } from '@library/domain/errors';

export type Bytes = AsyncIterable<Buffer> | Iterable<Buffer>;

function decoderFor(encoding: string): TextDecoder {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw invalid(`"${encoding}" is not an encoding. --encoding takes names such as windows-1252, utf-16le or euc-kr.`);
  }
}

/** A file's text, piece by piece and without its byte order mark. */
export async function* decodeText(bytes: Bytes, encoding = 'utf-8'): AsyncGenerator<string> {
  const decoder = decoderFor(encoding);
  const decode = (chunk?: Buffer): string => {
    try {
      const text = decoder.decode(chunk, { stream: chunk !== undefined });
      if (!text.includes('\0')) return text;
    } catch {
      // Refused below, like the NUL characters of a file that is not text in this encoding.
    }
    throw invalid(
      `The file is not ${decoder.encoding.toUpperCase()} text. Name its encoding with --encoding (Encoding in the ` +
        'console), such as windows-1252 or utf-16le, or save it from the spreadsheet as "CSV UTF-8".',
    );
  };
  for await (const chunk of bytes) yield decode(chunk);
  yield decode();
}

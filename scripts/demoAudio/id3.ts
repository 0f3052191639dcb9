/** Text frames by their ID3 names, such as `TIT2` for the title; and chapters, with their starts in seconds. */
export type Id3Fields = Partial<Record<`T${string}`, string>> & { chapters?: [title: string, start: number][] };

const syncSafe = (size: number): Buffer => Buffer.from([21, 14, 7, 0].map((shift) => (size >> shift) & 0x7f));

function frame(name: string, ...pieces: Buffer[]): Buffer {
  const body = Buffer.concat(pieces);
  return Buffer.concat([Buffer.from(name), syncSafe(body.length), Buffer.alloc(2), body]);
}

const textFrame = (name: string, text: string): Buffer => frame(name, Buffer.from(`\x03${text}`));

/** An ID3v2.4 tag, to put before an MP3's sound. */
export function id3Tag({ chapters = [], ...texts }: Id3Fields): Buffer {
  const chapterFrames = chapters.map(([title, start], index) => {
    const times = Buffer.alloc(16, 0xff);
    times.writeUInt32BE(start * 1000, 0);
    times.writeUInt32BE((chapters[index + 1]?.[1] ?? start) * 1000, 4);
    return frame('CHAP', Buffer.from(`c${index}\0`), times, textFrame('TIT2', title));
  });
  const frames = Buffer.concat([
    ...Object.entries(texts).map(([name, text]) => textFrame(name, text!)),
    ...chapterFrames,
  ]);
  return Buffer.concat([Buffer.from('ID3\x04\0\0'), syncSafe(frames.length), frames]);
}

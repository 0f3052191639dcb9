/**
 * A prepared audiobook: a zip with no folders that holds `manifest.json` (an `AudiobookManifest`) and the tracks,
 * `track-N.mp3` or `track-N.m4a`, stored uncompressed. Times are in seconds.
 */
export const AUDIOBOOK_VERSION = 1;

export interface AudioTrack {
  file: string;
  mimeType: 'audio/mpeg' | 'audio/mp4';
  /** Where the track starts in the whole book: the duration of the earlier tracks. */
  start: number;
  duration: number;
}

/** A chapter lies within one track. The chapters are in order and cover the book without a gap. */
export interface AudioChapter {
  title: string;
  /** An index into `tracks`. */
  track: number;
  /** Where the chapter starts in the whole book. Less its track's `start`, that is the place in the file. */
  start: number;
  duration: number;
}

export interface AudiobookManifest {
  kind: 'audiobook';
  version: typeof AUDIOBOOK_VERSION;
  title: string;
  author: string;
  /** Empty when unknown. */
  narrator: string;
  duration: number;
  /** Neither list is ever empty. */
  tracks: AudioTrack[];
  chapters: AudioChapter[];
  /** A picture in the zip. */
  cover?: string;
}

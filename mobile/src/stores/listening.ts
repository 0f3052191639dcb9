import type { AudiobookManifest } from '@library/domain/audiobook';
import { create } from 'zustand';
import { keptStore } from './kept';

export const SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2];
export const SKIP_SECONDS = 15;

interface Listening {
  speed: number;
  /** Seconds into the whole book, by `placeKey`. A place outlives the loan, so that a second loan resumes. */
  places: Record<string, { lastPosition: number; duration: number }>;
}

export const useListening = keptStore<Listening>('listening', { speed: 1, places: {} });

export const placeKey = ({ memberId, titleId }: { memberId: string; titleId: string }): string =>
  `${memberId}/${titleId}`;

/** An audiobook that is ready to play. It stays open when its screen closes, until another opens or its loan ends. */
export interface OpenAudiobook {
  localPath: string;
  manifest: AudiobookManifest;
  setPlaying(playing: boolean): void;
  seek(position: number): void;
  close(): void;
}

export interface Playback {
  book: OpenAudiobook | null;
  /** Seconds into the whole book. */
  position: number;
  playing: boolean;
  failed: boolean;
}

export const NO_PLAYBACK: Playback = { book: null, position: 0, playing: false, failed: false };
export const usePlayback = create<Playback>(() => NO_PLAYBACK);

/** Players stop a little short of the place asked for, which must still count as that chapter. */
const SLACK_SECONDS = 0.25;

/** Which of some chapters or tracks holds a position. */
export function indexAt(parts: { start: number }[], position: number): number {
  return Math.max(0, parts.filter(({ start }) => start <= position + SLACK_SECONDS).length - 1);
}

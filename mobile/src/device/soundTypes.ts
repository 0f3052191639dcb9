export interface SoundEvents {
  /** About twice a second while playing, and whenever playing starts or stops, as from the lock screen. */
  onStatus(seconds: number, playing: boolean): void;
  onEnded(): void;
  onError(): void;
}

export interface NowPlaying {
  title: string;
  artist: string;
  albumTitle: string;
  artworkUrl?: string;
}

/** One audio file at a time, which goes on playing with the screen locked. */
export interface Sound {
  /** Moves to a place in a file, loading it if it is another one. */
  cue(url: string, seconds: number): void;
  setPlaying(playing: boolean): void;
  setSpeed(speed: number): void;
  showOnLockScreen(nowPlaying: NowPlaying): void;
  release(): void;
}

import type { AudiobookManifest } from '@library/domain/audiobook';
import { MANIFEST_FILE } from '@library/domain/book';
import { openBookFiles, savedCoverUri } from '../device/bookFiles';
import { createSound } from '../device/sound';
import {
  indexAt,
  NO_PLAYBACK,
  placeKey,
  useListening,
  usePlayback,
  type OpenAudiobook,
  type Playback,
} from './listening';
import { shelfItem, useShelf } from './shelf';
import type { ReadyShelfItem } from './shelfRules';
import { checkExpiry } from './shelfUpkeep';

const SAVED_EVERY_SECONDS = 5;

async function load(item: ReadyShelfItem): Promise<void> {
  const { loanId, localPath, title } = item;
  const files = await openBookFiles(localPath);
  const manifest: AudiobookManifest = JSON.parse(await files.text(MANIFEST_FILE));
  const { tracks, chapters, duration } = manifest;
  const urls = await Promise.all(tracks.map(({ file }) => files.url(file)));
  const artworkUrl = await savedCoverUri(localPath);
  let saved = useListening.getState().places[placeKey(item)]?.lastPosition ?? 0;
  let track = 0;
  let chapterShown: number | undefined;

  function save(): void {
    const { position } = usePlayback.getState();
    if (position === saved) return;
    saved = position;
    useListening.setState(({ places }) => ({
      places: { ...places, [placeKey(item)]: { lastPosition: saved, duration } },
    }));
  }

  function update(change: Partial<Playback>): void {
    usePlayback.setState(change);
    const { position, playing } = usePlayback.getState();
    if (!playing || Math.abs(position - saved) >= SAVED_EVERY_SECONDS) save();
    const chapter = indexAt(chapters, position);
    if (!playing || chapter === chapterShown) return;
    chapterShown = chapter;
    sound.showOnLockScreen({
      title: chapters[chapter]!.title,
      albumTitle: title.title,
      artist: title.author,
      artworkUrl,
    });
  }

  function seek(wanted: number, playing = usePlayback.getState().playing): void {
    const position = Math.min(Math.max(0, wanted), duration);
    const goesOn = playing && position < duration;
    track = indexAt(tracks, position);
    sound.cue(urls[track]!, Math.max(0, position - tracks[track]!.start));
    sound.setPlaying(goesOn);
    update({ position, playing: goesOn, failed: false });
    save();
  }

  function setPlaying(playing: boolean): void {
    const { position, failed } = usePlayback.getState();
    if (playing && (failed || position >= duration)) return seek(position < duration ? position : 0, true);
    sound.setPlaying(playing);
    update({ playing });
  }

  const sound = await createSound({
    onStatus(seconds, playing) {
      // A file may be a little shorter than its stated length, and a finished book stays finished.
      if (playing || usePlayback.getState().position < duration)
        update({ position: Math.min(tracks[track]!.start + seconds, duration), playing });
      // Android's timers stop while the screen is locked, but these reports go on.
      checkExpiry();
    },
    onEnded() {
      if (usePlayback.getState().position < duration) seek(tracks[track + 1]?.start ?? duration, true);
    },
    onError: () => update({ playing: false, failed: true }),
  });

  const closeIfGone = (): void => void (shelfItem(loanId)?.localPath !== localPath && book.close());
  const watchers = [
    useShelf.subscribe(closeIfGone),
    useListening.subscribe(({ speed }, before) => speed !== before.speed && sound.setSpeed(speed)),
  ];
  const book: OpenAudiobook = {
    localPath,
    manifest,
    setPlaying,
    seek,
    close() {
      save();
      for (const stop of watchers) stop();
      sound.release();
      files.close();
      usePlayback.setState(NO_PLAYBACK);
    },
  };
  usePlayback.getState().book?.close();
  sound.setSpeed(useListening.getState().speed);
  seek(saved, false);
  usePlayback.setState({ book });
  closeIfGone();
}

/** Opens an audiobook, paused at the member's place, unless it is open already. */
export async function openAudiobook(item: ReadyShelfItem): Promise<void> {
  if (usePlayback.getState().book?.localPath !== item.localPath) await load(item);
}

// expo-audio's web build makes a new element for each file, which a browser will not start without another tap.
import type { Sound, SoundEvents } from './soundTypes';

export async function createSound({ onStatus, onEnded, onError }: SoundEvents): Promise<Sound> {
  const audio = new Audio();
  const released = new AbortController();
  const on = (event: string, listener: () => void): void =>
    audio.addEventListener(event, listener, { signal: released.signal });
  const report = (): void => {
    if (audio.readyState > audio.HAVE_NOTHING && !audio.ended) onStatus(audio.currentTime, !audio.paused);
  };
  for (const event of ['timeupdate', 'play', 'pause']) on(event, report);
  on('ended', onEnded);
  on('error', onError);

  return {
    cue(url, seconds) {
      if (audio.src !== url || audio.error) audio.src = url;
      audio.currentTime = seconds;
    },
    setPlaying(playing) {
      if (!playing) audio.pause();
      else audio.play().catch(({ name }: Error) => name === 'NotAllowedError' && report());
    },
    setSpeed(speed) {
      audio.defaultPlaybackRate = audio.playbackRate = speed;
    },
    showOnLockScreen({ title, artist, albumTitle, artworkUrl }) {
      const artwork = artworkUrl ? [{ src: artworkUrl }] : [];
      navigator.mediaSession.metadata = new MediaMetadata({ title, artist, album: albumTitle, artwork });
    },
    release() {
      released.abort();
      audio.removeAttribute('src');
      audio.load();
      navigator.mediaSession.metadata = null;
    },
  };
}

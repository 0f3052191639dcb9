import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Sound, SoundEvents } from './soundTypes';

export async function createSound({ onStatus, onEnded, onError }: SoundEvents): Promise<Sound> {
  // Lock-screen controls need `doNotMix`.
  await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
  // An active session lets iOS start the next track while the phone is locked.
  const player = createAudioPlayer(null, { updateInterval: 500, keepAudioSessionActive: true });
  let source: string | undefined;
  let speed = 1;
  let wantsToPlay = false;
  let onLockScreen = false;
  /** The place being moved to. Until the player is there, what it reports is out of date. */
  let target: { seconds: number; sought: boolean } | undefined;

  async function reachTarget(): Promise<void> {
    const mine = target;
    if (!mine || mine.sought || !player.isLoaded) return;
    mine.sought = true;
    // Without tolerances of zero, iOS may land anywhere near.
    await player.seekTo(mine.seconds, 0, 0);
    if (target !== mine) return;
    target = undefined;
    player.setPlaybackRate(speed, 'high');
    if (wantsToPlay) player.play();
  }

  const listening = player.addListener('playbackStatusUpdate', ({ error, didJustFinish, playing }) => {
    if (error) {
      source = target = undefined;
      onError();
    } else if (target) reachTarget().catch(onError);
    else if (didJustFinish) onEnded();
    else onStatus(player.currentTime, playing || player.playing);
  });

  return {
    cue(url, seconds) {
      target = { seconds, sought: false };
      if (url !== source) {
        player.pause();
        player.replace({ uri: (source = url) });
      }
      reachTarget().catch(onError);
    },
    setPlaying(playing) {
      wantsToPlay = playing;
      if (!playing) player.pause();
      else if (!target) player.play();
    },
    setSpeed: (chosen) => player.setPlaybackRate((speed = chosen), 'high'),
    showOnLockScreen(nowPlaying) {
      // Without this, Android stops the sound after about three minutes in the background.
      if (onLockScreen) player.updateLockScreenMetadata(nowPlaying);
      else player.setActiveForLockScreen(true, nowPlaying, { showSeekBackward: true, showSeekForward: true });
      onLockScreen = true;
    },
    release() {
      target = undefined;
      listening.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}

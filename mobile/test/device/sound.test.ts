import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createSound } from '../../src/device/sound';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const METHODS = ['play', 'pause', 'setPlaybackRate', 'remove', 'release'];
const LOCK_SCREEN = ['setActiveForLockScreen', 'updateLockScreenMetadata', 'clearLockScreenControls'];

async function open() {
  const player = {
    ...Object.fromEntries([...METHODS, ...LOCK_SCREEN].map((name) => [name, jest.fn()])),
    isLoaded: false,
    currentTime: 0,
    replace: jest.fn(() => Object.assign(player, { isLoaded: false, currentTime: 0 })),
    seekTo: jest.fn(async (seconds) => void (player.currentTime = seconds)),
    addListener: jest.fn(() => ({ remove() {} })),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const events = { onStatus: jest.fn(), onEnded: jest.fn(), onError: jest.fn() };
  const sound = await createSound(events);
  async function report(status = {}) {
    player.isLoaded = status.isLoaded ?? true;
    player.addListener.mock.lastCall[1](status);
    await new Promise(setImmediate);
  }
  return { player, events, sound, report };
}

test('a track is heard only once it is loaded and at its place, so loading never loses the place', async () => {
  const { player, events, sound, report } = await open();
  sound.setSpeed(1.5);
  sound.cue('file:///track-1.mp3', 90);
  sound.setPlaying(true);
  await report({ isLoaded: false });
  expect(player.play).not.toHaveBeenCalled();

  await report();
  expect(player.seekTo.mock.calls).toEqual([[90, 0, 0]]);
  expect(player.setPlaybackRate).toHaveBeenLastCalledWith(1.5, 'high');
  expect(player.play).toHaveBeenCalledTimes(1);
  await report({ playing: true });
  expect(events.onStatus.mock.calls).toEqual([[90, true]]);

  sound.cue('file:///track-1.mp3', 105);
  await report();
  expect(player.replace).toHaveBeenCalledTimes(1);
  await report({ didJustFinish: true });
  expect(events.onEnded).toHaveBeenCalledTimes(1);
});

test('a file that failed is loaded afresh at the next try', async () => {
  const { player, events, sound, report } = await open();
  sound.cue('file:///track-1.mp3', 0);
  await report({ error: 'Source error', isLoaded: false });
  expect(events.onError).toHaveBeenCalledTimes(1);
  sound.cue('file:///track-1.mp3', 0);
  expect(player.replace).toHaveBeenCalledTimes(2);
});

test('it plays on behind the lock screen, which names each chapter until the book is closed', async () => {
  const { player, sound } = await open();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  for (const title of ['One', 'Two']) sound.showOnLockScreen({ title });
  expect(player.setActiveForLockScreen.mock.calls).toEqual([[true, { title: 'One' }, expect.anything()]]);
  expect(player.updateLockScreenMetadata.mock.calls).toEqual([[{ title: 'Two' }]]);
  sound.release();
  expect(player.clearLockScreenControls).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});

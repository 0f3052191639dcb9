import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

// Changes run in turn, so that a quick leave and return never takes full brightness for the level to go back to.
let lastChange: Promise<unknown> = Promise.resolve();

function inTurn(change: () => Promise<void>): void {
  // A screen that will not change its brightness still shows the card.
  lastChange = lastChange.then(change).catch(() => {});
}

/** Turns the screen to full brightness, and returns the function that puts it back. */
export function boostBrightness(): () => void {
  let before: number | undefined;
  inTurn(async () => {
    before = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  return () =>
    inTurn(async () => {
      // Android overrides the level for this app only, and has to be told to follow the system again.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else if (before !== undefined) await Brightness.setBrightnessAsync(before);
    });
}

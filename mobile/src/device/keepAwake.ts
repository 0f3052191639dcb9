import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'reading';

/** Keeps the screen on. A browser may refuse, and lets go whenever its tab is hidden. */
export function useScreenAwake(): void {
  useEffect(() => {
    const hold = (): void => void activateKeepAwakeAsync(TAG).catch(() => {});
    hold();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      returns.remove();
      deactivateKeepAwake(TAG).catch(() => {});
    };
  }, []);
}

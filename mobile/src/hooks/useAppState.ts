import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription?.remove();
}

/** `inactive` is iOS's state under a system prompt or in the app switcher. */
export function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribe, () => AppState.currentState);
}

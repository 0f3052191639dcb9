import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The phone's clock in milliseconds, renewed every `intervalMs` and on coming to the foreground. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, intervalMs);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      foreground?.remove();
    };
  }, [intervalMs]);
  return now;
}

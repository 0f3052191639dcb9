import { MINUTE_MS } from '@library/domain/limits';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const thisMinute = (): number => Date.now() - (Date.now() % MINUTE_MS);

/** The start of the current minute, renewed as the clock turns, so that a library is never shown open after it closes. */
export function useMinute(): number {
  const [minute, setMinute] = useState(thisMinute);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      clearTimeout(timer);
      setMinute(thisMinute());
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    tick();
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      foreground?.remove();
    };
  }, []);
  return minute;
}

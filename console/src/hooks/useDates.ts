import { useMemo } from 'react';
import { useRegion } from './useRegion';

type Spell = (instant: string) => string;

/** Spells instants in the region's time zone: `day` as "6 Jan 2027", `moment` as "6 Jan 2027, 14:05". */
export function useDates(): { day: Spell; moment: Spell } {
  const timeZone = useRegion()?.timeZone;
  return useMemo(() => {
    const spell = (timeStyle?: 'short'): Spell => {
      const format = new Intl.DateTimeFormat('en-GB', { timeZone, dateStyle: 'medium', timeStyle });
      return (instant) => format.format(new Date(instant));
    };
    return { day: spell(), moment: spell('short') };
  }, [timeZone]);
}

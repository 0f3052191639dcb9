import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { queries } from '../api/queries';
import { confirmOwner, hasBiometrics } from '../device/biometrics';
import { keyValue } from '../device/keyValue';

const KEY = 'card-lock';

/** Whether this phone asks for biometrics before showing the card, and whether it could. */
export function useCardLock(): UseQueryResult<{ on: boolean; possible: boolean }> {
  return useQuery({
    queryKey: [KEY],
    queryFn: async () => ({ on: (await keyValue.getItem(KEY)) === 'on', possible: await hasBiometrics() }),
  });
}

/** Switching the lock either way takes the owner's face or finger. */
export function useSwitchCardLock(): UseMutationResult<void, Error, boolean> {
  return useMutation({
    mutationFn: async (on) => {
      if (!(await confirmOwner(on ? 'Lock your library card' : 'Stop locking your library card'))) return;
      await keyValue.setItem(KEY, on ? 'on' : 'off');
      await queries.invalidateQueries({ queryKey: [KEY] });
    },
  });
}

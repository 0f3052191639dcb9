import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isOffline } from '../api/http';
import { PERSONAL_KEY, queries } from '../api/queries';

/**
 * A change to loans or reservations. It stays pending until the member's lists and the title are current again, also
 * after a refusal, which often means that what was showing is out of date.
 */
export function useLendingChange<Answer, Input>(
  change: (input: Input) => Promise<Answer>,
  onSuccess?: (answer: Answer) => unknown,
): UseMutationResult<Answer, Error, Input> {
  return useMutation({
    mutationFn: change,
    onSuccess,
    onSettled: async (_answer, error) => {
      if (isOffline(error)) return;
      const renew = (key: string): Promise<void> => queries.invalidateQueries({ queryKey: [key] });
      ['search', 'works'].forEach(renew);
      await Promise.all([PERSONAL_KEY, 'title'].map(renew));
    },
  });
}

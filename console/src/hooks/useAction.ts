import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { refreshAll } from '../api/queries';
import { toast } from './toasts';

/** A change made by one button. It toasts `done` or the failure, and refreshes what is showing. */
export function useAction<Input = void, Answer = unknown>(
  change: (input: Input) => Promise<Answer>,
  done?: string,
): UseMutationResult<Answer, Error, Input> {
  return useMutation({
    mutationFn: change,
    onSuccess: () => void (done && toast(done)),
    onError: (error) => toast(error.message, 'bad'),
    onSettled: () => void refreshAll(),
  });
}

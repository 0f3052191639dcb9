import type { PasskeyCount } from '@library/domain/schemas/passkey';
import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { countPasskeys } from '../api/accounts';
import { PERSONAL_KEY } from '../api/queries';
import { passkeysWork } from '../device/passkeys';
import { useMember } from './useMember';

type Change = () => Promise<PasskeyCount | null>;

interface Passkeys {
  /** Undefined for a guest, on a device without passkeys, and until the server has answered. */
  count: number | undefined;
  /** Runs `addPasskey` or `removePasskeys`. */
  change: UseMutationResult<PasskeyCount | null, Error, Change>;
}

export function usePasskeys(): Passkeys {
  const member = useMember();
  const queries = useQueryClient();
  const queryKey = [PERSONAL_KEY, member?.id, 'passkeys'];
  const { data } = useQuery({ queryKey, queryFn: countPasskeys, enabled: member !== null && passkeysWork() });
  const change = useMutation({
    mutationFn: (run: Change) => run(),
    onSuccess: (answer) => answer && queries.setQueryData(queryKey, answer),
  });
  return { count: data?.count, change };
}

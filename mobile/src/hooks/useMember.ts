import type { Member } from '@library/domain/schemas/member';
import { useSession } from '../stores/session';

/** The signed-in member, or null for a guest. */
export function useMember(): Member | null {
  return useSession(({ token, member }) => (token ? member : null));
}

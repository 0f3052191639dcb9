import type { Loan } from '@library/domain/schemas/loan';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { currentLoansKey, fetchCurrentLoans } from '../api/loans';
import { KEPT_OFFLINE } from '../api/queries';
import { useMember } from './useMember';

/** The member's active and overdue loans, soonest due first. It asks nothing for a guest. */
export function useCurrentLoans(): UseQueryResult<Loan[]> {
  const member = useMember();
  return useQuery({
    queryKey: currentLoansKey(member?.id),
    queryFn: fetchCurrentLoans,
    enabled: member !== null,
    ...KEPT_OFFLINE,
  });
}

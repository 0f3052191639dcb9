import type { Loan } from '@library/domain/schemas/loan';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { currentLoansQuery } from '../api/loans';
import { useMember } from './useMember';

/** The member's active and overdue loans, soonest due first. It asks nothing for a guest. */
export function useCurrentLoans(): UseQueryResult<Loan[]> {
  return useQuery(currentLoansQuery(useMember()?.id));
}

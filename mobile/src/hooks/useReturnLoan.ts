import type { Loan } from '@library/domain/schemas/loan';
import type { UseMutationResult } from '@tanstack/react-query';
import { currentLoansKey, returnLoan } from '../api/loans';
import { queries } from '../api/queries';
import { useLendingChange } from './useLendingChange';

/** Returns an e-loan early, by its id. The loan leaves the current loans at once, and My Shelf follows those. */
export function useReturnLoan(): UseMutationResult<Loan, Error, string> {
  return useLendingChange(returnLoan, ({ id, memberId }) =>
    queries.setQueryData<Loan[]>(currentLoansKey(memberId), (loans) => loans?.filter((loan) => loan.id !== id)),
  );
}

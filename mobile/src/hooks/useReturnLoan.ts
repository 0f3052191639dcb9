import type { Loan } from '@library/domain/schemas/loan';
import type { UseMutationResult } from '@tanstack/react-query';
import { returnLoan } from '../api/loans';
import { removeFromShelf } from '../stores/shelf';
import { useLendingChange } from './useLendingChange';

/** Returns an e-loan early, by its id, and takes it off My Shelf. */
export function useReturnLoan(): UseMutationResult<Loan, Error, string> {
  return useLendingChange(returnLoan, ({ id }) => removeFromShelf(id));
}

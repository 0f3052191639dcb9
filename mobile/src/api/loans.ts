import type { CardToken } from '@library/domain/schemas/card';
import type { List, Page } from '@library/domain/schemas/common';
import type { Loan } from '@library/domain/schemas/loan';
import type { UseQueryOptions } from '@tanstack/react-query';
import { getJson, postJson } from './http';
import { KEPT_OFFLINE, PERSONAL_KEY } from './queries';

export const currentLoansKey = (memberId: string | undefined): unknown[] => [PERSONAL_KEY, memberId, 'loans'];

export const currentLoansQuery = (memberId: string | undefined): UseQueryOptions<Loan[]> => ({
  queryKey: currentLoansKey(memberId),
  queryFn: async () => (await getJson<List<Loan>>('/me/loans')).items,
  enabled: memberId !== undefined,
  ...KEPT_OFFLINE,
});

export const fetchLoanHistory = (page: number): Promise<Page<Loan>> => getJson('/me/loans/history', { page });

export const borrowTitle = (titleId: string): Promise<Loan> => postJson('/loans', { titleId });

export const returnLoan = (loanId: string): Promise<Loan> => postJson(`/loans/${loanId}/return`);

export const fetchCardToken = (): Promise<CardToken> => getJson('/me/card-token');

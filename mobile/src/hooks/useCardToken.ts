import { CARD_TOKEN_SECONDS } from '@library/domain/limits';
import type { CardToken } from '@library/domain/schemas/card';
import type { Member } from '@library/domain/schemas/member';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchCardToken } from '../api/loans';
import { KEPT_OFFLINE, PERSONAL_KEY } from '../api/queries';

// A second early, so that the next token is on screen before this one is refused.
const RENEW_MS = (CARD_TOKEN_SECONDS - 1) * 1000;
const RETRY_MS = 10_000;

/** The card's token, renewed while it is showing. Until there is one, the token that came with sign-in stands in. */
export function useCardToken({ id, cardToken, cardTokenExpiresAt }: Member): UseQueryResult<CardToken> {
  return useQuery({
    queryKey: [PERSONAL_KEY, id, 'card'],
    queryFn: fetchCardToken,
    initialData: cardToken && cardTokenExpiresAt ? { cardToken, cardTokenExpiresAt } : undefined,
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : RENEW_MS),
    ...KEPT_OFFLINE,
  });
}

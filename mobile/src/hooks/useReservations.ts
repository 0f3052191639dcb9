import type { Reservation } from '@library/domain/schemas/reservation';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PERSONAL_KEY } from '../api/queries';
import { fetchReservations } from '../api/reservations';
import { useMember } from './useMember';

export const isOpen = ({ state }: Reservation): boolean => state === 'waiting' || state === 'ready';

/** The member's open reservations and then the lately ended ones. It asks nothing for a guest. */
export function useReservations(): UseQueryResult<Reservation[]> {
  const member = useMember();
  return useQuery({
    queryKey: [PERSONAL_KEY, member?.id, 'reservations'],
    queryFn: fetchReservations,
    enabled: member !== null,
  });
}

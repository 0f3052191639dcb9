import type { List } from '@library/domain/schemas/common';
import type { Reservation, ReservationDraft } from '@library/domain/schemas/reservation';
import { getJson, http, postJson } from './http';

export const fetchReservations = async (): Promise<Reservation[]> =>
  (await getJson<List<Reservation>>('/me/reservations')).items;

export const placeReservation = (draft: ReservationDraft): Promise<Reservation> => postJson('/reservations', draft);

export const cancelReservation = async (id: string): Promise<Reservation> =>
  (await http.delete<Reservation>(`/reservations/${id}`)).data;

import { idParams, listOf } from '@library/domain/schemas/common';
import { reservationDraftSchema, reservationSchema } from '@library/domain/schemas/reservation';
import type { Routes } from '../../http/types';
import { cancelReservation, ownReservations, reserve } from '../../services/lending/reservations';
import { inTitleTurn } from './titleTurn';

const tags = ['Reservations'];
const config = { access: 'member' } as const;

export const reservationRoutes: Routes = async (app, { region }) => {
  app.post(
    '/reservations',
    {
      config,
      schema: {
        tags,
        summary: 'Reserve print, or hold an e-resource',
        description: 'Refused with 409 `reservation_limit`, `already_reserved`, `already_borrowed` or `licence_free`.',
        body: reservationDraftSchema,
        response: { 201: reservationSchema },
      },
    },
    async ({ member, body }, reply) =>
      reply.code(201).send(await inTitleTurn(body.titleId, () => reserve(region, member.id, body))),
  );

  app.delete(
    '/reservations/:id',
    {
      config,
      schema: { tags, summary: 'Cancel a reservation', params: idParams, response: { 200: reservationSchema } },
    },
    ({ member, params }) => cancelReservation(region, member.id, params.id),
  );

  app.get(
    '/me/reservations',
    {
      config,
      schema: {
        tags,
        summary: 'Open reservations, then those that ended in the last 30 days',
        response: { 200: listOf(reservationSchema) },
      },
    },
    async ({ member }) => ({ items: await ownReservations(region, member.id) }),
  );
};

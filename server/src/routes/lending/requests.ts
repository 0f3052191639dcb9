import { idParams, pageOf } from '@library/domain/schemas/common';
import {
  isbnMatchSchema,
  ownRequestsSchema,
  purchaseRequestSchema,
  queuedRequestSchema,
  requestDecisionSchema,
  requestDraftSchema,
  requestQueueQuery,
} from '@library/domain/schemas/request';
import { z } from 'zod';
import type { Routes } from '../../http/types';
import { decideRequest, requestQueue } from '../../services/lending/requestQueue';
import { lookUpIsbn, ownRequests, submitRequest } from '../../services/lending/requests';

const tags = ['Purchase requests'];

export const requestRoutes: Routes = async (app, { region }) => {
  app.get(
    '/isbn/:isbn',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: "The catalogue's record of an ISBN of either length",
        params: z.object({ isbn: z.string() }),
        response: { 200: isbnMatchSchema },
      },
    },
    ({ params }) => lookUpIsbn(region, params.isbn),
  );

  app.post(
    '/requests',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: 'Ask the library to buy a book',
        description: 'Refused with 409 `request_limit`, `already_requested`, or `duplicate_isbn` with `titleId`.',
        body: requestDraftSchema,
        response: { 201: purchaseRequestSchema },
      },
    },
    async ({ member, body }, reply) => reply.code(201).send(await submitRequest(region, member.id, body)),
  );

  app.get(
    '/me/requests',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'Own requests, latest first', response: { 200: ownRequestsSchema } },
    },
    ({ member }) => ownRequests(region, member),
  );

  app.get(
    '/staff/requests',
    {
      config: { access: 'staff' },
      schema: {
        tags,
        summary: "Requests from the members of one's own libraries",
        querystring: requestQueueQuery,
        response: { 200: pageOf(queuedRequestSchema) },
      },
    },
    ({ staff, query }) => requestQueue(region, staff, query),
  );

  app.put(
    '/staff/requests/:id',
    {
      config: { access: 'staff' },
      schema: {
        tags,
        summary: "Set a request's state and the note that its member sees",
        params: idParams,
        body: requestDecisionSchema,
        response: { 200: purchaseRequestSchema },
      },
    },
    ({ staff, params, body }) => decideRequest(region, staff, params.id, body),
  );
};

import { idParams, pageOf } from '@library/domain/schemas/common';
import { loanSchema } from '@library/domain/schemas/loan';
import {
  memberDetailsSchema,
  memberFileSchema,
  memberListingSchema,
  memberQuery,
  newMemberSchema,
} from '@library/domain/schemas/memberAdmin';
import { purchaseRequestSchema } from '@library/domain/schemas/request';
import { reservationSchema } from '@library/domain/schemas/reservation';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { csvResponse, sendCsv } from '../../http/csvDownload';
import type { Routes } from '../../http/types';
import { exportMembers, findMembers } from '../../services/accounts/memberLists';
import * as members from '../../services/accounts/members';
import { doneResponse, sendDone } from './noContent';

const tags = ['Members'];

const memberDataSchema = z.object({
  member: memberFileSchema,
  loans: z.array(loanSchema),
  reservations: z.array(reservationSchema),
  requests: z.array(purchaseRequestSchema),
});

export const memberRoutes: Routes = async (app, { region }) => {
  /** Turns away another library's staff before the body is looked at. */
  async function ownMembersOnly({ staff, params }: FastifyRequest): Promise<void> {
    const id = idParams.safeParse(params).data?.id;
    if (id) await members.requireOwnMember(region, staff, id);
  }

  app.get(
    '/staff/members',
    {
      config: { access: 'staff' },
      schema: {
        tags,
        summary: "Find members of the staff's libraries",
        querystring: memberQuery,
        response: { 200: pageOf(memberListingSchema) },
      },
    },
    ({ staff, query }) => findMembers(region, staff, query),
  );

  app.get(
    '/staff/members.csv',
    {
      config: { access: 'staff' },
      schema: {
        tags,
        summary: 'The same list as CSV',
        querystring: memberQuery.omit({ page: true }),
        response: csvResponse,
      },
    },
    async ({ staff, query }, reply) => sendCsv(reply, 'members', await exportMembers(region, staff, query)),
  );

  app.post(
    '/staff/members',
    {
      config: { access: 'staff' },
      schema: {
        tags,
        summary: 'Add a member, who has yet to consent',
        body: newMemberSchema,
        response: { 201: memberListingSchema },
      },
    },
    async ({ staff, body }, reply) => reply.code(201).send(await members.addMember(region, staff, body)),
  );

  app.get(
    '/staff/members/:id',
    {
      config: { access: 'staff' },
      schema: {
        tags,
        summary: 'A member, with their consent decisions',
        params: idParams,
        response: { 200: memberFileSchema },
      },
    },
    async ({ staff, params }) => members.memberFile(region, await members.requireOwnMember(region, staff, params.id)),
  );

  app.put(
    '/staff/members/:id',
    {
      config: { access: 'staff' },
      onRequest: ownMembersOnly,
      schema: {
        tags,
        summary: 'Edit a member',
        params: idParams,
        body: memberDetailsSchema,
        response: { 200: memberListingSchema },
      },
    },
    ({ staff, params, body }) => members.editMember(region, staff, params.id, body),
  );

  app.put(
    '/staff/members/:id/status',
    {
      config: { access: 'staff' },
      onRequest: ownMembersOnly,
      schema: {
        tags,
        summary: 'Suspend or reinstate a member',
        params: idParams,
        body: memberListingSchema.pick({ status: true }),
        response: { 200: memberListingSchema },
      },
    },
    ({ staff, params, body }) => members.setMemberStatus(region, staff, params.id, body.status),
  );

  app.put(
    '/staff/members/:id/password',
    {
      config: { access: 'staff' },
      onRequest: ownMembersOnly,
      schema: {
        tags,
        summary: "Reset a member's password, ending their sessions and passkeys",
        params: idParams,
        body: newMemberSchema.pick({ password: true }),
        response: doneResponse,
      },
    },
    async ({ staff, params, body }, reply) => {
      await members.resetMemberPassword(region, staff, params.id, body.password);
      return sendDone(reply);
    },
  );

  app.get(
    '/staff/members/:id/data',
    {
      config: { access: 'staff' },
      schema: {
        tags,
        summary: 'Everything that is kept about a member',
        params: idParams,
        response: { 200: memberDataSchema },
      },
    },
    async ({ staff, params }, reply) => {
      const data = await members.exportMemberData(region, staff, params.id);
      return reply.header('content-disposition', `attachment; filename="member-${params.id}.json"`).send(data);
    },
  );

  app.delete(
    '/staff/members/:id',
    {
      config: { access: 'admin' },
      schema: { tags, summary: "Erase a member's data", params: idParams, response: doneResponse },
    },
    async ({ staff, params }, reply) => {
      await members.eraseMember(region, staff, params.id);
      return sendDone(reply);
    },
  );
};

import { idParams, listOf } from '@library/domain/schemas/common';
import { newStaffSchema, staffAccountSchema, staffDutiesSchema } from '@library/domain/schemas/staff';
import type { Routes } from '../../http/types';
import * as accounts from '../../services/accounts/staffAccounts';
import { doneResponse, sendDone } from './noContent';

const tags = ['Staff accounts'];

export const staffAccountRoutes: Routes = async (app, { region }) => {
  app.get(
    '/staff/accounts',
    {
      config: { access: 'admin' },
      schema: { tags, summary: 'Every staff account', response: { 200: listOf(staffAccountSchema) } },
    },
    async () => ({ items: await accounts.listStaffAccounts(region) }),
  );

  app.post(
    '/staff/accounts',
    {
      config: { access: 'admin' },
      schema: { tags, summary: 'Add a staff account', body: newStaffSchema, response: { 201: staffAccountSchema } },
    },
    async ({ staff, body }, reply) => reply.code(201).send(await accounts.addStaffAccount(region, staff, body)),
  );

  app.put(
    '/staff/accounts/:id',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        summary: "Set an account's role and libraries",
        params: idParams,
        body: staffDutiesSchema,
        response: { 200: staffAccountSchema },
      },
    },
    ({ staff, params, body }) => accounts.editStaffAccount(region, staff, params.id, body),
  );

  app.put(
    '/staff/accounts/:id/password',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        summary: "Set an account's password, ending its sessions",
        params: idParams,
        body: newStaffSchema.pick({ password: true }),
        response: doneResponse,
      },
    },
    async ({ staff, params, body }, reply) => {
      await accounts.setStaffPassword(region, staff, params.id, body.password);
      return sendDone(reply);
    },
  );

  app.delete(
    '/staff/accounts/:id',
    {
      config: { access: 'admin' },
      schema: { tags, summary: 'Remove a staff account', params: idParams, response: doneResponse },
    },
    async ({ staff, params }, reply) => {
      await accounts.removeStaffAccount(region, staff, params.id);
      return sendDone(reply);
    },
  );
};

import { cardTokenSchema } from '@library/domain/schemas/card';
import { idParams, idSchema, listOf, pageOf, pageQuery } from '@library/domain/schemas/common';
import { loanSchema } from '@library/domain/schemas/loan';
import { z } from 'zod';
import type { Routes } from '../../http/types';
import { issueCardToken } from '../../services/lending/card';
import { borrow, currentLoans, loanHistory, returnEarly } from '../../services/lending/loans';
import { inTitleTurn } from './titleTurn';

const tags = ['Loans'];
const config = { access: 'member' } as const;

export const loanRoutes: Routes = async (app, { region }) => {
  app.post(
    '/loans',
    {
      config,
      schema: {
        tags,
        summary: 'Borrow an e-book or audiobook',
        description: 'Refused with 409 `loan_limit`, `no_licence_free` or `already_borrowed`.',
        body: z.object({ titleId: idSchema }),
        response: { 201: loanSchema },
      },
    },
    async ({ member, body }, reply) =>
      reply.code(201).send(await inTitleTurn(body.titleId, () => borrow(region, member.id, body.titleId))),
  );

  app.post(
    '/loans/:id/return',
    { config, schema: { tags, summary: 'Return an e-loan early', params: idParams, response: { 200: loanSchema } } },
    ({ member, params }) => returnEarly(region, member.id, params.id),
  );

  app.get(
    '/me/loans',
    { config, schema: { tags, summary: 'Current loans, soonest due first', response: { 200: listOf(loanSchema) } } },
    async ({ member }) => ({ items: await currentLoans(region, member.id) }),
  );

  app.get(
    '/me/loans/history',
    {
      config,
      schema: {
        tags,
        summary: 'Returned and expired loans, latest first',
        querystring: pageQuery,
        response: { 200: pageOf(loanSchema) },
      },
    },
    ({ member, query }) => loanHistory(region, member.id, query.page),
  );

  app.get(
    '/me/card-token',
    { config, schema: { tags, summary: 'A new token for the mobile card', response: { 200: cardTokenSchema } } },
    ({ member }) => issueCardToken(region, member.id),
  );
};

import { notFound } from '@library/domain/errors';
import { idParams, pageOf, pageQuery } from '@library/domain/schemas/common';
import * as schemas from '@library/domain/schemas/desk';
import type { FastifyRequest } from 'fastify';
import type { Routes } from '../../http/types';
import { findPlace } from '../../repositories/lending/places';
import { requireLibrary } from '../../services/accounts/staffScope';
import { checkIn, describeDesk, deskTasks, lendCopy, openBorrower } from '../../services/lending/desk';

const tags = ['Desk'];
const config = { access: 'staff' } as const;

/** In a desk's addresses, `id` is the library whose desk it is. */
export const deskRoutes: Routes = async (app, { region }) => {
  const atDesk = {
    config,
    onRequest: async ({ staff, params }: FastifyRequest): Promise<void> => {
      requireLibrary(staff, (params as { id: string }).id);
      const address = idParams.safeParse(params);
      if (!address.success || !(await findPlace(region.db, address.data.id))) throw notFound('That library');
    },
  };

  app.get(
    '/staff/desk/:id',
    {
      ...atDesk,
      schema: {
        tags,
        summary: "A library's date today, and the due date of a loan made now",
        params: idParams,
        response: { 200: schemas.deskSchema },
      },
    },
    ({ params }) => describeDesk(region, params.id),
  );

  app.post(
    '/staff/desk/:id/borrower',
    {
      ...atDesk,
      schema: {
        tags,
        summary: 'The member of a scanned card or a member number, with their loans',
        description: 'The look is audited. A stale card token is refused with 409 `card_expired`.',
        params: idParams,
        body: schemas.cardScanSchema,
        response: { 200: schemas.borrowerSchema },
      },
    },
    ({ staff, params, body }) => openBorrower(region, { staff, libraryId: params.id }, body.code),
  );

  app.post(
    '/staff/desk/:id/loans',
    {
      ...atDesk,
      schema: {
        tags,
        summary: 'Lend a copy',
        params: idParams,
        body: schemas.deskLoanDraftSchema,
        response: { 200: schemas.deskLoanSchema },
      },
    },
    ({ staff, params, body }) => lendCopy(region, { staff, libraryId: params.id }, body),
  );

  app.post(
    '/staff/desk/:id/check-ins',
    {
      ...atDesk,
      schema: {
        tags,
        summary: 'Check a copy in, and learn where it goes',
        params: idParams,
        body: schemas.copyScanSchema,
        response: { 200: schemas.checkInSchema },
      },
    },
    ({ staff, params, body }) => checkIn(region, { staff, libraryId: params.id }, body.barcode),
  );

  for (const [list, summary] of [
    ['to-fetch', 'Shelf copies that would fill a waiting reservation'],
    ['ready', 'Copies set aside, to hand over'],
    ['to-clear', 'Copies on the hold shelf whose reservation lapsed or was cancelled'],
  ] as const) {
    app.get(
      `/staff/desk/:id/${list}`,
      {
        ...atDesk,
        schema: {
          tags,
          summary,
          params: idParams,
          querystring: pageQuery,
          response: { 200: pageOf(schemas.deskTaskSchema) },
        },
      },
      ({ params, query }) => deskTasks(region, params.id, list, query.page),
    );
  }
};

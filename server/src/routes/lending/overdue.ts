import { idParams, pageOf, pageQuery } from '@library/domain/schemas/common';
import { overdueLoanSchema } from '@library/domain/schemas/overdue';
import type { Routes } from '../../http/types';
import { requireLibrary } from '../../services/accounts/staffScope';
import { listOverdue } from '../../services/lending/overdue';

export const overdueRoutes: Routes = async (app, { region }) => {
  app.get(
    '/staff/desk/:id/overdue',
    {
      config: { access: 'staff' },
      onRequest: async ({ staff, params }) => requireLibrary(staff, params.id),
      schema: {
        tags: ['Desk'],
        summary: "A library's overdue loans, the longest overdue first",
        description: 'The look is audited.',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(overdueLoanSchema) },
      },
    },
    ({ staff, params, query }) => listOverdue(region, { staff, libraryId: params.id }, query.page),
  );
};

import { waitingWorkSchema } from '@library/domain/schemas/desk';
import { auditPageSchema, auditQuery } from '@library/domain/schemas/staff';
import type { Routes } from '../../http/types';
import { readAuditLog } from '../../services/accounts/auditLog';
import { countWaitingWork } from '../../services/lending/waitingWork';

const tags = ['Staff accounts'];

export const oversightRoutes: Routes = async (app, { region }) => {
  app.get(
    '/staff/waiting-work',
    {
      config: { access: 'staff' },
      schema: { tags, summary: "The work that waits at the staff's libraries", response: { 200: waitingWorkSchema } },
    },
    ({ staff }) => countWaitingWork(region, staff),
  );

  app.get(
    '/staff/audit',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        summary: 'The audit log, newest first',
        querystring: auditQuery,
        response: { 200: auditPageSchema },
      },
    },
    ({ query }) => readAuditLog(region, query),
  );
};

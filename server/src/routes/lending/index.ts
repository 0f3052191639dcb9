import { MINUTE_MS } from '@library/domain/limits';
import { repeatWhileServing } from '../../http/timers';
import type { Routes } from '../../http/types';
import { deleteExpiredCardTokens } from '../../repositories/lending/cardTokens';
import { catchUp } from '../../services/lending/settle';
import { deskRoutes } from './desk';
import { loanRoutes } from './loans';
import { overdueRoutes } from './overdue';
import { requestRoutes } from './requests';
import { reservationRoutes } from './reservations';

export const lendingRoutes: Routes = async (app, { region }) => {
  for (const routes of [loanRoutes, reservationRoutes, requestRoutes, deskRoutes, overdueRoutes])
    await app.register(routes, { region });
  repeatWhileServing(app, MINUTE_MS, async () => {
    await catchUp(region);
    await deleteExpiredCardTokens(region.db, region.now());
  });
};

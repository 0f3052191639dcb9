import { MINUTE_MS } from '@library/domain/limits';
import { repeatWhileServing } from '../../http/timers';
import type { Routes } from '../../http/types';
import { pruneExpired } from '../../services/accounts/sessions';
import { associationRoutes } from './association';
import { consentRoutes } from './consent';
import { memberRoutes } from './members';
import { memberSessionRoutes } from './memberSession';
import { oversightRoutes } from './oversight';
import { passkeyRoutes } from './passkeys';
import { staffAccountRoutes } from './staffAccounts';
import { staffSessionRoutes } from './staffSession';

const PARTS = [
  memberSessionRoutes,
  passkeyRoutes,
  associationRoutes,
  consentRoutes,
  staffSessionRoutes,
  staffAccountRoutes,
  memberRoutes,
  oversightRoutes,
];

export const accountRoutes: Routes = async (app, { region }) => {
  for (const routes of PARTS) await app.register(routes, { region });
  repeatWhileServing(app, 5 * MINUTE_MS, () => pruneExpired(region));
};

import { HOUR_MS } from '@library/domain/limits';
import { repeatWhileServing } from '../../http/timers';
import type { Routes } from '../../http/types';
import { discardStaleUploads } from '../../services/eresources/uploads';
import { fileRoutes } from './file';
import { staffRoutes } from './staff';

export const eresourceRoutes: Routes = async (app, { region }) => {
  await app.register(fileRoutes, { region });
  await app.register(staffRoutes, { region });
  repeatWhileServing(app, HOUR_MS, () => discardStaleUploads(region));
};

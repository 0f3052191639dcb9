import type { Routes } from '../../http/types';
import { importRoutes } from './imports';
import { titleRoutes } from './titles';

export const catalogueRoutes: Routes = async (app, { region }) => {
  await app.register(titleRoutes, { region });
  await app.register(importRoutes, { region });
};

import type { Routes } from '../../http/types';
import { publicLibraryRoutes } from './public';
import { regionWideRoutes } from './regionWide';
import { staffLibraryRoutes } from './staff';

export const libraryRoutes: Routes = async (app, { region }) => {
  for (const routes of [publicLibraryRoutes, staffLibraryRoutes, regionWideRoutes])
    await app.register(routes, { region });
};

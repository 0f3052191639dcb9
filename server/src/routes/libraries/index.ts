import type { Routes } from '../../http/types';

export const libraryRoutes: Routes = async () => {};

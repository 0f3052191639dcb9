import type { Routes } from '../../http/types';

export const catalogueRoutes: Routes = async () => {};

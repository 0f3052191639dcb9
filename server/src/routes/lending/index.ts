import type { Routes } from '../../http/types';

export const lendingRoutes: Routes = async () => {};

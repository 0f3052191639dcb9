import type { Routes } from '../../http/types';

export const searchRoutes: Routes = async () => {};

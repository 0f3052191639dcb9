import type { Routes } from '../../http/types';

export const eresourceRoutes: Routes = async () => {};

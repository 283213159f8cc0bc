import type { Module } from '../../module.ts';
import { registerListingOptionRoutes } from './listingOptionRoutes.ts';
import { registerItemRoutes } from './routes.ts';

export const itemsModule: Module = {
  routes: [registerItemRoutes, registerListingOptionRoutes],
};

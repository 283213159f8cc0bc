import type { Module } from '../../module.ts';
import { registerInventoryRoutes } from './inventoryRoutes.ts';
import { registerListingOptionRoutes } from './listingOptionRoutes.ts';
import { registerPriceGuidanceRoutes } from './priceGuidanceRoutes.ts';
import { registerItemRoutes } from './routes.ts';
import { registerItemShareRoutes } from './shareRoutes.ts';

export const itemsModule: Module = {
  routes: [
    registerItemRoutes,
    registerInventoryRoutes,
    registerListingOptionRoutes,
    registerPriceGuidanceRoutes,
    registerItemShareRoutes,
  ],
};

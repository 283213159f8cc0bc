import type { Module } from '../../module.ts';
import { notifyPriceDrop } from './priceDrops.ts';
import { registerFavouriteRoutes } from './routes.ts';

export const favouritesModule: Module = {
  routes: [registerFavouriteRoutes],
  jobs: { notify_price_drop: notifyPriceDrop },
};

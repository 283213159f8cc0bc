import type { Module } from '../../module.ts';
import { registerFavouriteRoutes } from './routes.ts';

export const favouritesModule: Module = { routes: [registerFavouriteRoutes] };

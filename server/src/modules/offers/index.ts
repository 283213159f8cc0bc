import type { Module } from '../../module.ts';
import { registerOfferRoutes } from './routes.ts';

export const offersModule: Module = { routes: [registerOfferRoutes] };

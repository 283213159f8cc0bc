import type { Module } from '../../module.ts';
import { registerAddressRoutes } from './routes.ts';

export const addressesModule: Module = { routes: [registerAddressRoutes] };

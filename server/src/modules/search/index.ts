import type { Module } from '../../module.ts';
import { registerSearchRoutes } from './routes.ts';

export const searchModule: Module = { routes: [registerSearchRoutes] };

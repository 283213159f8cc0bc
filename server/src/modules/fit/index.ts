import type { Module } from '../../module.ts';
import { registerFitRoutes } from './routes.ts';

export const fitModule: Module = { routes: [registerFitRoutes] };

import type { Module } from '../../module.ts';
import { registerUserRoutes } from './routes.ts';

export const usersModule: Module = { routes: [registerUserRoutes] };

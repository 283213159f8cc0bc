import type { Module } from '../../module.ts';
import { registerFeedRoutes } from './feedRoutes.ts';
import { registerSearchRoutes } from './routes.ts';

export const searchModule: Module = {
  routes: [registerSearchRoutes, registerFeedRoutes],
};

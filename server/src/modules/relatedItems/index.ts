import type { Module } from '../../module.ts';
import { registerRelatedItemRoutes } from './routes.ts';

export const relatedItemsModule: Module = {
  routes: [registerRelatedItemRoutes],
};

import type { Module } from '../../module.ts';
import { registerCardRoutes } from './routes.ts';

export const cardsModule: Module = { routes: [registerCardRoutes] };

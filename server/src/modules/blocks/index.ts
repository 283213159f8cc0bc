import type { Module } from '../../module.ts';
import { registerBlockRoutes } from './routes.ts';

export const blocksModule: Module = { routes: [registerBlockRoutes] };

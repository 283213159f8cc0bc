import type { Module } from '../../module.ts';
import { registerFollowRoutes } from './routes.ts';

export const followsModule: Module = { routes: [registerFollowRoutes] };

import type { Module } from '../../module.ts';
import { registerReportRoutes } from './reportRoutes.ts';

export const moderationModule: Module = { routes: [registerReportRoutes] };

import type { Module } from '../../module.ts';
import { registerDataExportRoutes } from './routes.ts';

export const dataExportModule: Module = { routes: [registerDataExportRoutes] };

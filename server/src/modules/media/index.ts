import type { Module } from '../../module.ts';
import { registerDownloadRoutes } from './downloadRoutes.ts';
import { deleteExpiredUploads } from './service.ts';
import { registerUploadRoutes } from './uploadRoutes.ts';

export const mediaModule: Module = {
  routes: [registerUploadRoutes, registerDownloadRoutes],
  recurringJobs: [deleteExpiredUploads],
};

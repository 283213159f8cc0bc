import type { Module } from '../../module.ts';
import { eraseDueAccounts } from './erasure.ts';
import { registerAccountDeletionRoutes } from './routes.ts';

export const accountDeletionModule: Module = {
  routes: [registerAccountDeletionRoutes],
  recurringJobs: [eraseDueAccounts],
};

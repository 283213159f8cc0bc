import type { Module } from '../../module.ts';
import { registerClaimRoutes } from './routes.ts';
import { openLostParcelClaims } from './service.ts';

export const claimsModule: Module = {
  routes: [registerClaimRoutes],
  recurringJobs: [openLostParcelClaims],
};

import type { Module } from '../../module.ts';
import { registerCaseRoutes } from './caseRoutes.ts';
import { registerConsoleRoutes } from './consoleRoutes.ts';
import { registerReportRoutes } from './reportRoutes.ts';
import { hideReleasedListings } from './suspensions.ts';
import { registerVerificationRoutes } from './verificationRoutes.ts';

export const moderationModule: Module = {
  routes: [
    registerReportRoutes,
    registerCaseRoutes,
    registerVerificationRoutes,
    registerConsoleRoutes,
  ],
  recurringJobs: [hideReleasedListings],
};

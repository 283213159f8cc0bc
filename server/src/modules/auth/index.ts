import type { Module } from '../../module.ts';
import { deleteExpiredAttemptCounters } from './attemptLimits.ts';
import { emailCode } from './codes.ts';
import {
  registerEmailRoutes,
  registerPasswordRoutes,
} from './credentialRoutes.ts';
import { registerDeviceRoutes } from './deviceRoutes.ts';
import { emailFormerAddress } from './formerAddressEmails.ts';
import { registerAuthRoutes } from './routes.ts';
import { closeSessionSockets, deleteExpiredSessions } from './sessions.ts';

export const authModule: Module = {
  routes: [
    registerAuthRoutes,
    registerEmailRoutes,
    registerPasswordRoutes,
    registerDeviceRoutes,
  ],
  jobs: { email_code: emailCode, email_former_address: emailFormerAddress },
  recurringJobs: [deleteExpiredSessions, deleteExpiredAttemptCounters],
  events: { session_revoked: closeSessionSockets },
};

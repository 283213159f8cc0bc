import type { Module } from '../../module.ts';
import { deleteExpiredAttemptCounters } from './attemptLimits.ts';
import { registerAuthRoutes } from './routes.ts';
import { closeSessionSockets, deleteExpiredSessions } from './sessions.ts';

export const authModule: Module = {
  routes: [registerAuthRoutes],
  recurringJobs: [deleteExpiredSessions, deleteExpiredAttemptCounters],
  events: { session_revoked: closeSessionSockets },
};

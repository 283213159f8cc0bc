import type { Module } from '../../module.ts';
import { registerShowChatRoutes } from './chatRoutes.ts';
import { showEventHandlers } from './events.ts';
import { registerHostRoutes } from './hostRoutes.ts';
import {
  endExpiredShows,
  notifyShowFollowers,
  stopShowStream,
} from './jobs.ts';
import {
  joinShowHandler,
  leaveShowHandler,
  refreshViewerCounts,
} from './presence.ts';
import { registerShowRoutes } from './routes.ts';
import { registerShareRoutes } from './shareRoutes.ts';

export const showsModule: Module = {
  routes: [
    registerShowRoutes,
    registerHostRoutes,
    registerShowChatRoutes,
    registerShareRoutes,
  ],
  jobs: {
    notify_show_followers: notifyShowFollowers,
    stop_show_stream: stopShowStream,
  },
  recurringJobs: [endExpiredShows, refreshViewerCounts],
  events: showEventHandlers,
  frames: [joinShowHandler, leaveShowHandler],
};

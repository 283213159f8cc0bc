import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import type { Context } from './context.ts';
import type { JobHandlers, RecurringJob } from './jobs/jobTypes.ts';
import type { EventHandlers } from './realtime/events.ts';
import type { FrameHandler } from './realtime/frames.ts';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  TypeBoxTypeProvider
>;

export type RouteRegistrar = (app: App, context: Context) => void;

/** Everything that one feature contributes to the running server. */
export interface Module {
  /** Each registrar gets its own Fastify scope for hooks and body parsers. */
  routes?: RouteRegistrar[];
  jobs?: JobHandlers;
  recurringJobs?: RecurringJob[];
  events?: EventHandlers;
  frames?: FrameHandler[];
}

import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Clock } from './providers/Clock.ts';
import type { Mailer } from './providers/Mailer.ts';
import type { MediaStorage } from './providers/MediaStorage.ts';
import type { OperatorProviders } from './providers/operatorProviders.ts';
import type { QueryInterpreter } from './providers/QueryInterpreter.ts';
import type { StreamProvider } from './providers/StreamProvider.ts';
import type { SocketHub } from './realtime/socketHub.ts';

/** What an entry point injects into `buildApp`. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: Pool;
  clock: Clock;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  queryInterpreter: QueryInterpreter;
  providers: OperatorProviders;
  /** Undefined when the operator runs no media server. */
  streamProvider: StreamProvider | undefined;
}

/** The first argument of every service function. */
export interface Context extends Dependencies {
  sockets: SocketHub;
}

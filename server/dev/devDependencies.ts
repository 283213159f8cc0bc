import type { Config } from '../src/config.ts';
import type { Context, Dependencies } from '../src/context.ts';
import { createPool } from '../src/database/pool.ts';
import { createLogger } from '../src/logger.ts';
import { createDiskStorage } from '../src/providers/diskStorage.ts';
import { createMediaMtxProvider } from '../src/providers/mediaMtxProvider.ts';
import { createFakeClock, type FakeClock } from '../test/fakes/FakeClock.ts';
import { createFakeMailer, type FakeMailer } from '../test/fakes/FakeMailer.ts';
import {
  createFakeProviders,
  type FakeProviders,
} from '../test/fakes/fakeProviders.ts';
import { createFakeQueryInterpreter } from '../test/fakes/FakeQueryInterpreter.ts';
import {
  createSampleStreamProvider,
  type SampleStreamProvider,
} from './sampleStream/sampleStreamProvider.ts';

export interface DevDependencies extends Dependencies {
  clock: FakeClock;
  mailer: FakeMailer;
  providers: FakeProviders;
  sampleStream: SampleStreamProvider;
}

export type DevContext = Context & DevDependencies;

export function createDevDependencies(config: Config): DevDependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config, logger);
  const clock = createFakeClock();
  const sampleStream = createSampleStreamProvider(config.PUBLIC_URL);

  return {
    config,
    logger,
    pool,
    clock,
    mailer: createFakeMailer(),
    mediaStorage: createDiskStorage(config.MEDIA_DIRECTORY),
    queryInterpreter: createFakeQueryInterpreter(),
    providers: createFakeProviders({ config, pool, clock }),
    sampleStream,
    streamProvider: createMediaMtxProvider(config) ?? sampleStream,
  };
}

import type { Pool } from 'pg';
import type { Config } from '../../src/config.ts';
import type { App } from '../../src/module.ts';
import type { Clock } from '../../src/providers/Clock.ts';
import type { OperatorProviders } from '../../src/providers/operatorProviders.ts';

export interface FakeProviders extends OperatorProviders {
  /** Creates the fakes' schema, and serves their hosted pages and webhooks through `app`. */
  attachTo(app: App): Promise<void>;
  /** Clears the scripted faults. */
  reset(): void;
}

export function createFakeProviders(_options: {
  config: Config;
  pool: Pool;
  clock: Clock;
}): FakeProviders {
  return { async attachTo() {}, reset() {} };
}

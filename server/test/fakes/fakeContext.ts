import type { Pool } from 'pg';
import type { Clock } from '../../src/providers/Clock.ts';
import type { FaultScript } from './faults.ts';
import type { WebhookSender } from './webhooks.ts';

/** What the four provider fakes share. */
export interface FakeContext
  extends Pick<FaultScript, 'runCall'>, Pick<WebhookSender, 'emitWebhook'> {
  pool: Pool;
  clock: Clock;
  /** The absolute URL under which the hosted pages are served. */
  pageBaseUrl: string;
}

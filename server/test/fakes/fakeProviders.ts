import type { Pool } from 'pg';
import type { Config } from '../../src/config.ts';
import type { App } from '../../src/module.ts';
import type { Clock } from '../../src/providers/Clock.ts';
import type { FakeContext } from './fakeContext.ts';
import {
  createFakeCourierProvider,
  type FakeCourierProvider,
} from './FakeCourierProvider.ts';
import {
  createFakeIdentityProvider,
  type FakeIdentityProvider,
} from './FakeIdentityProvider.ts';
import {
  createFakePaymentProvider,
  type FakePaymentProvider,
} from './FakePaymentProvider.ts';
import {
  createFakePayoutProvider,
  type FakePayoutProvider,
} from './FakePayoutProvider.ts';
import { createFaultScript, type FaultScript } from './faults.ts';
import { PAGE_PATH_PREFIX } from './hostedPages/renderPage.ts';
import { registerHostedPages } from './hostedPages/routes.ts';
import { createProviderSchema } from './providerSchema.ts';
import { createWebhookSender, type WebhookControls } from './webhooks.ts';

export interface FakeProviders
  extends WebhookControls, Omit<FaultScript, 'runCall'> {
  payments: FakePaymentProvider;
  payouts: FakePayoutProvider;
  identity: FakeIdentityProvider;
  courier: FakeCourierProvider;
  /** Creates the fakes' schema, and serves their hosted pages and webhooks through `app`. */
  attachTo(app: App): Promise<void>;
  /** Prepares a test: clears the scripted faults and queued webhooks, and sets the mode `held`. */
  reset(): void;
}

export function createFakeProviders({
  config,
  pool,
  clock,
}: {
  config: Config;
  pool: Pool;
  clock: Clock;
}): FakeProviders {
  const { runCall, scriptFault, clearFaults } = createFaultScript();
  const webhooks = createWebhookSender();
  const context: FakeContext = {
    pool,
    clock,
    pageBaseUrl: `${config.PUBLIC_URL}${PAGE_PATH_PREFIX}`,
    runCall,
    emitWebhook: webhooks.emitWebhook,
  };
  const fakes = {
    payments: createFakePaymentProvider(context),
    payouts: createFakePayoutProvider(context),
    identity: createFakeIdentityProvider(context),
    courier: createFakeCourierProvider(context),
    deliverWebhooks: webhooks.deliverWebhooks,
  };

  return {
    ...fakes,
    scriptFault,
    clearFaults,
    setWebhookMode: webhooks.setWebhookMode,

    async attachTo(app) {
      await createProviderSchema(pool);
      webhooks.attachTo(app);
      await app.register(
        scope => registerHostedPages(scope, { ...fakes, pool, clock }),
        { prefix: PAGE_PATH_PREFIX },
      );
    },

    reset() {
      clearFaults();
      webhooks.clearQueue();
      webhooks.setWebhookMode('held');
    },
  };
}

import { createHmac } from 'node:crypto';
import type { App } from '../../src/module.ts';
import type { ProviderName } from '../../src/providers/operatorProviders.ts';
import type {
  WebhookHint,
  WebhookSource,
} from '../../src/providers/providerTypes.ts';

const SIGNING_SECRET = 'fake-provider-webhook-secret';
const SIGNATURE_HEADER = 'x-fake-signature';
const AUTOMATIC_DELAY_MS = 500;

const PROVIDER_NAMES: Record<WebhookHint['subject'], ProviderName> = {
  payment: 'payments',
  payout: 'payouts',
  payout_account: 'payouts',
  verification: 'identity',
  shipment: 'courier',
};

/**
 * - `automatic`: delivered shortly after the event.
 * - `held`: queued until `deliverWebhooks`, which the `/dev` routes and hosted pages also call.
 * - `early`: delivered before the provider call that caused it returns.
 * - `missing`: discarded.
 */
export type WebhookMode = 'automatic' | 'held' | 'early' | 'missing';

export interface WebhookControls {
  setWebhookMode(mode: WebhookMode): void;
  deliverWebhooks(options?: {
    isDuplicated?: boolean;
    isReversed?: boolean;
  }): Promise<void>;
}

export interface WebhookSender extends WebhookControls {
  attachTo(app: App): void;
  emitWebhook(hint: WebhookHint): Promise<void>;
  clearQueue(): void;
}

function createSignature(body: Buffer | string): string {
  return createHmac('sha256', SIGNING_SECRET).update(body).digest('hex');
}

export function createSignedWebhook(hint: WebhookHint): {
  payload: string;
  headers: Record<string, string>;
} {
  const payload = JSON.stringify(hint);

  return {
    payload,
    headers: {
      'content-type': 'application/json',
      [SIGNATURE_HEADER]: createSignature(payload),
    },
  };
}

export const parseWebhook: WebhookSource['parseWebhook'] = (
  rawBody,
  headers,
) =>
  headers[SIGNATURE_HEADER] === createSignature(rawBody)
    ? { status: 'verified', hint: JSON.parse(String(rawBody)) as WebhookHint }
    : { status: 'invalid_signature' };

export function createWebhookSender(): WebhookSender {
  let app: App | undefined;
  let mode: WebhookMode = 'automatic';
  let timer: NodeJS.Timeout | undefined;
  const queue: WebhookHint[] = [];

  async function postWebhook(hint: WebhookHint): Promise<void> {
    await app?.inject({
      method: 'POST',
      url: `/webhooks/${PROVIDER_NAMES[hint.subject]}`,
      ...createSignedWebhook(hint),
    });
  }

  function takeQueuedHints(): WebhookHint[] {
    clearTimeout(timer);
    timer = undefined;
    return queue.splice(0);
  }

  async function deliverWebhooks({
    isDuplicated = false,
    isReversed = false,
  } = {}): Promise<void> {
    const hints = takeQueuedHints();

    for (const hint of isReversed ? hints.toReversed() : hints) {
      await Promise.all(
        (isDuplicated ? [hint, hint] : [hint]).map(postWebhook),
      );
    }
  }

  return {
    deliverWebhooks,
    clearQueue: takeQueuedHints,

    attachTo(receivingApp) {
      app = receivingApp;
      // A closing app refuses injected requests, so later webhooks are lost.
      app.addHook('preClose', async () => {
        app = undefined;
        takeQueuedHints();
      });
    },

    setWebhookMode(newMode) {
      mode = newMode;
    },

    async emitWebhook(hint) {
      switch (mode) {
        case 'automatic':
          queue.push(hint);
          timer ??= setTimeout(deliverWebhooks, AUTOMATIC_DELAY_MS).unref();
          return;
        case 'held':
          queue.push(hint);
          return;
        case 'early':
          return postWebhook(hint);
        case 'missing':
          return;
      }
    },
  };
}

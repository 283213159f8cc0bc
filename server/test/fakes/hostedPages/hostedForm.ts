import type { Pool } from 'pg';
import type { Clock } from '../../../src/providers/Clock.ts';
import type { FakeIdentityProvider } from '../FakeIdentityProvider.ts';
import type { FakePaymentProvider } from '../FakePaymentProvider.ts';
import type { FakePayoutProvider } from '../FakePayoutProvider.ts';
import type { WebhookControls } from '../webhooks.ts';
import type { PageContent } from './renderPage.ts';

export interface PageContext extends Pick<WebhookControls, 'deliverWebhooks'> {
  pool: Pool;
  clock: Clock;
  payments: FakePaymentProvider;
  payouts: FakePayoutProvider;
  identity: FakeIdentityProvider;
}

export type FormValues = Record<string, string | undefined>;

export interface HostedForm {
  content: PageContent;
  /** Resolves with the field errors when `values` are invalid. */
  submitValues(values: FormValues): Promise<FormValues | undefined>;
}

/** Resolves with undefined when the page is unknown or already finished. */
export type FormLoader = (
  context: PageContext,
  pageId: string,
) => Promise<HostedForm | undefined>;

export function getDigits(text = ''): string {
  return text.replace(/\D/g, '');
}

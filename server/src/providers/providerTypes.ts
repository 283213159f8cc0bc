import type { IncomingHttpHeaders } from 'node:http';

/**
 * Every provider method resolves only with a definite outcome, refusals
 * included. It rejects on a timeout or a 5xx, when the outcome is unknown: the
 * caller then reads the state, or repeats the call with the same key.
 */
export interface Mutation {
  /** The id of our row. The provider holds at most one record per reference. */
  reference: string;
  /** One per operation and attempt. A repeated key has no second effect. */
  idempotencyKey: string;
}

export interface Refusal {
  status: 'refused';
  /** Technical detail for the log and for moderators. */
  reason: string;
}

/** A page that the provider serves. It ends by redirecting to `rehang://return`. */
export interface HostedPage {
  url: string;
}

/** Names the record to read again. Webhooks can be repeated, reordered or lost. */
export interface WebhookHint {
  subject:
    'payment' | 'payout' | 'payout_account' | 'verification' | 'shipment';
  /** For `payout_account`, the user's id. */
  reference: string;
}

export type ParsedWebhook =
  | { status: 'verified'; hint: WebhookHint }
  | { status: 'ignored' }
  | { status: 'invalid_signature' };

export interface WebhookSource {
  parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): ParsedWebhook;
}

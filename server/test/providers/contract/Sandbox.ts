import type { IncomingHttpHeaders } from 'node:http';
import type { TrackingEvent } from '../../../src/providers/CourierProvider.ts';
import type { WebhookHint } from '../../../src/providers/providerTypes.ts';

/** Plays the user, the bank and the postal worker in a provider's test environment. */
export interface Sandbox {
  enterCard(
    url: string,
    behaviour: 'succeeding' | 'declined' | 'challenged',
  ): Promise<unknown>;
  completeChallenge(
    url: string,
    outcome: 'approved' | 'declined',
  ): Promise<unknown>;
  completeOnboarding(url: string): Promise<unknown>;
  settlePayout(
    reference: string,
    status: 'paid' | 'returned',
  ): Promise<unknown>;
  completeVerification(
    url: string,
    outcome: 'passed' | 'failed' | 'needs_review',
  ): Promise<unknown>;
  addTrackingEvent(
    trackingNo: string,
    type: TrackingEvent['type'],
  ): Promise<unknown>;
  /** Builds a correctly signed webhook, in the provider's format, about `hint`'s record. */
  createWebhook(
    hint: WebhookHint,
  ): Promise<{ rawBody: Buffer; headers: IncomingHttpHeaders }>;
}

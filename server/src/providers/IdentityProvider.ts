import type { HostedPage, Mutation, WebhookSource } from './providerTypes.ts';

/** Its `reference` is the id of our verification row. */
export interface Verification {
  /** `pending` until the user finishes the hosted page. */
  status: 'pending' | 'passed' | 'failed' | 'needs_review';
  /** Why the check failed or needs review, in words that the user may read. */
  reason: string | null;
}

export interface IdentityProvider extends WebhookSource {
  createVerification(
    request: Mutation & { userId: string },
  ): Promise<HostedPage>;
  getVerification(reference: string): Promise<Verification | undefined>;
  /** Erases the user's documents. Also resolves for an unknown reference. */
  redactVerification(reference: string): Promise<void>;
}

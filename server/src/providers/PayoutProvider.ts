import type { HostedPage, Mutation, WebhookSource } from './providerTypes.ts';

/** It exists once the user has finished onboarding. */
export interface PayoutAccount {
  bankLast4: string;
}

/** Its `reference` is the withdrawal's id. */
export interface Payout {
  /** The bank can send a `paid` payout back days later, which makes it `returned`. */
  status: 'pending' | 'paid' | 'failed' | 'returned';
  amountMinor: number;
}

export interface PayoutRequest extends Mutation {
  userId: string;
  amountMinor: number;
}

export interface PayoutProvider extends WebhookSource {
  /** The single-use page sets the user's bank details, or replaces them. */
  createOnboardingLink(userId: string): Promise<HostedPage>;
  getPayoutAccount(userId: string): Promise<PayoutAccount | undefined>;
  /** A refusal is the status `failed`. */
  createPayout(request: PayoutRequest): Promise<Payout>;
  getPayout(reference: string): Promise<Payout | undefined>;
}

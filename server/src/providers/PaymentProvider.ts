import type {
  HostedPage,
  Mutation,
  Refusal,
  WebhookSource,
} from './providerTypes.ts';

export interface ProviderCard {
  /** The provider's handle for the card, never its number. */
  token: string;
  /** As shown to the user, such as "Visa". */
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
}

export type CardSetup =
  { status: 'pending' } | { status: 'succeeded'; card: ProviderCard };

export type PaymentStatus =
  'requires_action' | 'authorized' | 'declined' | 'captured' | 'cancelled';

/** Its `reference` is the checkout's id. */
export interface Payment {
  /** The provider's own id, which the order keeps as `paymentIntentId`. */
  id: string;
  status: PaymentStatus;
  amountMinor: number;
  capturedMinor: number;
  refundedMinor: number;
  /** The 3-D Secure page, while the status is `requires_action`. */
  actionUrl: string | null;
}

export interface AuthorizationRequest extends Mutation {
  userId: string;
  cardToken: string;
  amountMinor: number;
}

export interface RefundRequest extends Mutation {
  amountMinor: number;
}

export interface PaymentProvider extends WebhookSource {
  createCardSetup(request: Mutation & { userId: string }): Promise<HostedPage>;
  getCardSetup(reference: string): Promise<CardSetup | undefined>;
  /** Also resolves when the card is already removed. */
  removeCard(cardToken: string): Promise<void>;

  /** Holds the amount on the card. A refusal is the status `declined`. */
  authorizePayment(request: AuthorizationRequest): Promise<Payment>;
  /** Resolves with the payment. Any status but `captured` is a refusal. */
  capturePayment(request: Mutation): Promise<Payment>;
  /**
   * Releases the hold or ends the challenge. A `captured` or `declined`
   * payment is returned unchanged, and an unknown reference as undefined.
   */
  cancelPayment(request: Mutation): Promise<Payment | undefined>;
  /** A key that was refused stays refused, so a new attempt needs a new key. */
  refundPayment(
    request: RefundRequest,
  ): Promise<{ status: 'succeeded' } | Refusal>;
  getPayment(reference: string): Promise<Payment | undefined>;
}

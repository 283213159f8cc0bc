import type { PaymentStatus } from '../../src/providers/PaymentProvider.ts';

export const TEST_CARDS = {
  succeeding: '4242424242424242',
  declined: '4000000000000002',
  challenged: '4000000000003220',
} as const;

export type TestCardNumber = (typeof TEST_CARDS)[keyof typeof TEST_CARDS];

export const AUTHORIZATION_STATUSES: Record<TestCardNumber, PaymentStatus> = {
  [TEST_CARDS.succeeding]: 'authorized',
  [TEST_CARDS.declined]: 'declined',
  [TEST_CARDS.challenged]: 'requires_action',
};

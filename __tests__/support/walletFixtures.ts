import { createPage, createPhoto } from './fixtures';
import { mockApi } from './renderApp';

export function createTransaction(fields = {}) {
  return {
    id: '1',
    status: 'sale_released',
    amountMinor: 1200,
    title: 'Leaf print sundress',
    photo: createPhoto(),
    orderId: '7',
    createdAt: '2025-03-08T12:00:00.000Z',
    ...fields,
  };
}

export function mockWallet({
  availableMinor = 6400,
  pendingMinor = 0,
  bankLast4 = '6789',
  transactions = [],
} = {}) {
  mockApi.onGet('/wallet').reply(200, { availableMinor, pendingMinor });
  mockApi.onGet('/payout-account').reply(200, { bankLast4 });
  mockApi.onGet('/wallet/transactions').reply(200, createPage(transactions));
}

export function mockOnboarding() {
  mockApi
    .onPost('/payout-account/onboarding-links')
    .reply(201, { url: 'https://payouts.test/onboarding' });
  mockApi.onPost('/payout-account/refresh').reply(200, { bankLast4: '1234' });
}

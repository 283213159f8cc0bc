import { createAccount, createPage, createPhoto, createUser } from './fixtures';
import { mockApi } from './renderApp';

const AMOUNTS = {
  itemMinor: 1200,
  discountMinor: 0,
  shippingMinor: 299,
  protectionMinor: 130,
  totalMinor: 1629,
  parcelSize: 'small',
};

export const ADDRESS = {
  id: '3',
  fullName: 'Jo Taylor',
  line1: '14 Example Road',
  line2: null,
  city: 'Leeds',
  postcode: 'LS6 1AB',
};

export const CARD = {
  id: '4',
  brand: 'Visa',
  last4: '4242',
  expiryMonth: 8,
  expiryYear: 2040,
};

export function createLine(fields = {}) {
  return {
    itemId: '10',
    title: 'Leaf print sundress',
    description: 'Worn twice.',
    brand: 'Monsoon',
    size: 'UK 12',
    condition: 'like_new',
    photos: [createPhoto()],
    priceMinor: 1200,
    ...fields,
  };
}

export function createQuote(fields = {}) {
  return {
    ...AMOUNTS,
    subtotalMinor: 1200,
    discountPercent: 0,
    separateTotalMinor: 1629,
    savingMinor: 0,
    items: [createLine()],
    seller: createUser(),
    openCheckout: null,
    ...fields,
  };
}

export function createCheckout(fields = {}) {
  return {
    id: '6',
    status: 'succeeded',
    orderId: '7',
    actionUrl: null,
    failureMessage: null,
    itemIds: ['10'],
    totalMinor: 1629,
    expiresAt: '2027-01-10T09:15:00.000Z',
    ...fields,
  };
}

/** A paid order, as its buyer sees it. */
export function createOrder(fields = {}) {
  return {
    ...AMOUNTS,
    id: '7',
    itemId: '10',
    buyerId: '1',
    sellerId: '2',
    status: 'paid',
    role: 'buyer',
    otherParty: createUser(),
    items: [createLine()],
    paidAt: '2027-01-08T09:00:00.000Z',
    events: [
      { type: 'paid', status: 'paid', createdAt: '2027-01-08T09:00:00.000Z' },
    ],
    remainingStatuses: ['label_created', 'shipped', 'delivered', 'completed'],
    shippedAt: null,
    trackingNo: null,
    trackingEvents: [],
    refundStatus: null,
    deliveryAddress: ADDRESS,
    senderAddress: null,
    labelUrl: null,
    nextStep: {
      title: "It's yours!",
      body: 'maya_k has until Wednesday at 09:00 to send it.',
      deadlineAt: '2027-01-13T09:00:00.000Z',
      deadlineText: 'Wednesday at 09:00',
    },
    isActionNeeded: false,
    availableActions: [],
    availableClaimReasons: [],
    reviews: [],
    ...fields,
  };
}

/** An open claim, as the buyer sees it. */
export function createClaim(fields = {}) {
  return {
    id: '8',
    orderId: '7',
    status: 'open',
    reason: 'damaged',
    details: 'The hem is torn.',
    evidencePhotos: [],
    isAutomatic: false,
    createdAt: '2027-01-10T09:00:00.000Z',
    response: null,
    decision: null,
    order: createOrder({ status: 'disputed', trackingNo: 'RH48201937GB' }),
    buyer: createAccount(),
    seller: createUser(),
    role: 'buyer',
    availableActions: [],
    ...fields,
  };
}

export function mockCheckoutData({
  quote = createQuote(),
  addresses = [ADDRESS],
} = {}) {
  mockApi.onPost('/checkout-quotes').reply(200, quote);
  mockApi.onGet('/addresses').reply(200, createPage(addresses));
  mockApi.onGet('/cards').reply(200, createPage([CARD]));
  mockApi.onGet('/orders/7').reply(200, createOrder());
}

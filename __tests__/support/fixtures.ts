export function createUser(fields = {}) {
  return {
    id: '2',
    username: 'maya_k',
    avatarUrl: null,
    bio: '',
    verified: false,
    badges: [],
    ratingAvg: 0,
    ratingCount: 0,
    followerCount: 0,
    createdAt: '2027-01-01T09:00:00.000Z',
    deletedAt: null,
    ...fields,
  };
}

/** The signed-in user. */
export function createAccount(fields = {}) {
  return {
    ...createUser({ id: '1', username: 'jo_22' }),
    email: 'jo_22@example.com',
    emailVerified: true,
    role: 'user',
    payoutReady: false,
    ...fields,
  };
}

export function createPhoto(id = 'a1') {
  return {
    id,
    blurhash: 'L6PZfSi_.AyE_3t7t7R**0o#DgR4',
    cardUrl: `https://api.test/media/listing/${id}/card.webp`,
    detailUrl: `https://api.test/media/listing/${id}/detail.webp`,
    zoomUrl: `https://api.test/media/listing/${id}/zoom.webp`,
  };
}

export function createItem(fields = {}) {
  return {
    id: '10',
    sellerId: '2',
    title: 'Leaf print sundress',
    description: 'Worn twice.',
    category: 'clothing',
    brand: 'Monsoon',
    size: 'UK 12',
    condition: 'like_new',
    department: null,
    itemType: null,
    colour: null,
    material: null,
    styles: [],
    measurements: null,
    priceMinor: 1200,
    shippingMinor: 299,
    protectionMinor: 130,
    totalMinor: 1629,
    currency: 'GBP',
    parcelSize: 'small',
    photoUrls: [createPhoto().detailUrl],
    photos: [createPhoto()],
    favouriteCount: 0,
    status: 'active',
    displayStatus: 'active',
    createdAt: '2027-01-08T09:00:00.000Z',
    ...fields,
  };
}

export function createPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export const LISTING_OPTIONS = {
  itemTypes: [
    {
      value: 'dress',
      label: 'Dresses',
      category: 'clothing',
      parcelSize: 'small',
    },
  ],
  sizes: [
    { value: '12', label: 'UK 12', category: 'clothing' },
    { value: '6', label: 'UK 6', category: 'shoes' },
  ],
  colours: [{ value: 'black', label: 'Black', hex: '#000000' }],
  brands: [{ value: 'monsoon', label: 'Monsoon' }],
  materials: [{ value: 'leather', label: 'Leather' }],
  styles: [{ value: 'vintage', label: 'Vintage' }],
  departments: [{ value: 'women', label: 'Women' }],
  parcelSizes: [
    { value: 'small', shippingMinor: 299 },
    { value: 'medium', shippingMinor: 399 },
    { value: 'large', shippingMinor: 549 },
  ],
  limits: {
    maxTitleLength: 80,
    maxDescriptionLength: 1000,
    maxPhotoCount: 10,
    maxStyleCount: 3,
    minPriceMinor: 100,
    maxPriceMinor: 500_000,
  },
};

export function createItemDetail(fields = {}) {
  return createItem({
    seller: createUser(),
    shareUrl: 'https://api.test/share/items/10',
    orderId: null,
    availableActions: ['buy', 'offer', 'message'],
    ...fields,
  });
}

export function createNotification(fields = {}) {
  return {
    id: '1',
    type: 'order_paid',
    title: 'You made a sale',
    body: 'Post it by Friday.',
    path: '/orders/1',
    photo: null,
    isPushEnabled: true,
    isRead: false,
    createdAt: '2027-01-08T09:00:00.000Z',
    ...fields,
  };
}

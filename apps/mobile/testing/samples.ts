import { noteServerTime } from '@/lib/clock';

/** Fictional answers of the server, at 17:00 in Japan. */
export const NOW = '2027-01-13T08:00:01.000Z';

export function setServerTime(time = NOW) {
  noteServerTime(time, Date.now());
}

export const shop = {
  id: 'shop-1',
  name: 'Test Bakery',
  type: 'bakery',
  address: '東京都渋谷区道玄坂2-1-1',
  phone: '03-0000-0000',
  lat: 35.658,
  lng: 139.7016,
  ratingAvg: 0,
  reviewCount: 0,
  badges: [],
};

const item = {
  name: 'Country loaf',
  category: 'bread',
  allergens: '',
  photoUrl: null,
  originalPriceYen: 1000,
  rescuePriceYen: 600,
  weightGrams: null,
};

export const listing = {
  ...item,
  id: 'listing-1',
  shopId: shop.id,
  shop,
  description: '',
  quantityTotal: 9,
  quantityLeft: 9,
  pickupStart: '2027-01-13T08:00:00.000Z',
  pickupEnd: '2027-01-13T15:00:00.000Z',
  status: 'open',
  reason: null,
  createdAt: NOW,
  distanceM: 0,
};

export const hold = {
  id: 'reservation-1',
  listingId: listing.id,
  shopId: shop.id,
  shop,
  item,
  quantity: 1,
  amountYen: 600,
  pickupAt: '2027-01-13T10:00:00.000Z',
  pickupDay: '2027-01-13',
  status: 'held',
  holdExpiresAt: '2027-01-13T08:05:00.000Z',
  createdAt: NOW,
  code: null,
  secret: null,
  paidAt: null,
  collectedAt: null,
  reviewedAt: null,
  cancelledBy: null,
  cancelReason: null,
  refundDue: false,
};

export const ticket = {
  ...hold,
  status: 'paid',
  paidAt: NOW,
  code: '042917',
  secret: '0'.repeat(32),
};

import type { Area } from '../area';

export type RescuingParams = {
  SignIn: undefined;
  SignInLink: { token?: string } | undefined;
  LocationPrompt: undefined;
  Listing: { listingId: string };
  Payment: { reservationId: string };
};

export const rescuingArea: Area<RescuingParams> = {
  SignIn: { load: () => import('@/app/auth/sign-in'), path: 'sign-in', signedOut: true },
  SignInLink: {
    load: () => import('@/app/auth/sign-in-link'),
    path: 'sign-in-link',
    signedOut: true,
  },
  LocationPrompt: { load: () => import('@/app/browse/location-prompt'), path: 'location' },
  Listing: { load: () => import('@/app/reserve/listing'), path: 'listings/:listingId' },
  Payment: { load: () => import('@/app/reserve/payment'), path: 'payments/:reservationId' },
};

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Area } from './area';
import { accountArea, type AccountParams } from './areas/account';
import { geoArea, type GeoParams } from './areas/geo';
import { handoverArea, type HandoverParams } from './areas/handover';
import { impactArea, type ImpactParams } from './areas/impact';
import { rescuingArea, type RescuingParams } from './areas/rescuing';
import { reviewsArea, type ReviewsParams } from './areas/reviews';
import { shopsArea, type ShopsParams } from './areas/shops';

export type TabParams = Record<
  'Home' | 'Search' | 'Rescues' | 'Favourites' | 'Profile' | 'Shop',
  undefined
>;

export const tabs: Area<TabParams> = {
  Home: { load: () => import('@/app/tabs/home'), path: '' },
  Search: { load: () => import('@/app/tabs/search'), path: 'search' },
  Rescues: { load: () => import('@/app/tabs/rescues'), path: 'rescues' },
  Favourites: { load: () => import('@/app/tabs/favourites'), path: 'favourites' },
  Profile: { load: () => import('@/app/tabs/profile'), path: 'profile' },
  Shop: { load: () => import('@/app/tabs/shop'), path: 'shop' },
};

type AreaParams = AccountParams &
  GeoParams &
  HandoverParams &
  ImpactParams &
  RescuingParams &
  ReviewsParams &
  ShopsParams;

export const screens: Area<AreaParams> = {
  ...accountArea,
  ...geoArea,
  ...handoverArea,
  ...impactArea,
  ...rescuingArea,
  ...reviewsArea,
  ...shopsArea,
};

export type RootParams = AreaParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}

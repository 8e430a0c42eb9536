import type { Area } from '../area';

export type MoneyParams = {
  SavedCards: undefined;
};

export const moneyArea: Area<MoneyParams> = {
  SavedCards: { load: () => import('@/app/profile/saved-cards'), path: 'cards' },
};

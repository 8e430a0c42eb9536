import type { Module } from '../platform/module';
import { accountsModule } from './accounts/module';
import { counterModule } from './counter/module';
import { deletionModule } from './deletion/module';
import { editingModule } from './editing/module';
import { favouritesModule } from './favourites/module';
import { impactModule } from './impact/module';
import { limitsModule } from './limits/module';
import { listingsModule } from './listings/module';
import { liveModule } from './live/module';
import { messagesModule } from './messages/module';
import { nearbyModule } from './nearby/module';
import { paymentsModule } from './payments/module';
import { photosModule } from './photos/module';
import { placesModule } from './places/module';
import { remindersModule } from './reminders/module';
import { reservationsModule } from './reservations/module';
import { reviewsModule } from './reviews/module';
import { sessionsModule } from './sessions/module';
import { shopsModule } from './shops/module';
import { systemModule } from './system/module';

/** Reactions run in this order. */
export const modules: Module[] = [
  systemModule,
  limitsModule,
  sessionsModule,
  accountsModule,
  placesModule,
  photosModule,
  shopsModule,
  listingsModule,
  reservationsModule,
  editingModule,
  paymentsModule,
  counterModule,
  remindersModule,
  reviewsModule,
  impactModule,
  favouritesModule,
  messagesModule,
  deletionModule,
  nearbyModule,
  liveModule,
];

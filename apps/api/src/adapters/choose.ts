import type { Config } from '../config';
import type { Store } from '../db/store';
import type { Ports } from '../platform/context';
import { chooseMail } from './mail';
import { choosePayments } from './payments/choose';
import { sharpPhotos } from './photos';
import { socketPush } from './push';

export async function chooseAdapters(config: Config, store: Store): Promise<Ports> {
  return {
    clock: { now: () => new Date() },
    payments: await choosePayments(config),
    mail: chooseMail(config),
    push: socketPush(store),
    photos: sharpPhotos,
  };
}

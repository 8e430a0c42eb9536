import type { Store } from '../db/store';
import type { Push } from '../ports/push';

export function socketPush(store: Store): Push {
  return {
    send: (userId) => store.transaction(async (tx) => tx.announce({ topic: 'message', userId })),
  };
}

import { DEMO_CARDS } from '@food-rescue/core/rules/demo-cards';
import { HOLD_MS } from '@food-rescue/core/rules/reservations';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { LOST_ANSWER, sumOf, watchedProvider } from '../../testing/card-provider';
import { givenListing, givenShop, givenUser, reservationBody } from '../../testing/given';
import { TEST_START, startTestServer } from '../../testing/server';

const STOCK = 8;
const step = fc.record({
  action: fc.constantFrom(
    ...['reserve', 'reserve', 'reserve', 'pay', 'pay', 'pay', 'expire', 'cancel', 'collect'],
  ),
  pick: fc.nat(2),
  card: fc.constantFrom(...DEMO_CARDS, 'local_success', LOST_ANSWER),
});
// The steps of one round are sent at once.
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
  minLength: 10,
  maxLength: 14,
});

test('random reserving, paying, expiry, cancelling and collecting keep stock and money balanced', async () => {
  const provider = watchedProvider();
  const server = await startTestServer({ adapt: () => ({ payments: provider }) });
  onTestFinished(() => server.close());
  const shop = await givenShop(server);
  const reached = new Set();

  async function play(script) {
    server.clock.set(TEST_START);
    Object.assign(provider, { taken: new Map(), returned: new Map() });
    const user = await givenUser(server);
    const listing = await givenListing(server, shop, { quantityTotal: STOCK });
    const ids = [];
    const codes = new Map();

    async function take({ action, pick, card }) {
      if (action === 'expire') return server.clock.advance(HOLD_MS);
      if (action === 'reserve' || ids.length === 0) {
        const body = reservationBody(listing, { quantity: pick + 1 });
        const reply = await user.send('POST /reservations', { body });
        if (!reply.error) ids.unshift(reply.body.id);
        return reply;
      }
      const params = { id: ids[pick % ids.length] };
      if (action === 'cancel') return user.send('POST /reservations/:id/cancel', { params });
      if (action === 'collect' && codes.has(params.id)) {
        const body = { code: codes.get(params.id), confirm: true };
        return shop.owner.send('POST /shops/:id/verify-code', { params: { id: shop.id }, body });
      }
      const body = { paymentMethod: card };
      const reply = await user.send('POST /reservations/:id/pay', { params, body });
      if (!reply.error) codes.set(params.id, reply.body.code);
      return reply;
    }

    async function expectStockBalanced() {
      await server.settle();
      const all = await Promise.all(
        ids.map((id) => user.call('GET /reservations/:id', { params: { id } })),
      );
      const live = all.filter(({ status }) => ['held', 'paid', 'collected'].includes(status));
      const { quantityLeft } = await user.call('GET /listings/:id', { params: { id: listing.id } });
      expect(quantityLeft).toBeGreaterThanOrEqual(0);
      expect(quantityLeft + sumOf(live.map(({ quantity }) => quantity))).toBe(STOCK);
      for (const { status } of all) reached.add(status);
      return live;
    }

    for (const round of script) {
      for (const reply of await Promise.all(round.map(take))) expect(reply?.status).not.toBe(500);
    }
    await expectStockBalanced();
    // Once every hold has ended, the provider keeps exactly the price of the food that was sold.
    server.clock.advance(HOLD_MS);
    const sold = await expectStockBalanced();
    const kept = [...provider.taken]
      .map(([ref, yen]) => [ref, yen - (provider.returned.get(ref) ?? 0)])
      .filter(([, yen]) => yen !== 0);
    const owed = sold.map(({ paymentRef, quantity }) => [paymentRef, quantity * 600]);
    expect(Object.fromEntries(kept)).toEqual(Object.fromEntries(owed));
    expect(sumOf(provider.taken.values()) - sumOf(provider.returned.values())).toBe(
      sumOf(sold.map(({ amountYen }) => amountYen)),
    );
  }

  await fc.assert(fc.asyncProperty(rounds, play), {
    seed: 20270113,
    numRuns: 15,
    endOnFailure: true,
  });
  expect([...reached].sort()).toEqual(['cancelled', 'collected', 'held', 'paid', 'refunded']);
}, 120_000);

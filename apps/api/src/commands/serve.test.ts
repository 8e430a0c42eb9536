import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@food-rescue/core/rules/japan-time';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startApiProcess } from '../testing/api-process';
import { clientFor } from '../testing/client';
import { givenHold, givenListing, givenPaid, givenShop, givenUser } from '../testing/given';
import { startTestServer } from '../testing/server';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'food-rescue-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

test('a restart keeps a ticket and ends a lapsed hold, and the folder has one server', async () => {
  const first = await startTestServer({ env: { DATA_DIR }, now: Date.now() - HOUR_MS });
  const user = await givenUser(first);
  const listing = await givenListing(first, await givenShop(first));
  const ticket = await givenPaid(user, listing);
  const hold = await givenHold(user, listing);
  await first.close();

  const second = await startApiProcess({ DATA_DIR });
  try {
    const again = clientFor(second.url, user.token);
    const read = (id: string) => again.call('GET /reservations/:id', { params: { id } });
    expect(await read(ticket.id)).toMatchObject({ status: 'paid', code: ticket.code });
    expect(await read(hold.id)).toMatchObject({ status: 'cancelled', cancelledBy: 'expiry' });
    await expect(startApiProcess({ DATA_DIR })).rejects.toThrow(/Another Food Rescue process/);
  } finally {
    expect(await second.stop()).toBe(0);
  }
}, 180_000);

test('a busy port is named, with what to do', async () => {
  const holder = await startTestServer();
  onTestFinished(() => holder.close());
  const PORT = new URL(holder.url).port;
  await expect(startApiProcess({ DATA_DIR, PORT })).rejects.toThrow(
    `Port ${PORT} is already in use. Stop what is using it, or set PORT to another.`,
  );
}, 120_000);

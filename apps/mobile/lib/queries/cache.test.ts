import AsyncStorage from '@react-native-async-storage/async-storage';
import { call } from '@/lib/api/client';
import { noteServerTime, serverNow } from '@/lib/clock';
import { accountStore } from '@/stores/account-store';
import { keepHandover, useOfflineHandovers } from '@/stores/offline-handovers';
import { currentUserId, useSession } from '@/stores/session';
import { signIn } from '@/testing/render';
import { ticket } from '@/testing/samples';
import { answerWith, refusal } from '@/testing/server';
import { accountCache, saveCacheNow } from './cache';
import { keys } from './keys';
import { keepReservation } from './reservations';

const TICKET_KEY = keys.reservation(ticket.id);

async function relaunch() {
  const { session } = useSession.getState();
  useSession.setState({ session: null });
  accountCache();
  useSession.setState({ session });
  await accountCache().restored;
  return accountCache().client;
}

test('a paid ticket survives a failed refresh, a wrong clock and a relaunch', async () => {
  await signIn();
  const { client } = accountCache();
  await keepReservation(client, ticket);
  await client.prefetchQuery({
    queryKey: TICKET_KEY,
    queryFn: () => Promise.reject(new Error('no signal')),
    staleTime: 0,
  });
  client.setQueryData(['not-chosen'], 1);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 400 * 86_400_000);
  await saveCacheNow();
  clock.mockRestore();

  const after = await relaunch();
  expect(after).not.toBe(client);
  expect(after.getQueryData(TICKET_KEY)).toEqual(ticket);
  expect(after.getQueryData(['not-chosen'])).toBeUndefined();
});

test('an ended session wipes its account, and nothing reaches the next one', async () => {
  await signIn('first');
  const notes = accountStore('notes', { text: '' });
  await notes.loaded();
  notes.setState({ text: 'private' });
  const first = accountCache();
  await keepReservation(first.client, ticket);

  answerWith({ 'GET /me': refusal(401, 'unauthenticated') });
  await expect(call('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
  await first.save();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('first'))).toEqual([]);

  await signIn('second');
  expect(accountCache().client.getQueryData(TICKET_KEY)).toBeUndefined();
  expect(notes.getState().text).toBe('');
});

test('an unsent handover outlasts its session, for that account alone', async () => {
  await signIn('clerk');
  const handover = { shopId: 'shop', orderId: 'order', code: '012345', nonce: 'scan' };
  await keepHandover(handover);
  const keptFor = async (userId) => {
    await signIn(userId);
    await useOfflineHandovers.loaded();
    return useOfflineHandovers.getState().items;
  };
  expect(await keptFor('colleague')).toEqual([]);
  expect(await keptFor('clerk')).toEqual([handover]);
});

test('a wrong password or a late refusal of an old token signs nobody out', async () => {
  await signIn('first');
  answerWith({
    'POST /auth/sign-in': refusal(401, 'wrong_credentials'),
    'GET /me': () => signIn('second').then(() => refusal(401, 'unauthenticated')),
  });
  await expect(call('POST /auth/sign-in', { body: {} })).rejects.toThrow();
  expect(currentUserId()).toBe('first');
  await expect(call('GET /me')).rejects.toThrow();
  expect(currentUserId()).toBe('second');
});

test("the server's time replaces a wrong clock, and a slow answer does not drag it back", () => {
  const phone = Date.parse('2020-01-01T00:00:00Z');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(phone);
  noteServerTime('2027-01-13T08:00:00Z', phone);
  noteServerTime('2027-01-13T07:59:52Z', phone - 10_000);
  expect(serverNow()).toBe(Date.parse('2027-01-13T08:00:00Z'));
  clock.mockRestore();
});

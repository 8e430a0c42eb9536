import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { accountCache } from '@/lib/queries/cache';
import { navigationRef } from '@/navigation/root-ref';
import { accountKey, currentUserId } from '@/stores/session';
import { renderScreen } from '@/testing/render';
import { hold, listing, setServerTime, ticket } from '@/testing/samples';
import { answerWith, refusal } from '@/testing/server';
import ListingScreen from './listing';
import PaymentScreen from './payment';

jest.mock('@stripe/stripe-react-native', () => ({}));

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
const routeName = () => navigationRef.getCurrentRoute().name;
beforeEach(() => setServerTime());

test('an order whose answer was lost is sent again under the same key', async () => {
  const routes = { 'GET /listings/:id': listing, 'GET /reservations': { items: [] } };
  const calls = answerWith(routes);
  await renderScreen(ListingScreen, { listingId: listing.id });
  expect(await screen.findByText('Not stated: ask the shop')).toBeTruthy();
  await press('Reserve and pay');
  await screen.findByText(/could not be reached/);
  routes['POST /reservations'] = hold;
  await press('Reserve and pay');

  await waitFor(() => expect(routeName()).toBe('Payment'));
  const [first, second] = calls.filter(({ route }) => route === 'POST /reservations');
  expect(first.headers['idempotency-key']).toHaveLength(36);
  expect(second.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
});

test('quantity stops at five, the picker takes midnight as 24:00, and a shortfall is named', async () => {
  const calls = answerWith({
    'GET /listings/:id': listing,
    'POST /reservations': refusal(409, 'not_enough_left', { details: { quantityLeft: 2 } }),
  });
  await renderScreen(ListingScreen, { listingId: listing.id });
  for (let taps = 0; taps < 6; taps++) await press('Increase: Quantity');
  await press('Choose a later time');
  fireEvent(screen.getByTestId('slot-picker'), 'valueChange', {}, new Date('2027-01-12T15:00:00Z'));
  expect(screen.getByText('Today 24:00', { includeHiddenElements: true })).toBeTruthy();
  await press('Reserve and pay');

  await screen.findByText('Only 2 left');
  expect(calls.find(({ body }) => body).body).toEqual({
    listingId: listing.id,
    quantity: 5,
    pickupAt: listing.pickupEnd,
  });
});

test('the ticket is on the phone by the time payment leaves for it', async () => {
  const routes = { 'GET /reservations/:id': hold };
  answerWith(routes);
  await renderScreen(PaymentScreen, { reservationId: hold.id });
  await screen.findByText('Total, tax included');
  routes['GET /reservations/:id'] = ticket;
  await act(() => accountCache().client.invalidateQueries());

  await waitFor(() => expect(routeName()).toBe('Ticket'));
  expect(await AsyncStorage.getItem(accountKey(currentUserId(), 'queries'))).toContain(ticket.code);
});

test("letting go of a hold asks first, in the system's dialog", async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const calls = answerWith({
    'GET /reservations/:id': hold,
    'POST /reservations/:id/cancel': { ...hold, status: 'cancelled' },
  });
  await renderScreen(PaymentScreen, { reservationId: hold.id });
  await press('Change or let go of this order');
  expect(calls.some(({ route }) => route.endsWith('cancel'))).toBe(false);

  alert.mock.lastCall[2][1].onPress();
  await screen.findByText('The hold has ended');
});

import { screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import TicketScreen from '@/app/rescues/ticket';
import { keepReservation } from '@/lib/queries/reservations';
import { navigationRef } from '@/navigation/root-ref';
import { renderScreen } from '@/testing/render';
import { NOW, setServerTime, ticket } from '@/testing/samples';
import { answerWith } from '@/testing/server';
import TicketEffects from './TicketEffects';

jest.mock('@/components/reviews/ReviewPrompt', () => () => null);
jest.mock('@/components/impact/RescueSavings', () => () => null);
jest.mock('react-native-qrcode-svg', () => 'QRCode');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => {
  const scheduled = new Map();
  return {
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    getPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    scheduleNotificationAsync: async (request) => scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  };
});

beforeEach(() => setServerTime());

test('the screen is bright while the code shows, and collecting buzzes and restores it', async () => {
  let current = ticket;
  answerWith({ 'GET /reservations/:id': () => current });
  const { client } = await renderScreen(TicketScreen, { reservationId: ticket.id });
  await screen.findByLabelText('Pickup code: 0 4 2 9 1 7');
  await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1));

  current = { ...ticket, status: 'collected', collectedAt: NOW };
  await client.invalidateQueries();
  await screen.findByText('Collected');
  await waitFor(() =>
    Platform.OS === 'ios'
      ? expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3)
      : expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled(),
  );
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test("the phone's reminder follows the server's clock, opens the ticket, and goes on cancelling", async () => {
  let items = [ticket];
  answerWith({ 'GET /reservations': () => ({ items }) });
  const { client } = await renderScreen(<TicketEffects />);
  const scheduled = Notifications.getAllScheduledNotificationsAsync;
  await waitFor(async () => expect(await scheduled()).toHaveLength(1));
  const [request] = await scheduled();
  expect(request.trigger.seconds / 60).toBeCloseTo(90, -1);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: { request },
  });
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Ticket',
      params: { reservationId: ticket.id },
    }),
  );

  items = [];
  await keepReservation(client, { ...ticket, status: 'cancelled' });
  await waitFor(async () => expect(await scheduled()).toEqual([]));
});

import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { openDirections } from '@/lib/device/directions';
import { useWhereabouts } from '@/stores/filters';
import { renderScreen } from '@/testing/render';
import { listing, setServerTime, shop } from '@/testing/samples';
import { answerWith } from '@/testing/server';
import HomeScreen from './home';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  getCurrentPositionAsync: async () => ({
    coords: { latitude: 35.6580123, longitude: 139.7016456 },
  }),
}));

async function openHome({ granted }) {
  setServerTime();
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted });
  await renderScreen(HomeScreen);
  fireEvent.press(await screen.findByRole('button', { name: 'Use my location' }));
}

test('a refused location leads to typing a station', async () => {
  answerWith({});
  await openHome({ granted: false });
  await screen.findByText(/Location is off/);
  expect(screen.queryByRole('button', { name: 'Enter a station or area' })).toBeNull();
});

test('a failed fetch shows a message, never the empty state', async () => {
  answerWith({});
  await openHome({ granted: true });
  await screen.findByText('This could not be loaded');
  expect(screen.queryByText(/No rescues nearby/)).toBeNull();
});

test('saved listings are marked and measured again after moving offline', async () => {
  const calls = answerWith({ 'GET /listings': { items: [listing] } });
  await openHome({ granted: true });
  await screen.findAllByText('Country loaf');
  expect(calls.find(({ route }) => route === 'GET /listings').query).toMatchObject({
    lat: 35.658,
    lng: 139.7016,
    radius: 3,
  });

  act(() => {
    onlineManager.setOnline(false);
    useWhereabouts.setState({ position: { lat: shop.lat + 0.009, lng: shop.lng } });
  });
  await screen.findByText('1.0 km');
  expect(screen.getAllByText(/may be outdated/)).not.toEqual([]);
});

test("directions open the platform's maps app", async () => {
  await openDirections({ ...shop, name: 'A&B (East)' });
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'maps://?daddr=35.658,139.7016&dirflg=w'
      : 'geo:35.658,139.7016?q=35.658,139.7016(A%26B%20%20East%20)',
  );
});

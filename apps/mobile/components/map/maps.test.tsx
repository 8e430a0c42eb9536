import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle, useState } from 'react';
import { navigationRef } from '@/navigation/root-ref';
import { useWhereabouts } from '@/stores/filters';
import { renderScreen, signIn } from '@/testing/render';
import { answerWith, refusal } from '@/testing/server';
import NearbyMap from './NearbyMap';
import PinPicker from './PinPicker';
import ShopMap from './ShopMap';

const mockCamera = { setStop: jest.fn() };
const mockClusters = { getClusterExpansionZoom: jest.fn(), getClusterLeaves: jest.fn() };

function mockView(Native, handle) {
  return function View({ ref, ...props }) {
    useImperativeHandle(ref, handle);
    return <Native {...props} testID={props.id ?? Native} />;
  };
}

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: mockView('Map', () => ({})),
  Camera: mockView('Camera', () => mockCamera),
  GeoJSONSource: mockView('GeoJSONSource', () => mockClusters),
  Layer: 'Layer',
  Images: 'Images',
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///app/${name}` }) }),
  },
}));
jest.mock('../../assets/price-pill.png', () => 1);
jest.mock('../../assets/geo/overview.pmtiles', () => 'overview.pmtiles', { virtual: true });
jest.mock('../../assets/geo/streets.pmtiles', () => 'streets.pmtiles', { virtual: true });
jest.mock('../../assets/geo/glyphs.pbf', () => 'glyphs.pbf', { virtual: true });
jest.mock(
  '../../assets/geo/about.json',
  () => ({
    hasStreets: true,
    credits: { sources: ['https://www.openstreetmap.org/copyright'], licences: [] },
  }),
  { virtual: true },
);

const HERE = { lat: 35.658, lng: 139.7016 };
const pinOf = (shopId) => ({
  ...HERE,
  shopId,
  listingId: `listing-${shopId}`,
  listingCount: 1,
  rescuePriceYen: 1200,
});
const listingOf = (shopId, name) => ({
  id: `listing-${shopId}`,
  name,
  category: 'bread',
  status: 'open',
  quantityLeft: 2,
  originalPriceYen: 2000,
  rescuePriceYen: 1200,
  pickupStart: '2027-01-13T09:00:00Z',
  pickupEnd: '2027-01-13T12:00:00Z',
  shop: { id: shopId, name: `Shop ${shopId}`, ...HERE },
});
const featureOf = (properties) => ({
  geometry: { type: 'Point', coordinates: [139.7, 35.66] },
  properties,
});
const tap = (properties) =>
  act(async () =>
    screen
      .getByTestId('shops')
      .props.onPress({ stopPropagation() {}, nativeEvent: { features: [featureOf(properties)] } }),
  );

async function openNearbyMap() {
  answerWith({
    'GET /pins': { items: [pinOf('a'), pinOf('b')] },
    'GET /listings/listing-a': listingOf('a', 'Melon pan'),
    'GET /listings/listing-b': listingOf('b', 'Curry pan'),
  });
  await signIn();
  await useWhereabouts.loaded();
  useWhereabouts.setState({ position: HERE });
  await renderScreen(<NearbyMap />);
  await screen.findByLabelText('Map of 2 shops within 3 km');
}

test('offline, the map is a valid style over files in the app, with its credit', async () => {
  onlineManager.setOnline(false);
  await renderScreen(<ShopMap {...HERE} name="Bakery" />);
  const { mapStyle, dragPan } = (await screen.findByTestId('Map')).props;
  expect(mapStyle.sources.streets.url).toBe('pmtiles://file:///app/streets.pmtiles');
  expect(mapStyle.glyphs).toBe('file:///app/glyphs.pbf');
  // Only the web insists on the glyph URL's tokens.
  expect(validateStyleMin({ ...mapStyle, glyphs: 'a/{fontstack}/{range}' })).toEqual([]);
  expect(JSON.stringify(mapStyle)).not.toContain('http');
  expect(dragPan).toBe(false);
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  expect(screen.queryByText('© OpenMapTiles')).toBeNull();
});

test('a pin shows its food and opens the listing', async () => {
  await openNearbyMap();
  const { data, cluster } = screen.getByTestId('shops').props;
  expect(cluster).toBe(true);
  expect(data.features[0].properties.price).toBe('¥1,200');
  await tap({ shopId: 'b' });
  fireEvent.press(await screen.findByText('Curry pan'));
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Listing',
    params: { listingId: 'listing-b' },
  });
});

test('a cluster zooms in, or lists its shops when they share a spot', async () => {
  await openNearbyMap();
  mockClusters.getClusterExpansionZoom.mockResolvedValueOnce(14);
  await tap({ cluster_id: 7, point_count: 2 });
  expect(mockCamera.setStop).toHaveBeenLastCalledWith(
    expect.objectContaining({ center: [139.7, 35.66], zoom: 14.5 }),
  );

  mockClusters.getClusterExpansionZoom.mockResolvedValueOnce(19);
  mockClusters.getClusterLeaves.mockResolvedValueOnce([
    featureOf({ shopId: 'a' }),
    featureOf({ shopId: 'b' }),
  ]);
  await tap({ cluster_id: 7, point_count: 2 });
  fireEvent.press(screen.getByText('Next shop (1/2)'));
  expect(await screen.findByText('Curry pan')).toBeOnTheScreen();
});

describe('the pin of a shop', () => {
  const BLOCK = { lat: 35.6, lng: 139.7 };
  const DOOR = { lat: 35.6002, lng: 139.7001 };
  const form = { pin: null, type: null };

  function Form({ saved }) {
    const [address, setAddress] = useState('道玄坂2-3-4');
    const [pin, setPin] = useState(saved);
    Object.assign(form, { pin, type: (text) => act(() => setAddress(text)) });
    return <PinPicker address={address} pin={pin} onChange={setPin} />;
  }

  beforeEach(() =>
    answerWith({
      'GET /geocode': ({ query }) =>
        query.address.startsWith('道玄坂')
          ? { ...BLOCK, precision: 'block', matched: '道玄坂二丁目3番' }
          : refusal(422, 'address_not_found'),
    }),
  );

  test('follows the address, says how exact it is, and can be moved', async () => {
    await renderScreen(<Form saved={null} />);
    await screen.findByText(/Found the block: 道玄坂二丁目3番/);
    expect(form.pin).toEqual(BLOCK);
    fireEvent.press(screen.getByRole('button', { name: 'Move the pin' }));
    const map = await screen.findAllByTestId('Map');
    fireEvent(map.at(-1), 'regionDidChange', { nativeEvent: { center: [DOOR.lng, DOOR.lat] } });
    fireEvent.press(screen.getByText('Use this spot'));
    expect(form.pin).toEqual(DOOR);
  });

  test('stays when a floor is added, and is dropped for an unknown address', async () => {
    await renderScreen(<Form saved={DOOR} />);
    expect(form.pin).toEqual(DOOR);
    form.type('道玄坂2-3-4 2F');
    await screen.findByText('Customers will be directed to this pin.');
    await waitFor(() => expect(form.pin).toEqual(DOOR));

    form.type('どこでもない');
    await screen.findByText(/That address was not found/);
    expect(form.pin).toBeNull();
  });
});

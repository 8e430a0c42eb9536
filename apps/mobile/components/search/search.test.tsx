import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import SearchScreen from '@/app/tabs/search';
import { useWhereabouts } from '@/stores/filters';
import { useRecentSearches } from '@/stores/recent-searches';
import { renderScreen, signIn } from '@/testing/render';
import { answerWith } from '@/testing/server';
import AreaPicker from './AreaPicker';

const FUCHU = { kind: 'station', name: '府中', nameEn: 'Fuchu' };

beforeEach(async () => {
  await signIn();
  await Promise.all([useWhereabouts.loaded(), useRecentSearches.loaded()]);
});

test('picking one of two namesakes makes it the place to look', async () => {
  const items = [
    { ...FUCHU, regionEn: 'Tokyo', lat: 35.67, lng: 139.48 },
    { ...FUCHU, regionEn: 'Hiroshima', lat: 34.57, lng: 133.23 },
  ];
  answerWith({ 'GET /places': { items } });
  const onPicked = jest.fn();
  await renderScreen(<AreaPicker onPicked={onPicked} />);
  fireEvent.changeText(screen.getByLabelText('Station or area'), '府中');
  fireEvent.press(await screen.findByText('Hiroshima'));
  expect(useWhereabouts.getState().area).toEqual({
    name: 'Fuchu Station',
    lat: 34.57,
    lng: 133.23,
  });
  expect(onPicked).toHaveBeenCalledTimes(1);
});

test('offline, the picker says why it has no suggestions', async () => {
  onlineManager.setOnline(false);
  await renderScreen(<AreaPicker onPicked={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('Station or area'), '府中');
  expect(await screen.findByText(/Connect to look up/)).toBeOnTheScreen();
});

test('a failed search says so, and only the submitted word is remembered', async () => {
  useWhereabouts.setState({ position: { lat: 35.658, lng: 139.7016 } });
  answerWith({});
  await renderScreen(SearchScreen);
  const field = screen.getByLabelText('Search shops and food');
  for (const text of ['べ', 'べんt', 'べんとう', '弁当']) fireEvent.changeText(field, text);
  await screen.findByText(/Could not search/);
  expect(useRecentSearches.getState().searches).toEqual([]);
  fireEvent(field, 'submitEditing');
  expect(useRecentSearches.getState().searches).toMatchObject([{ text: '弁当' }]);
});

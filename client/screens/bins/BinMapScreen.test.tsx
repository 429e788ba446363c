import { calls, prijedor } from '@recycling/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { queryClient } from '@/services/queryClient';
import { setPreference } from '@/store/preferences';
import { location, phone } from '@/testing/fakePhone';
import { answer } from '@/testing/fakeServer';
import { launchAtHome, tap } from '@/testing/launch';

// The clustering library is the real one. Only the native views under it are stood in for.
const mockMap = { animateToRegion: jest.fn(), animateCamera: jest.fn() };
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMap);
      return <View {...props} />;
    },
    Marker: (props) => <View testID="marker" {...props} />,
  };
});
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const bin = (name, north, east, more = {}) => ({
  id: name,
  name,
  address: `${name} 1`,
  lat: prijedor.lat + north,
  lon: prijedor.lon + east,
  categories: ['plastic'],
  status: 'online',
  updatedAt: '2027-01-04T10:00:00.000Z',
  ...more,
});

const town = [
  bin('Pećani', 0.004, -0.011, { categories: ['paper', 'glass'], status: 'full' }),
  bin('Ђаковићи', 0.03, 0.04),
  bin('Tukovi', -0.015, -0.017),
];

async function openMap(bins, { hasMapsKey = true } = {}) {
  Constants.expoConfig.extra.hasMapsKey = hasMapsKey;
  answer(calls.readCity, () => ({ center: prijedor, timeZone: 'Europe/Sarajevo' }));
  if (bins) answer(calls.listBins, () => ({ items: bins, nextCursor: null }));
  await launchAtHome();
  await tap('Bin map', 'tab');
}

test('check 11: Map without permission', async () => {
  await openMap(town);

  expect(await screen.findByText(/^Location is off/)).toBeOnTheScreen();
  const region = screen.getByTestId('bin-map').props.initialRegion;
  expect(region).toMatchObject({ latitude: 44.9808, longitude: 16.7133 });
  const markers = screen.getAllByTestId('marker').map(({ props }) => props);
  expect(markers.map(({ accessibilityLabel }) => accessibilityLabel).sort()).toEqual([
    'Pećani, Paper, Glass, Full',
    'Tukovi, Plastic, Online',
    'Ђаковићи, Plastic, Online',
  ]);
  for (const { coordinate } of markers) {
    expect(Math.abs(coordinate.latitude - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(coordinate.longitude - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('once location is allowed, the map moves to the user and the hint goes', async () => {
  await openMap(town);
  fireEvent(await screen.findByTestId('bin-map'), 'mapReady');
  location.requestForegroundPermissionsAsync.mockImplementationOnce(() => {
    phone.position = { latitude: 44.97, longitude: 16.7 };
  });

  await tap('Find my location');

  await waitFor(() => expect(mockMap.animateToRegion.mock.lastCall[0]).toMatchObject(phone.position));
  expect(screen.queryByText(/^Location is off/)).toBeNull();
});

test('a position that is read again a metre away leaves the map where the user has put it', async () => {
  phone.position = { latitude: 44.97, longitude: 16.7 };
  await openMap(town);
  fireEvent(await screen.findByTestId('bin-map'), 'mapReady');
  await waitFor(() => expect(mockMap.animateToRegion.mock.lastCall[0]).toMatchObject(phone.position));
  mockMap.animateToRegion.mockClear();

  phone.position = { latitude: 44.97001, longitude: 16.7 };
  await act(() => queryClient.refetchQueries({ queryKey: ['position'] }));
  await tap('Plastic', 'radio');

  expect(queryClient.getQueryData(['position'])).toEqual({ lat: 44.97001, lon: 16.7 });
  expect(mockMap.animateToRegion).not.toHaveBeenCalled();
});

test('"Find my location" repeats the hint when it is refused', async () => {
  await openMap(town);
  await screen.findByText(/^Location is off/);
  await tap('Find my location');
  await waitFor(() => expect(screen.getAllByText(/^Location is off/)).toHaveLength(2));
});

test('"Find my location" shows the nearest bins of the chosen category', async () => {
  phone.position = { latitude: prijedor.lat, longitude: prijedor.lon };
  await openMap([...town, ...['A', 'B', 'C'].map((name) => bin(name, 0.0001, 0))]);
  fireEvent(await screen.findByTestId('bin-map'), 'mapReady');
  const reach = () => mockMap.animateToRegion.mock.lastCall[0].longitudeDelta / 2;
  await waitFor(() => expect(reach()).toBeLessThan(prijedor.lon - town[0].lon));

  await tap('Paper', 'radio');
  await tap('Find my location');

  await waitFor(() => expect(reach()).toBeGreaterThan(prijedor.lon - town[0].lon));
});

test('choosing a category that the open bin does not take shows the nearest bins that do', async () => {
  await openMap(town);
  fireEvent.changeText(await screen.findByLabelText('Search address'), 'tukovi');
  await tap('Show on map');
  await tap('List');
  await tap('Paper', 'radio');
  await tap('Map');

  expect(screen.queryByRole('heading', { name: 'Tukovi' })).toBeNull();
  const region = screen.getByTestId('bin-map').props.initialRegion;
  expect(Math.abs(town[0].lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
});

test('a cluster zooms in, and three bins at one position each open with directions', async () => {
  await openMap([...town, ...['A', 'B', 'C'].map((name) => bin(name, 0.02, 0)), bin('Near', 0.021, 0)]);
  fireEvent(await screen.findByTestId('bin-map'), 'mapReady');

  fireEvent.press(await screen.findByLabelText('4 bins, zoom in'));
  fireEvent(screen.getByTestId('bin-map'), 'regionChangeComplete', mockMap.animateToRegion.mock.lastCall[0]);
  fireEvent.press(await screen.findByLabelText('3 bins here'));

  for (const name of ['A', 'B', 'C']) expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(screen.getAllByRole('button', { name: 'Directions' })[2]);
  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(
      Platform.OS === 'ios' ? /^maps:\/\/\?daddr=45\.000\d+,16\.7133$/ : /^geo:45\.000\d+,16\.7133/,
    ),
  );
});

test('Android with no map key gets the list, which searches and speaks both languages', async () => {
  await openMap(town, { hasMapsKey: false });
  const search = await screen.findByLabelText('Search address');
  expect(screen.queryByTestId('bin-map') === null).toBe(Platform.OS === 'android');

  fireEvent.changeText(search, 'djakovici');
  expect(await screen.findByText('Ђаковићи 1')).toBeOnTheScreen();
  expect(screen.queryByText('Tukovi 1')).toBeNull();

  act(() => setPreference({ language: 'sr' }));
  fireEvent.changeText(search, 'nowhere');
  expect(await screen.findByText('Nema takvog kontejnera')).toBeOnTheScreen();
});

test('a failed read offers a retry, and only a known empty list says that there are no bins', async () => {
  await openMap(undefined);
  expect(await screen.findByText('Could not load this')).toBeOnTheScreen();

  answer(calls.listBins, () => ({ items: [], nextCursor: null }));
  await tap('Try again');
  expect(await screen.findByText('No bins yet')).toBeOnTheScreen();
});

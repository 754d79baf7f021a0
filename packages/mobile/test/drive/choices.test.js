// Drive and Settings keep what the user chose, and work with no signal.
import { network } from '../support/network';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { offersWithRoom } from '../../src/screens/drive/fuelPills';
import { getStored } from '../../src/stores/stored';
import {
  TOWN_HALL,
  launch,
  panTo,
  press,
  restart,
  standAt,
  tap,
  tapFirst,
  type,
} from '../support/phone';

const first = testID => screen.getAllByTestId(testID)[0];

test('a picked area and fuel outlast the position, the zones map and a restart', async () => {
  await launch({ vehicle: 'goodsVehicle' });
  await standAt(TOWN_HALL);
  await tap('Drive');
  await tap('P98');
  await tap('10 km');
  await tap('Near me');
  await type('Address, place or stop', 'Parramatta Station');
  await tapFirst('place');
  await tap('Loading zones');
  await panTo(TOWN_HALL);

  await restart();
  await standAt(TOWN_HALL);
  await tap('Drive');
  expect(screen.getByRole('radio', { name: 'P98' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '10 km' })).toBeChecked();
  await tap('Near Parramatta Station');
  await tap('Current location');
  expect(screen.getByText('Near me')).toBeTruthy();
});

test('with no signal, rest areas are filtered and measured from a new place', async () => {
  await launch();
  await standAt(TOWN_HALL);
  await tap('Drive');
  network.answer = () => Promise.reject(new Error('No signal'));
  await restart();
  await standAt({ lat: -34.41, lon: 150.51 });
  await tap('Drive');
  await tap('Rest areas');
  expect(first('rest-area')).toHaveTextContent(/^Bottlebrush.*9\d\d m/);
  Linking.openURL.mockResolvedValue();
  await tap('Directions to Bottlebrush Rest Area');
  expect(Linking.openURL.mock.lastCall[0]).toContain('-34.41');
  await press(screen.getByRole('checkbox', { name: 'Toilets' }));
  expect(first('rest-area')).toHaveTextContent(/Toilets/);
});

test('a price on the map gives way to a lower one that it would cover', () => {
  const offers = [0, 0.001, 0.01].map(south => ({
    station: { lat: -33.87 - south, lon: 151.2 },
  }));
  expect(offersWithRoom(offers, 20)).toEqual([offers[0], offers[2]]);
  expect(offersWithRoom(offers, 2)).toEqual(offers);
});

test('quiet hours keep their times while they are off', async () => {
  const hours = { quietStart: '20:30', quietEnd: '05:15' };
  await launch({
    preferences: {
      defaultModes: ['bus'],
      maxWalk: 800,
      notificationsOn: true,
      ...hours,
    },
  });
  await tap('Settings');
  await press(screen.getByText('Quiet hours'));
  expect(getStored('preferences').quietStart).toBeNull();
  await restart();
  await tap('Settings');
  await press(screen.getByText('Quiet hours'));
  expect(getStored('preferences')).toMatchObject(hours);
});

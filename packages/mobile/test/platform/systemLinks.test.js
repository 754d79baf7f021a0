// The addresses handed to other apps.
import { Linking, Platform } from 'react-native';
import {
  openDirections,
  openLink,
} from '../../src/services/platform/systemLinks';

const ZONE = { lat: -33.87, lon: 151.21 };

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue());

test('directions open in the navigation app', async () => {
  await openDirections(ZONE, 'Pitt & King (east)');
  const url = Platform.select({
    ios: 'maps://?daddr=-33.87,151.21&dirflg=d',
    android: 'geo:-33.87,151.21?q=-33.87,151.21(Pitt%20%26%20King%20east)',
  });
  expect(Linking.openURL.mock.calls).toEqual([[url]]);
});

test('directions open on the web when there is no navigation app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app'));
  await openDirections(ZONE, 'Pitt St');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=-33.87,151.21&travelmode=driving'
  );
});

test.each(['http://example.test', 'tel:131500', ''])(
  '%j is not opened',
  async url => {
    await expect(openLink(url)).rejects.toThrow('https');
    expect(Linking.openURL).not.toHaveBeenCalled();
  }
);

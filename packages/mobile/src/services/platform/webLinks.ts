// Links to the web, which open the same way on a phone and in a browser.
import type { Point } from '@sydney-transit/shared';
import { Linking } from 'react-native';

/** Links come from data, and another scheme could start any app or script. */
export async function openLink(url: string): Promise<void> {
  if (!/^https:\/\//i.test(url))
    throw new Error('Only https links are opened.');
  await Linking.openURL(url);
}

/** Opens the Google Maps app where it is installed, else its website. */
export function openGoogleDirections({ lat, lon }: Point): Promise<void> {
  return openLink(
    `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=driving`
  );
}

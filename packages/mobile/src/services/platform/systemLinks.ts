// Hand-offs to other apps on the phone.
import type { Point } from '@sydney-transit/shared';
import { Linking, Platform, Share } from 'react-native';
import type { OpenDirections, ShareText } from './types';
import { openGoogleDirections } from './webLinks';

export { openLink } from './webLinks';

/** Android offers whichever navigation apps are installed; iOS opens Maps. */
function navigationUrl({ lat, lon }: Point, label: string): string {
  if (Platform.OS === 'ios') return `maps://?daddr=${lat},${lon}&dirflg=d`;
  // A bracket would end the label early, and encodeURIComponent leaves them.
  const name = encodeURIComponent(label.replace(/[()]/g, ''));
  return `geo:${lat},${lon}?q=${lat},${lon}(${name})`;
}

export const openDirections: OpenDirections = (point, label) =>
  Linking.openURL(navigationUrl(point, label)).catch(() =>
    openGoogleDirections(point)
  );

export const shareText: ShareText = async (message, title) => {
  await Share.share({ message, title }, { subject: title });
};

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

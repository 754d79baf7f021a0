// Hand-offs from the preview, each in a new tab.
import type { OpenDirections } from './types';
import { openGoogleDirections } from './webLinks';

export { openLink } from './webLinks';

export const openDirections: OpenDirections = openGoogleDirections;

/** A page cannot open the browser's settings, so it says where they are. */
export function openAppSettings(): Promise<void> {
  window.alert(
    'Allow location and notifications in this site’s settings, beside the address bar.'
  );
  return Promise.resolve();
}

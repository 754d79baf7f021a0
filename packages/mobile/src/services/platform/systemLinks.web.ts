// Hand-offs from the preview, as a new tab or a download.
import type { OpenDirections, ShareText } from './types';
import { openGoogleDirections } from './webLinks';

export { openLink } from './webLinks';

export const openDirections: OpenDirections = openGoogleDirections;

export const shareText: ShareText = (text, title) => {
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = title;
  link.click();
  return Promise.resolve();
};

/** A page cannot open the browser's settings, so it says where they are. */
export function openAppSettings(): Promise<void> {
  window.alert(
    'Allow location and notifications in this site’s settings, beside the address bar.'
  );
  return Promise.resolve();
}

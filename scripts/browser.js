// Finds Chromium or Chrome: CHROMIUM_PATH, then PATH, then macOS's usual place.
import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME =
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findBrowser() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap(dir =>
    NAMES.map(name => path.join(dir, name))
  );
  return [process.env.CHROMIUM_PATH, ...onPath, MAC_CHROME].find(
    file => file && existsSync(file)
  );
}

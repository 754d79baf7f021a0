// Transport for NSW's colours for modes and lines.
import type { LegMode } from '@sydney-transit/shared';

const MODE_COLOURS: Record<LegMode, string> = {
  metro: '#168388',
  train: '#F6891F',
  regionalTrain: '#E56E0F',
  bus: '#00B5EF',
  ferry: '#5AB031',
  lightRail: '#EE343F',
  coach: '#732A82',
  walk: '#76767E',
};

/** Up to this, white reaches 4.5:1, as on the network's signs; above it, black does. */
const BLACK_TEXT_LUMINANCE = 0.183;

/** The line's own colour where it has one, else its mode's. */
export function lineColour(mode: LegMode, colour?: string | null): string {
  return colour ?? MODE_COLOURS[mode];
}

export function textColourOn(background: string): string {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const channel = parseInt(background.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return luminance > BLACK_TEXT_LUMINANCE ? '#000000' : '#FFFFFF';
}

// How each mode of transport is named and offered.
import {
  TRANSIT_MODES,
  type LegMode,
  type TransitMode,
} from '@sydney-transit/shared';

export const MODE_NAMES: Record<LegMode, string> = {
  metro: 'Metro',
  train: 'Train',
  regionalTrain: 'Regional train',
  bus: 'Bus',
  ferry: 'Ferry',
  lightRail: 'Light rail',
  coach: 'Coach',
  walk: 'Walk',
};

export const MODE_OPTIONS = TRANSIT_MODES.map(mode => ({
  value: mode,
  label: MODE_NAMES[mode],
  icon: mode,
}));

/** "Train and ferry only" or "No bus", whichever is shorter; null for every mode. */
export function describeModes(modes: readonly TransitMode[]): string | null {
  const others = TRANSIT_MODES.filter(mode => !modes.includes(mode));
  if (others.length === 0) return null;
  const names = (list: readonly TransitMode[]): string[] =>
    list.map(mode => MODE_NAMES[mode].toLowerCase());
  if (others.length < modes.length) return `No ${names(others).join(' or ')}`;
  const only = `${names(modes).join(' and ')} only`;
  return only[0].toUpperCase() + only.slice(1);
}

const BOARDING_PLACES: Partial<Record<LegMode, string>> = {
  bus: 'Stand',
  coach: 'Bay',
  ferry: 'Wharf',
};

/** "Platform 16", "Stand A", "Wharf 3"; a code that is already worded stays. */
export function formatPlatform(mode: LegMode, platform: string): string {
  return /^[a-z]{3}/i.test(platform)
    ? platform
    : `${BOARDING_PLACES[mode] ?? 'Platform'} ${platform}`;
}

/** The platform to give after a stop's name; null if the name already ends with it. */
export function platformAfter(
  stopName: string,
  { mode, platform }: { mode: LegMode; platform: string | null }
): string | null {
  const text = platform && formatPlatform(mode, platform);
  return text && !stopName.endsWith(text) ? text : null;
}

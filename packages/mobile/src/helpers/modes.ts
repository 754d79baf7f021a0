// How each mode of transport is named and offered.
import { TRANSIT_MODES, type LegMode } from '@sydney-transit/shared';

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

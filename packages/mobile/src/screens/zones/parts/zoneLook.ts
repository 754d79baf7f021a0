// How each status looks. Colour is never the only cue: each has its own symbol.
import {
  isAboutToClose,
  type ZoneState,
  type ZoneStatus,
} from '@sydney-transit/shared';
import type { IconName } from '../../../components/iconPaths';
import type { Tone } from '../../../theme/palettes';

export type ZoneLook = ZoneState | 'closing' | 'full';

interface Look {
  tone: Tone;
  icon: IconName;
  legend: string;
  /** Usable zones are drawn over the others. */
  layer: number;
}

export const ZONE_LOOKS: Record<ZoneLook, Look> = {
  open: { tone: 'good', icon: 'check', legend: 'Can load', layer: 5 },
  closing: {
    tone: 'warning',
    icon: 'hourglass',
    legend: 'Closing soon',
    layer: 4,
  },
  unknown: {
    tone: 'caution',
    icon: 'question',
    legend: 'Check the sign',
    layer: 3,
  },
  closed: { tone: 'neutral', icon: 'minus', legend: 'Not loading', layer: 1 },
  full: { tone: 'neutral', icon: 'truck', legend: 'Found full', layer: 1 },
  notPermitted: {
    tone: 'bad',
    icon: 'close',
    legend: 'Goods vehicles only',
    layer: 2,
  },
};

export function lookOf(status: ZoneStatus): ZoneLook {
  return isAboutToClose(status) ? 'closing' : status.state;
}

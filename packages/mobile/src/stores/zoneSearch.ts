// What the driver is asking of the zones map.
import {
  DEFAULT_STOP_MIN,
  type Place,
  type Point,
} from '@sydney-transit/shared';
import { createInstallStore } from './perInstall';

/** A searched place, a long-pressed point, or wherever the driver is. */
export type Destination = { place: Place } | { pressed: Point } | 'here';

interface ZoneSearchForm {
  destination: Destination | null;
  /** Null is now. */
  time: number | null;
  /** A time picked ahead gives way to now once it comes; a past one stays. */
  isTimeAhead: boolean;
  minutes: number;
}

export const useZoneSearchForm = createInstallStore<ZoneSearchForm>({
  destination: null,
  time: null,
  isTimeAhead: false,
  minutes: DEFAULT_STOP_MIN,
});

export function setArrivalTime(time: number | null, now: number): void {
  useZoneSearchForm.setState({
    time: time === now ? null : time,
    isTimeAhead: time !== null && time > now,
  });
}

// The device's position. The library has a browser side of its own.
import Geolocation from '@react-native-community/geolocation';
import { SECOND, type Point } from '@sydney-transit/shared';

export { checkLocationAccess, requestLocationAccess } from './locationAccess';

const PERMISSION_DENIED = 1;
const FIRST_FIX_LIMIT = 12 * SECOND;

// A watch opens with the system's last fix if that is within `maximumAge`.
// getCurrentPosition is not used beside it: on iOS it ends a running watch.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 30 * SECOND,
  distanceFilter: 5,
  interval: 2 * SECOND,
};

/**
 * Goes on watching after a failure. Losing the signal after a fix, as in a
 * tunnel, is not a failure: the last point stands.
 */
export function watchLocation(
  onPoint: (point: Point) => void,
  onFailure: (why: 'denied' | 'unavailable') => void
): () => void {
  let hasFix = false;
  const limit = setTimeout(() => onFailure('unavailable'), FIRST_FIX_LIMIT);
  const watch = Geolocation.watchPosition(
    ({ coords }) => {
      hasFix = true;
      clearTimeout(limit);
      onPoint({ lat: coords.latitude, lon: coords.longitude });
    },
    ({ code }) => {
      clearTimeout(limit);
      if (code === PERMISSION_DENIED) onFailure('denied');
      else if (!hasFix) onFailure('unavailable');
    },
    WATCH_OPTIONS
  );
  return () => {
    clearTimeout(limit);
    Geolocation.clearWatch(watch);
  };
}

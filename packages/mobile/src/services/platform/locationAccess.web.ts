// The browser's permission to read the position.
import { SECOND } from '@sydney-transit/shared';
import type { LocationAccess } from './types';

export async function checkLocationAccess(): Promise<
  LocationAccess | 'undecided'
> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undecided' : state;
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  const access = await checkLocationAccess();
  if (access !== 'undecided') return access;
  // A browser prompts only when it is asked for a position.
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      error =>
        resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: SECOND }
    )
  );
}

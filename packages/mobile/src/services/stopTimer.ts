// The stop that the driver is on, and the record that it leaves. Its warnings ignore quiet hours.
import {
  isForgotten,
  keptStops,
  recordOf,
  reviewStop,
  withChosenEnd,
  type LoadingZone,
  type ZoneStop,
  type Vehicle,
  type WarningLead,
} from '@sydney-transit/shared';
import { now } from '../stores/clock';
import { createInstallStore } from '../stores/perInstall';
import { unmarkFull } from '../stores/seen';
import { getStored, setStored, updateStored } from '../stores/stored';
import {
  cancelStopWarnings,
  renewStopWarnings,
  startStopWarnings,
  type WarningTrouble,
} from './stopWarnings';

export const useWarnings = createInstallStore<{ trouble: WarningTrouble }>({
  trouble: null,
});

const noteTrouble = (trouble: WarningTrouble): void =>
  useWarnings.setState({ trouble });

function run(stop: ZoneStop): void {
  setStored('stopTimer', stop);
  void startStopWarnings(stop).then(noteTrouble);
}

/** `leftAt` is null where the driver never said that they had left. */
function record(leftAt: number | null): void {
  const stop = getStored('stopTimer');
  if (stop)
    updateStored('stopRecord', stops =>
      keptStops([recordOf(stop, leftAt), ...stops], now())
    );
}

function finish(leftAt: number | null): void {
  record(leftAt);
  setStored('stopTimer', null);
  void cancelStopWarnings();
}

/** Takes the place of any stop that is running. */
export function startStop(stop: ZoneStop): void {
  record(null);
  unmarkFull(stop.zoneId);
  run(stop);
}

export function endStop(): void {
  finish(now());
}

export function setStopEnd(endsAt: number): void {
  const stop = getStored('stopTimer');
  if (stop) run(withChosenEnd(stop, endsAt, now()));
}

export function setWarningLead(minutes: WarningLead): void {
  setStored('warningLeadMin', minutes);
  const stop = getStored('stopTimer');
  if (stop) run({ ...stop, setAt: now() });
}

/** Holds the running stop to the vehicle and to its zone's hours, as they are now known. */
export function reviewRunningStop(
  zones: readonly LoadingZone[],
  vehicle: Vehicle
): void {
  const stop = getStored('stopTimer');
  const zone = zones.find(({ id }) => id === stop?.zoneId);
  if (!stop || !zone) return;
  const reviewed = reviewStop(stop, zone, vehicle, now());
  if (reviewed !== stop) run({ ...reviewed, setAt: now() });
}

/** Closes a stop that was forgotten, and lets old ones lapse from the record. */
export function tidyStops(): void {
  const stop = getStored('stopTimer');
  if (stop && isForgotten(stop, now())) finish(null);
  updateStored('stopRecord', stops => keptStops(stops, now()));
}

export function resumeStop(): void {
  const stop = getStored('stopTimer');
  if (stop) void renewStopWarnings(stop).then(noteTrouble);
}

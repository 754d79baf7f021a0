// The stop that the driver is on. Its warnings ignore quiet hours.
import {
  describeKerb,
  zoneCentre,
  type LoadingZone,
} from '@sydney-transit/shared';
import { now } from '../stores/clock';
import {
  cancelStopWarnings,
  renewStopWarnings,
  startStopWarnings,
  type WarningTrouble,
} from './stopWarnings';
import type { StopTimer } from '../stores/storage/schema';
import { createInstallStore } from '../stores/perInstall';
import { getStored, setStored } from '../stores/stored';

export const useWarnings = createInstallStore<{ trouble: WarningTrouble }>({
  trouble: null,
});

const noteTrouble = (trouble: WarningTrouble): void =>
  useWarnings.setState({ trouble });

export function setStopEnd(
  stop: Omit<StopTimer, 'endsAt' | 'setAt'>,
  endsAt: number
): void {
  const timer = { ...stop, endsAt, setAt: now() };
  setStored('stopTimer', timer);
  void startStopWarnings(timer).then(noteTrouble);
}

export function startStop(zone: LoadingZone, endsAt: number): void {
  const { id, street, polygon } = zone;
  setStopEnd(
    {
      zoneId: id,
      street,
      kerb: describeKerb(zone),
      polygon,
      ...zoneCentre(zone),
      startedAt: now(),
    },
    endsAt
  );
}

export function resumeStop(): void {
  const timer = getStored('stopTimer');
  if (timer) void renewStopWarnings(timer).then(noteTrouble);
}

export function endStop(): void {
  setStored('stopTimer', null);
  void cancelStopWarnings();
}

// "I've stopped": starts the timer, first asking whatever cannot be assumed.
import {
  beginStop,
  formatClock,
  withChosenEnd,
  type Delivery,
  type LoadingZone,
  type ZoneStop,
  type Vehicle,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Text } from '../../../components/Text';
import { startStop } from '../../../services/stopTimer';
import { now } from '../../../stores/clock';
import { getStored, useStored } from '../../../stores/stored';
import { changeZoneSearch } from '../../../stores/zoneSearch';
import { TapGuard } from '../parts/TapGuard';
import { StopEndDialog } from './StopEndDialog';

interface StopStarter {
  /** A stop begins now, whatever time the map is showing. */
  stopAt: (zone: LoadingZone, delivery: Delivery) => void;
  /** Render this: it is the question being asked, if any. */
  dialog: ReactElement | null;
}

export function useStartStop(
  vehicle: Vehicle,
  onStarted: () => void
): StopStarter {
  const running = useStored('stopTimer');
  const [proposed, setProposed] = useState<ZoneStop | null>(null);
  const close = (): void => setProposed(null);
  const start = (stop: ZoneStop): void => {
    close();
    startStop(stop);
    changeZoneSearch({ time: null });
    onStarted();
  };
  const isAllowed = (stop: ZoneStop): boolean => stop.terms?.leaveBy !== null;
  const stopAt: StopStarter['stopAt'] = (zone, delivery) => {
    const stop = beginStop(zone, vehicle, now(), delivery);
    if (isAllowed(stop) && !getStored('stopTimer')) start(stop);
    else setProposed(stop);
  };
  if (!proposed) return { stopAt, dialog: null };

  const replaces = running
    ? `This ends your stop on ${running.street}, which began at ${formatClock(running.startedAt)}.`
    : '';
  const dialog = isAllowed(proposed) ? (
    <Dialog title={`Start a stop on ${proposed.street}?`} onClose={close}>
      <Text>{replaces}</Text>
      <TapGuard>
        <Button label="Start new stop" onPress={() => start(proposed)} />
      </TapGuard>
      <Button kind="plain" label="Cancel" onPress={close} />
    </Dialog>
  ) : (
    <StopEndDialog
      stop={proposed}
      advice={`The app cannot say that you may load here now. Read the sign, then set when you must leave. ${replaces}`}
      confirmLabel="Start timer"
      onConfirm={endsAt => start(withChosenEnd(proposed, endsAt, now()))}
      onClose={close}
    />
  );
  return { stopAt, dialog };
}

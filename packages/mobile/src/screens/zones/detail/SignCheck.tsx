// What the driver sees on the pole: the sign matches, differs, or the zone is gone.
import {
  formatSourceDate,
  sightingDate,
  signWording,
  type LoadingZone,
  type Vehicle,
} from '@sydney-transit/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { Inline, Stack } from '../../../components/Stack';
import { forgetSighting, saveSighting, sightingOf } from '../../../stores/seen';
import { useStored } from '../../../stores/stored';
import { SignDialog } from './SignDialog';

interface Props {
  zone: LoadingZone;
  vehicle: Vehicle;
  now: number;
  onGone: () => void;
  /** Further chips. */
  children: ReactNode;
}

export function SignCheck({
  zone,
  vehicle,
  now,
  onGone,
  children,
}: Props): ReactElement {
  const seen = useStored('sightings')
    .filter(({ zoneId }) => zoneId === zone.id)
    .at(-1);
  const [isAsking, setIsAsking] = useState(false);
  const known = [
    ...new Set(zone.readings.flatMap(reading => signWording(reading) ?? [])),
  ];
  const save = (sign: string): void => {
    setIsAsking(false);
    saveSighting(sightingOf(zone.id, sign));
  };
  // Of several readings, the driver must say which it is that matches.
  const confirm = (): void =>
    known.length === 1 ? save(known[0]) : setIsAsking(true);
  const isSeenToday = seen?.date === sightingDate(now);
  return (
    <Stack>
      {seen && (
        <Banner
          icon="check"
          text={`Sign saved on ${formatSourceDate(seen.date)}`}
          actions={[
            { label: 'Forget this sign', onPress: () => forgetSighting(seen) },
          ]}
        />
      )}
      <Inline wrap>
        {known.length > 0 && !isSeenToday && (
          <Chip label="Sign matches" onPress={confirm} />
        )}
        <Chip label="Sign differs" onPress={() => setIsAsking(true)} />
        <Chip label="Zone is gone" onPress={onGone} />
        {children}
      </Inline>
      {isAsking && (
        <SignDialog
          zone={zone}
          known={known}
          vehicle={vehicle}
          now={now}
          onSave={save}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Stack>
  );
}

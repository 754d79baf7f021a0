// The map's mode for a whole delivery run: check the dockets, see the plan, drive it.
import {
  CBD_BOUNDS,
  boundsCentre,
  doorFound,
  doorPlace,
  doorsOf,
  isInCbd,
  shortStreetName,
  toPoint,
  withDocketChanged,
  zoneCentre,
  type Delivery,
  type Docket,
  type LoadingZone,
} from '@sydney-transit/shared';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { Inline } from '../../../components/Stack';
import { useRunPlan } from '../../../hooks/useRunPlan';
import { changeRun } from '../../../stores/run';
import { markFull, unmarkFull } from '../../../stores/seen';
import { setStored, useStored } from '../../../stores/stored';
import { pickPlace } from '../../places/pickPlace';
import type { Navigation } from '../../routes';
import type { Scene, Stage } from '../parts/scene';
import { CheckSheet } from './CheckSheet';
import { DocketDialog } from './DocketDialog';
import { NextStopCard } from './NextStopCard';
import { docketsNamed, shownStops } from './planRows';
import { PlanSheet } from './PlanSheet';
import { DoorDots, DoorWalks, DriveLines, NumberedStops } from './RunOverlays';
import type { ShownStop } from './StopRow';
import { VisitCard } from './VisitCard';

function deliveryOf(dockets: readonly Docket[]): Delivery {
  const [door] = doorsOf(dockets);
  if (!door) return {};
  return {
    door: doorPlace(door),
    docket: dockets.map(({ text }) => text).join('; '),
  };
}

/** A zone that is used twice shows the sooner of its stops. */
function byZone<Value>(
  stops: ShownStop[],
  valueOf: (stop: ShownStop) => Value
): Map<string, Value> {
  const values = new Map<string, Value>();
  for (const stop of stops)
    if (!values.has(stop.zoneId)) values.set(stop.zoneId, valueOf(stop));
  return values;
}

/** Null unless the map is showing a run. */
export function useRunScene(
  stage: Stage,
  navigation: Navigation
): Scene | null {
  const run = useStored('run');
  const isShown = useStored('isRunShown');
  const planned = useRunPlan(run, stage);
  const [editedId, setEditedId] = useState<number>();
  const [full, setFull] = useState<LoadingZone>();
  const [subject, setSubject] = useState('');
  if (!run || !isShown) return null;

  const edit = ({ id }: Docket): void => setEditedId(id);
  const findDoor = ({ id, text, door }: Docket): void => {
    setEditedId(undefined);
    pickPlace(navigation, {
      title: 'Find the door',
      text,
      near: door && isInCbd(door) ? door : boundsCentre(CBD_BOUNDS),
      offersDestinations: true,
      onPlace: place =>
        changeRun(held =>
          withDocketChanged(held, id, doorFound({ status: 'sure', place }))
        ),
    });
  };

  const { isChecking, driving } = run;
  const visit = driving?.visit;
  const stops = planned ? shownStops(run, planned) : [];
  const next = driving && !visit ? stops.at(0) : undefined;
  const atHand = visit
    ? docketsNamed(
        run.dockets,
        visit.doors.map(({ docket }) => docket)
      )
    : (next?.dockets ?? []);
  const zoneId = isChecking ? undefined : (visit ?? next)?.zoneId;
  const zone = stage.zones.find(({ id }) => id === zoneId);
  const drives = visit
    ? []
    : (planned?.drives.slice(0, driving ? 1 : undefined) ?? []);

  const edited = run.dockets.find(({ id }) => id === editedId);

  const isOnRoad = driving !== null && !isChecking;
  // While the next stop is being planned, the camera stays where it is.
  const wanted =
    isOnRoad && !visit && !planned
      ? subject
      : [
          'run',
          run.createdAt,
          isChecking,
          zoneId,
          !!visit,
          !driving && !planned,
        ].join();
  if (wanted !== subject) setSubject(wanted);

  const card = visit ? (
    <VisitCard visit={visit} dockets={atHand} onEdit={edit} />
  ) : (
    next && (
      <NextStopCard
        stage={stage}
        stop={next}
        stopCount={next.number + stops.length - 1}
        delivery={deliveryOf(atHand)}
        onFull={() => {
          markFull(next.zoneId);
          setFull(next.zone);
        }}
      />
    )
  );
  return {
    at: planned?.plan.startsAt ?? Math.max(stage.now, run.chosenStart ?? 0),
    subject,
    focus: zone
      ? [zoneCentre(zone), ...doorsOf(atHand), ...drives.flat().map(toPoint)]
      : [
          ...doorsOf(run.dockets).filter(isInCbd),
          ...stops.map(stop => zoneCentre(stop.zone)),
        ],
    numbers: byZone(stops, ({ number }) => String(number)),
    // The next stop answers for now, since the van may be there at any moment.
    arrivals: byZone(
      stops.filter(stop => stop.zoneId !== zoneId),
      ({ arriveAt }) => arriveAt
    ),
    // On the road, any zone that turns out to be free may do.
    zones: isOnRoad ? undefined : [],
    overlays: (
      <>
        {isChecking && <DoorDots dockets={run.dockets} />}
        <DriveLines drives={drives} />
        {zone ? (
          <DoorWalks stage={stage} zoneId={zone.id} dockets={atHand} />
        ) : (
          <NumberedStops stage={stage} stops={stops} />
        )}
      </>
    ),
    top: (
      <>
        <Inline>
          <Chip
            floating
            selected
            icon="close"
            label="Your run"
            spokenLabel="Showing your run. Go back to the zones"
            onPress={() => setStored('isRunShown', false)}
          />
        </Inline>
        {full && stage.fullIds.has(full.id) && !visit && (
          <Banner
            text={`${shortStreetName(full.street)} is full.`}
            actions={[{ label: 'Undo', onPress: () => unmarkFull(full.id) }]}
          />
        )}
      </>
    ),
    sheet: (
      <>
        {isChecking ? (
          <CheckSheet
            stage={stage}
            run={run}
            onEdit={edit}
            onFindDoor={findDoor}
          />
        ) : (
          <PlanSheet
            key={[zoneId, !!visit].join()}
            stage={stage}
            run={run}
            planned={planned}
            stops={stops}
            card={card}
            onEdit={edit}
          />
        )}
        {edited && (
          <DocketDialog
            docket={edited}
            onFindDoor={() => findDoor(edited)}
            onClose={() => setEditedId(undefined)}
          />
        )}
      </>
    ),
    deliveryFrom: ({ id }) =>
      deliveryOf(stops.find(stop => stop.zoneId === id)?.dockets ?? atHand),
    nextAfter: () => null,
  };
}

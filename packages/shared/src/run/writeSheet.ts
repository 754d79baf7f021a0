// The run sheet: a message that a driver can follow as it is, or paste into
// the app to get the same run.
import { formatPoint } from '../geo/distance';
import { joinFacts } from '../helpers/facts';
import {
  WEEKDAY_NAMES,
  formatClock,
  formatClockFrom,
  formatDate,
} from '../time/format';
import { toWallTime, weekdayOf } from '../time/sydney';
import { VEHICLE_LABELS } from '../model/vehicles';
import { ZONE_WORDING, holidayBanner } from '../zones';
import type { Docket, RunPlan, RunRequest } from './model';
import {
  RUN_WORDING,
  describeClosures,
  describeLateness,
  describeRunStop,
  describeSize,
  describeTimes,
  describeWait,
  describeWalk,
} from './wording';

function docketLines(docket: Docket, facts: (string | null)[]): string[] {
  const { id, text, door, doubt } = docket;
  const where = door
    ? `${door.address} (${formatPoint(door).replace(',', ', ')})`
    : 'not found';
  const parts = [...describeTimes(docket), describeClosures(docket), ...facts];
  return [
    `#${id + 1} ${text}`,
    `   Door: ${joinFacts(where, ...parts)}`,
    ...(door && doubt ? [`   Check: ${doubt}`] : []),
  ];
}

export function writeSheet(
  {
    dockets,
    zones,
    vehicle,
    doorMin,
  }: Pick<RunRequest, 'dockets' | 'zones' | 'vehicle' | 'doorMin'>,
  plan: RunPlan
): string {
  const { startsAt, finishesAt, stops, unplanned } = plan;
  const { day } = toWallTime(startsAt);
  const docketOfId = (id: number): Docket =>
    dockets.find(each => each.id === id)!;
  const note = (text: string | null): string[] =>
    text ? [`Note: ${text}`] : [];
  const title = [
    'Delivery run',
    `${WEEKDAY_NAMES[weekdayOf(day)]} ${formatDate(day)} ${formatClock(startsAt)}`,
    VEHICLE_LABELS[vehicle].name,
    ...(doorMin === undefined ? [] : [`${doorMin} min a docket`]),
  ];
  const head = [
    title.join(' · '),
    ...note(
      `${describeSize(plan)} · finish about ${formatClockFrom(finishesAt, startsAt)}`
    ),
    ...note(`${RUN_WORDING.estimate} ${ZONE_WORDING.signWins}`),
    ...note(holidayBanner(day)),
  ];
  const body = stops.map((stop, index) => {
    const zone = zones.find(({ id }) => id === stop.zoneId)!;
    const served = stop.deliveries.map(({ docket }) => docketOfId(docket));
    const times = `${formatClockFrom(stop.arriveAt, startsAt)}–${formatClock(stop.leaveAt)}`;
    return [
      `Stop ${index + 1} · ${times} · zone ${zone.id}`,
      ...note(describeWait(stop, startsAt)),
      describeRunStop(stop, zone, served),
      ...stop.deliveries.flatMap((delivery, place) =>
        docketLines(served[place], [
          describeWalk(delivery),
          describeLateness(delivery),
        ])
      ),
    ];
  });
  const rest = unplanned.flatMap(({ docket, reason }) => [
    ...docketLines({ ...docketOfId(docket), doubt: null }, []),
    `   Reason: ${reason}`,
  ]);
  return [head, ...body, ...(rest.length > 0 ? [['Not planned', ...rest]] : [])]
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

// Some of TfNSW's bundles overlap. Where two have a trip on the same day, the
// less exact copy is made not to run on that day.
import { dieselRunOf } from '../timetable/tfnsw';
import { runningDays, runsOn, type Service } from './calendar';
import { tripRoutesOf, type CompiledNetwork } from './compile';
import type { FeedRoute } from './routes';

/** Bounds the work for a calendar with no real end. */
const MAX_DAYS_COMPARED = 20 * 365;
const EVERY_WEEKDAY = 0b111_1111;

function withoutDaysOf(service: Service, others: Service[]): Service {
  const exceptions = new Map(service.exceptions);
  const { firstDay = 0, lastDay = -1 } = runningDays([service]) ?? {};
  const end = Math.min(lastDay, firstDay + MAX_DAYS_COMPARED);
  for (let day = firstDay; day <= end; day++) {
    if (runsOn(service, day) && others.some(other => runsOn(other, day)))
      exceptions.set(day, false);
  }
  return { ...service, exceptions };
}

/** `coverOf` gives the services on whose days another network has the trip. */
function giveWay(
  { services, tripService }: CompiledNetwork,
  coverOf: (trip: number) => Service[] | undefined
): void {
  const reduced = new Map<Service[], number[]>();
  tripService.forEach((service, trip) => {
    const cover = coverOf(trip);
    if (!cover) return;
    const known = reduced.get(cover) ?? [];
    reduced.set(cover, known);
    tripService[trip] = known[service] ??=
      services.push(withoutDaysOf(services[service], cover)) - 1;
  });
}

/** Diesel trains are in both train bundles; the regional one has the true times. */
function removeDieselTrains(
  sydney: CompiledNetwork,
  regional: CompiledNetwork
): void {
  const byRun = new Map<string | undefined, Service[]>();
  regional.tripId.forEach((id, trip) => {
    const run = dieselRunOf(id);
    const service = regional.services[regional.tripService[trip]];
    if (run) byRun.set(run, [...(byRun.get(run) ?? []), service]);
  });
  giveWay(sydney, trip => byRun.get(dieselRunOf(sydney.tripId[trip])));
}

/** A combined bundle keeps a line only on days that no part of it covers. */
function removeLinesOf(
  combined: CompiledNetwork,
  parts: CompiledNetwork[]
): void {
  const tripRoutes = tripRoutesOf(combined);
  for (const { routes, firstDay, lastDay } of parts) {
    const lines = new Set(routes.map(lineKeyOf));
    const isShared = combined.routes.map(route => lines.has(lineKeyOf(route)));
    const cover = [
      { firstDay, lastDay, weekdays: EVERY_WEEKDAY, exceptions: new Map() },
    ];
    giveWay(combined, trip => (isShared[tripRoutes[trip]] ? cover : undefined));
  }
}

/** Rail and ferry operators change ids between bundles; bus numbers repeat. */
function lineKeyOf({ mode, lineId, name }: FeedRoute): string {
  return mode === 'bus' || mode === 'coach' ? lineId : `${mode} ${name}`;
}

/** Changes the networks in place. */
export function removeDuplicateTrips(networks: CompiledNetwork[]): void {
  const named = (pattern: RegExp): CompiledNetwork[] =>
    networks.filter(({ name }) => pattern.test(name));
  for (const sydney of named(/^sydneytrains$/i))
    for (const regional of named(/^nswtrains$/i))
      removeDieselTrains(sydney, regional);
  for (const buses of named(/^buses$/i))
    removeLinesOf(buses, named(/^buses\//i));
  for (const complete of named(/^complete$/i))
    removeLinesOf(complete, named(/^(?!complete$)/i));
}

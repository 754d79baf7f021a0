// Diesel trains are listed by both of TfNSW's train feeds. The regional feed
// has the reliable times, so the Sydney copy gives way on the days they share.
import { runningDays, runsOn, type Service } from './calendar';
import type { CompiledNetwork } from './compile';
import { dieselRunOf } from '../timetable/tfnsw';

/** Bounds the work for a calendar with no real end. */
const MAX_DAYS_COMPARED = 20 * 365;

function servicesByRun(network: CompiledNetwork): Map<string, Set<Service>> {
  const byRun = new Map<string, Set<Service>>();
  network.tripId.forEach((id, trip) => {
    const run = dieselRunOf(id);
    if (run === undefined) return;
    const service = network.services[network.tripService[trip]];
    byRun.set(run, (byRun.get(run) ?? new Set<Service>()).add(service));
  });
  return byRun;
}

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

/** Changes the Sydney network in place. */
export function removeDuplicateTrains(networks: CompiledNetwork[]): void {
  const sydney = networks.find(({ name }) => name === 'sydneytrains');
  const regional = networks.find(({ name }) => name === 'nswtrains');
  if (!sydney || !regional) return;
  const regionalServices = servicesByRun(regional);
  const { services, tripService } = sydney;
  sydney.tripId.forEach((id, trip) => {
    const others = regionalServices.get(dieselRunOf(id) ?? '');
    if (!others) return;
    const reduced = withoutDaysOf(services[tripService[trip]], [...others]);
    tripService[trip] = services.push(reduced) - 1;
  });
}

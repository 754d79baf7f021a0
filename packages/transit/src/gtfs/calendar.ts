// calendar.txt and calendar_dates.txt: the days on which each service runs.
import { weekdayOf } from '@sydney-transit/shared';
import { badCell, dayIn, idIn, wholeNumberIn } from './cells';
import type { Feed } from './feed';

export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export interface Service extends DayRange {
  /** Bit 0 is Monday. */
  weekdays: number;
  /** Whether it runs on each day that calendar_dates.txt lists. */
  exceptions: Map<number, boolean>;
}

export interface FeedServices {
  list: Service[];
  positions: Map<string, number>;
}

const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
const ADDED = 1;
const REMOVED = 2;

export function runsOn(service: Service, day: number): boolean {
  return (
    service.exceptions.get(day) ??
    (day >= service.firstDay &&
      day <= service.lastDay &&
      ((service.weekdays >> weekdayOf(day)) & 1) === 1)
  );
}

/** Null when none of the services ever runs. */
export function runningDays(services: Iterable<Service>): DayRange | null {
  const range = { firstDay: Infinity, lastDay: -Infinity };
  for (const service of services) {
    const { firstDay, lastDay, exceptions } = service;
    const days = [...exceptions.keys()];
    // Each exception can put off the first or last regular day by a week.
    const reach = Math.min(lastDay - firstDay, 7 * (exceptions.size + 1));
    for (let i = 0; i <= reach; i++) days.push(firstDay + i, lastDay - i);
    for (const day of days) {
      if (!runsOn(service, day)) continue;
      range.firstDay = Math.min(range.firstDay, day);
      range.lastDay = Math.max(range.lastDay, day);
    }
  }
  return range.firstDay <= range.lastDay ? range : null;
}

export async function readServices(feed: Feed): Promise<FeedServices> {
  if (!feed.has('calendar.txt') && !feed.has('calendar_dates.txt'))
    throw feed.error('calendar.txt', 'missing, and so is calendar_dates.txt');
  const list: Service[] = [];
  const positions = new Map<string, number>();
  const serviceWith = (id: string): Service => {
    const position = positions.get(id) ?? list.length;
    positions.set(id, position);
    return (list[position] ??= {
      weekdays: 0,
      firstDay: 0,
      lastDay: 0,
      exceptions: new Map(),
    });
  };
  await feed.readIfPresent(
    'calendar.txt',
    { required: ['service_id', ...WEEKDAYS, 'start_date', 'end_date'] },
    row => {
      const id = idIn(row, 'service_id');
      if (positions.has(id))
        return feed.warn(
          badCell(row, 'service_id', 'is repeated'),
          'row skipped'
        );
      const service = serviceWith(id);
      WEEKDAYS.forEach((weekday, bit) => {
        if (row.text(weekday) === '')
          feed.warn(row.error(`${weekday} is blank`), 'taken as 0');
        const flag = wholeNumberIn(row, weekday, 0);
        if (flag > 1) throw badCell(row, weekday, 'is not 0 or 1');
        service.weekdays |= flag << bit;
      });
      service.firstDay = dayIn(row, 'start_date');
      service.lastDay = dayIn(row, 'end_date');
    }
  );
  await feed.readIfPresent(
    'calendar_dates.txt',
    { required: ['service_id', 'date', 'exception_type'] },
    row => {
      const type = wholeNumberIn(row, 'exception_type');
      if (type !== ADDED && type !== REMOVED)
        throw badCell(row, 'exception_type', 'is not 1 or 2');
      const { exceptions } = serviceWith(idIn(row, 'service_id'));
      exceptions.set(dayIn(row, 'date'), type === ADDED);
    }
  );
  return { list, positions };
}

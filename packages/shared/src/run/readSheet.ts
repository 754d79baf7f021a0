// Reads a run sheet back, after a trip through someone's messages.
import { MONTH_NAMES } from '../time/format';
import { dayOf, fromWallTime } from '../time/sydney';
import { VEHICLES, VEHICLE_LABELS, type Vehicle } from '../model/vehicles';
import { docketOf } from './dockets/readDockets';
import { readClock } from './dockets/times';
import { NOT_FOUND } from './reasons';
import type { Docket, StopOrder } from './model';

export interface Sheet {
  startsAt: number;
  vehicle: Vehicle | undefined;
  doorMin: number | undefined;
  /** In their first order, each with what to look up if it has no door. */
  dockets: (Docket & { query: string })[];
  order: StopOrder[];
  /** Lines that someone added to the message. */
  otherText: string;
}

const TITLE = /Delivery run\W+\w{3} (\d\d?) (\w{3}) (\d{4}) (\d\d:\d\d)(.*)/;
const STOP = /^Stop \d+\W.*\bzone (\S+)$/;
const DOCKET = /^#(\d{1,4}) (.+)/;
const DOOR =
  /^Door: (?:(.*) \((-?\d\d?\.\d+), ?(-?\d{1,3}\.\d+)\)|not found)(.*)/;
const PROSE = /^(?:Note: |Reason: |Park on .* Leave by )/;

function readDoorLine(match: RegExpExecArray): Partial<Docket> {
  const [, address, lat, lon, facts] = match;
  const clockAfter = (word: string): number | null =>
    readClock(new RegExp(` ${word} (\\S+)`).exec(facts)?.[1] ?? '');
  const minutes = / (\d+) min\b(?! late)/.exec(facts);
  return {
    doubt: address ? null : NOT_FOUND,
    door: address ? { address, lat: Number(lat), lon: Number(lon) } : null,
    earliest: clockAfter('after'),
    latest: clockAfter('by'),
    minutes: minutes && Number(minutes[1]),
  };
}

/** Null if the text holds no run sheet. */
export function readSheet(text: string): Sheet | null {
  const [, dayOfMonth, monthName, year, clock, settings] =
    TITLE.exec(text) ?? [];
  const month = MONTH_NAMES.indexOf(monthName) + 1;
  const minute = readClock(clock ?? '');
  if (month === 0 || minute === null) return null;

  const stops: string[] = [];
  const written: {
    number: number;
    stop: number;
    docket: Sheet['dockets'][0];
  }[] = [];
  const others: string[] = [];
  let stop = -1;
  // A reply may have quoted the message.
  for (const line of text
    .split('\n')
    .map(each => each.replace(/^[>\s]+/, '').trim())) {
    const last = written.at(-1)?.docket;
    const [stopLine, docketLine, doorLine] = [STOP, DOCKET, DOOR].map(kind =>
      kind.exec(line)
    );
    if (stopLine) stop = stops.push(stopLine[1]) - 1;
    else if (line === 'Not planned') stop = -1;
    else if (docketLine) {
      const docket = {
        ...docketOf({ text: docketLine[2] }),
        id: 0,
        door: null,
        doubt: null,
      };
      written.push({ number: Number(docketLine[1]), stop, docket });
    } else if (last && doorLine) Object.assign(last, readDoorLine(doorLine));
    else if (last && line.startsWith('Check: '))
      last.doubt = line.slice('Check: '.length);
    else if (!PROSE.test(line) && !TITLE.test(line)) others.push(line);
  }
  const dockets = [...written]
    .sort((a, b) => a.number - b.number)
    .map(({ docket }, id) => Object.assign(docket, { id }));
  const day = dayOf({
    year: Number(year),
    month,
    dayOfMonth: Number(dayOfMonth),
  });
  const doorMin = /(\d+) min a docket/.exec(settings)?.[1];
  return {
    startsAt: fromWallTime({ day, minute }),
    vehicle: VEHICLES.find(each =>
      settings.includes(VEHICLE_LABELS[each].name)
    ),
    doorMin: doorMin === undefined ? undefined : Number(doorMin),
    dockets,
    order: stops.map((zoneId, index) => ({
      zoneId,
      dockets: written
        .filter(each => each.stop === index)
        .map(({ docket }) => docket.id),
    })),
    otherText: others.join('\n'),
  };
}

export const isRunSheet = (text: string): boolean => TITLE.test(text);

// Builds zones from wording, and instants from Sydney times.
import { parseRecordedHours, parseSign } from '../../src';

const SOURCED = { source: 'test', date: '2021' };

/** In daylight time unless the text has its own offset. */
export const at = time =>
  Date.parse(/[+Z]/.test(time) ? time : `${time}+11:00`);
export const wednesday = clock => at(`2027-01-13T${clock}`);

export const recorded = (weekday, weekend) => ({
  kind: 'recorded',
  ...parseRecordedHours({ weekday, weekend }),
  ...SOURCED,
});
export const maybeSigned = text => ({
  kind: 'maybe-replaced',
  text,
  panels: parseSign(text).panels,
  ...SOURCED,
});
export const maybeRemoved = () => ({
  kind: 'maybe-removed',
  text: '',
  panels: [],
  ...SOURCED,
});
export const usualHours = () =>
  recorded('06:00–18:00 Mon–Fri', '06:00–10:00 Sat');

export const ORIGIN = { lat: -33.87, lon: 151.207 };
const METRE = 1 / 111_195;

/** About 10 m square, with its south edge `metresNorth` of the origin. */
export function zoneOf(readings, { metresNorth = 0, ...fields } = {}) {
  const south = ORIGIN.lat + metresNorth * METRE;
  const north = south + 10 * METRE;
  const [west, east] = [ORIGIN.lon - 6 * METRE, ORIGIN.lon + 6 * METRE];
  return {
    id: `zone-${metresNorth}`,
    polygon: [
      [south, west],
      [south, east],
      [north, east],
      [north, west],
    ],
    hours: readings[0].text,
    maxStayMin: 30,
    vehicleTypes: ['goodsVehicle', 'stationWagon'],
    street: 'Pitt Street',
    side: 'East',
    crossStreets: 'King St and Market St',
    spaces: 2,
    readings,
    notices: [],
    dataDate: '2018-04-18',
    ...fields,
  };
}

export const signedZone = (text, fields) =>
  zoneOf([{ ...maybeSigned(text), kind: 'replaced' }], {
    maxStayMin: parseSign(text).maxStayMin ?? 30,
    ...fields,
  });

// Plans a file of dockets on the bundled CBD and whatever has been imported.
import { text as textOf } from 'node:stream/consumers';
import {
  DocketError,
  MINUTE,
  ZONE_WORDING,
  doorQueries,
  followRunInSlices,
  holidayBanner,
  planRun,
  readRun,
  refuseDoorless,
  toTheEnd,
  toWallTime,
  withDoors,
  zoneRoutes,
  type Docket,
  type PastedRun,
  type RunPlan,
  type RunRequest,
  type Vehicle,
} from '@sydney-transit/shared';
import { InputError } from '../services/errors';
import { textChunks } from '../services/files/textChunks';
import { PlaceSearch } from '../services/search/placeSearch';
import { bundledStreets } from '../services/streets/bundledStreets';
import { ZoneStore } from '../services/zones/zoneStore';

interface RunOptions {
  dataDir: string;
  now: number;
  start?: number;
  vehicle?: Vehicle;
}

export interface PlannedRun {
  request: RunRequest;
  plan: RunPlan;
  /** What the dispatcher should look at before sending the sheet. */
  warnings: string[];
}

async function readDocketFile(
  file: string,
  dataDir: string
): Promise<{ pasted: PastedRun; dockets: Docket[] }> {
  const text = await textOf(textChunks(file, { maxMegabytes: 1 }));
  const places = new PlaceSearch({ dataDir });
  try {
    const pasted = readRun(text);
    const matches = doorQueries(pasted).map(query => places.findDocket(query));
    const dockets = withDoors(pasted, matches);
    refuseDoorless(dockets);
    return { pasted, dockets };
  } catch (error) {
    if (!(error instanceof DocketError)) throw error;
    throw new InputError(`${file}: ${error.message}`);
  } finally {
    places.close();
  }
}

export async function planRunFile(
  file: string,
  { dataDir, now, ...chosen }: RunOptions
): Promise<PlannedRun> {
  const { pasted, dockets } = await readDocketFile(file, dataDir);
  const { sheet, headings } = pasted;
  const vehicle = chosen.vehicle ?? sheet?.vehicle ?? 'goodsVehicle';
  if (vehicle === 'passengerVehicle')
    throw new InputError(ZONE_WORDING.passenger);
  // A sheet states its start to the minute.
  const start = chosen.start ?? sheet?.startsAt ?? now;
  const startsAt = Math.ceil(start / MINUTE) * MINUTE;
  const { zones } = new ZoneStore(dataDir).read();
  const request: RunRequest = {
    dockets,
    zones,
    routes: zoneRoutes(bundledStreets(), zones),
    vehicle,
    startsAt,
    doorMin: sheet?.doorMin,
    order: sheet?.order,
  };
  const plan = sheet
    ? toTheEnd(followRunInSlices(request, null))
    : planRun(request);
  const warnings = [
    holidayBanner(toWallTime(startsAt).day),
    ...headings.map(line => `Read as a heading, not a docket: ${line}`),
    ...dockets.map(
      ({ id, text, doubt }) => doubt && `Check #${id + 1}, ${text}: ${doubt}`
    ),
  ].filter(warning => warning !== null);
  return { request, plan, warnings };
}

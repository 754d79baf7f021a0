// Off-street garages: TfNSW's survey of capacities and heights, with no counts.
import {
  CAR_PARK_KINDS,
  dayOf,
  fromWallTime,
  toIso,
  type CarPark,
  type IsoTime,
} from '@sydney-transit/shared';
import { z } from 'zod';
import { isoTime, pointFields } from '../schemas';
import { readList } from '../files/importedList';
import type { JsonFormat } from '../files/storedJson';
import type { TableRow } from '../files/table';
import { readTypedDate } from '../files/typedDate';

export const carParkSchema = z.object({
  id: z.string(),
  kind: z.enum(CAR_PARK_KINDS),
  name: z.string(),
  address: z.string(),
  ...pointFields,
  totalSpots: z.int().min(1).nullable(),
  freeSpots: z.int().min(0).nullable(),
  updatedAt: isoTime,
  heightMetres: z.number().optional(),
  note: z.string().optional(),
  distanceMetres: z.number().optional(),
}) satisfies z.ZodType<CarPark>;

export const GARAGES: JsonFormat<CarPark[]> = {
  fileName: 'car-parks.json',
  version: 1,
  schema: z.array(carParkSchema).min(1),
};

const COLUMNS = {
  id: ['FRD_ID'],
  owner: ['Owner'],
  building: ['Building_name_location'],
  number: ['Street_Number_GPS'],
  street: ['Street_Name_GPS'],
  suburb: ['Suburb_GPS'],
  height: ['Height_Res'],
  bays: ['Total_number_of_bays'],
  lat: ['Access_Lat'],
  lon: ['Access_Long'],
  comments: ['Comments'],
  surveyed: ['Last updated'],
};
const UNNEEDED =
  `State Postcode Kerbside_Ref Between Open Close Preferred URL Phone
  Road_Direction_Access Kerb`.split(/\s+/);
type Row = TableRow<keyof typeof COLUMNS>;

const MAX_HEIGHT_METRES = 10;
const MAX_BAYS = 100_000;

function surveyDayOf(row: Row): IsoTime {
  const date = readTypedDate(row.text('surveyed')) ?? '';
  const [year, month, dayOfMonth] = date.split('-').map(Number);
  if (!dayOfMonth)
    throw row.error('Last updated is not a date such as 30/09/2016');
  const day = dayOf({ year, month, dayOfMonth });
  // Noon, so that the date reads the same in UTC.
  return toIso(fromWallTime({ day, minute: 12 * 60 }));
}

function baysOf(row: Row): number | null {
  const bays = row.number('bays') ?? 0;
  if (Number.isInteger(bays) && bays >= 0 && bays <= MAX_BAYS)
    return bays || null;
  throw row.error(`Total_number_of_bays ${bays} is not a count of bays`);
}

function heightOf(row: Row): number | undefined {
  const height = row.number('height') ?? 0;
  if (height >= 0 && height <= MAX_HEIGHT_METRES) return height || undefined;
  throw row.error(`Height_Res ${height} is not a height in metres`);
}

function nameOf(row: Row): string {
  const building = row.text('building');
  const owner = row.text('owner');
  if (building === '') throw row.error('Building_name_location is blank');
  return building.includes(owner) ? building : `${building} (${owner})`;
}

function addressOf(row: Row): string {
  // Data tools write a column of whole numbers as 12.0.
  const number = row.text('number').replace(/\.0+$/, '');
  const street = `${number} ${row.text('street')}`.replace(/\s+/g, ' ').trim();
  return [street, row.text('suburb')].filter(Boolean).join(', ');
}

function garageOf(row: Row): CarPark {
  return {
    id: row.text('id'),
    kind: 'garage',
    name: nameOf(row),
    address: addressOf(row),
    ...row.point('lat', 'lon'),
    totalSpots: baysOf(row),
    freeSpots: null,
    updatedAt: surveyDayOf(row),
    heightMetres: heightOf(row),
    note: row.text('comments') || undefined,
  };
}

/** In order of name. */
export async function readGarages(
  file: string,
  report: (line: string) => void
): Promise<CarPark[]> {
  const garages = await readList(
    file,
    {
      columns: COLUMNS,
      required: ['id', 'building', 'bays', 'lat', 'lon', 'surveyed'],
      unneeded: UNNEEDED,
      maxMegabytes: 5,
      report,
    },
    garageOf
  );
  return garages.sort((a, b) => a.name.localeCompare(b.name));
}

// Fuel, car parks and rest areas.
import type { IsoTime } from './api';
import type { Point } from './places';

export const FUEL_TYPES = [
  'E10',
  'U91',
  'P95',
  'P98',
  'Diesel',
  'LPG',
] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const FUEL_RADII_KM = [2, 5, 10, 25] as const;
export const DEFAULT_FUEL_TYPE: FuelType = 'E10';
export const DEFAULT_FUEL_RADIUS_KM = 5;

export interface FuelPrice {
  fuelType: FuelType;
  centsPerLitre: number;
  /** When the backend last saw this price in the feed. */
  lastUpdated: IsoTime;
  /** When the station last changed it. */
  lastChanged: IsoTime;
  /** The station's cheapest diesel is a premium one. */
  premium?: boolean;
}

export interface FuelStation extends Point {
  code: string;
  brand: string;
  name: string;
  address: string;
  /** At most one of each type, in the order of `FUEL_TYPES`. */
  prices: FuelPrice[];
  /** In a straight line from the point asked about. */
  distanceMetres: number;
}

export const CAR_PARK_KINDS = ['parkAndRide', 'garage'] as const;
export type CarParkKind = (typeof CAR_PARK_KINDS)[number];

export interface CarPark extends Point {
  id: string;
  kind: CarParkKind;
  name: string;
  address: string;
  /** Null where the source gives no capacity. */
  totalSpots: number | null;
  /** Null for a garage, and for a sensor that is at fault. */
  freeSpots: number | null;
  /** When it was counted; for a garage, the day of the survey. */
  updatedAt: IsoTime;
  heightMetres?: number;
  /** The source's own remark, such as "Valet Parking Only". */
  note?: string;
  /** Present when the call named a point. */
  distanceMetres?: number;
}

export const FACILITIES = [
  'toilets',
  'water',
  'bbq',
  'shelter',
  'truckParking',
  'overnight',
] as const;
export type Facility = (typeof FACILITIES)[number];

export interface RestAreaRecord extends Point {
  id: string;
  name: string;
  roadName: string;
  /** Only those that the source states. */
  facilities: Facility[];
  /** Those that it leaves blank. Absent from a list that an earlier release imported. */
  unrecorded?: Facility[];
  /** "Northbound", "Both directions"; null when not stated. */
  direction: string | null;
  heavyVehiclesOnly: boolean;
  closed: boolean;
}

export interface RestArea extends RestAreaRecord {
  distanceMetres: number;
}

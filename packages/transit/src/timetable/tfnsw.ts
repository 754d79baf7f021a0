// What Transport for NSW's feeds hold that passengers must not be offered.
import type { TransitMode } from '@sydney-transit/shared';

const SCHOOL_BUS_TYPES = [712, 713];
const NON_REVENUE_ROUTE = /^RTTA_(REV|DEF)$/;
/** A Sydney Trains id: run, timetable, version, days, set, cars, instance. */
const CHARTER_OR_PRIVATE_HIRE =
  /^(8[89]\d[A-Z]|[HNWC]H\d\d)(\.\d+){3}\.[A-Z]\.\d+\.\d+$/;
const DIESEL_RUN = /^(NP|NT|V|SN|SP|ST|WN|WP|WT|KN|CN)\d+(?=\.)/;

export function isHiddenRoute(routeId: string, routeType: number): boolean {
  return (
    SCHOOL_BUS_TYPES.includes(routeType) || NON_REVENUE_ROUTE.test(routeId)
  );
}

export function isHiddenTrip(tripId: string, headsign: string): boolean {
  return /^charter$/i.test(headsign) || CHARTER_OR_PRIVATE_HIRE.test(tripId);
}

/** Also the sign of a passenger train that runs on to the sidings afterwards. */
export function isEmptyTrainSign(headsign: string): boolean {
  return /^empty train$/i.test(headsign);
}

/** Sydney Trains gives its regional trains the suburban route type. */
export function correctedMode(routeId: string, mode: TransitMode): TransitMode {
  return mode === 'train' && routeId.startsWith('CTY_')
    ? 'regionalTrain'
    : mode;
}

const REPLACEMENT_BUS_TYPE = 714;
/** A replacement bus is named by a number and its line: 10T3, 1ABM, 11M. */
const REPLACED_LINES: [RegExp, TransitMode][] = [
  [/^\d\d?[A-Z]?(T\d|BM|CN|HU|SC|SH)$/, 'train'],
  [/^\d\d?[A-Z]?M\d?$/, 'metro'],
  [/^\d\d?[A-Z]?L\d$/, 'lightRail'],
  [/^\d\d?[A-Z]?F\d+$/, 'ferry'],
];

/** Temporary country buses have the type too, under plain route numbers. */
export function replacedMode(
  name: string,
  routeType: number
): TransitMode | undefined {
  const named = REPLACED_LINES.find(([line]) => line.test(name))?.[1];
  const isRail = routeType === REPLACEMENT_BUS_TYPE && !/^\d+$/.test(name);
  return named ?? (isRail ? 'train' : undefined);
}

/** The complete bundle wraps each lone bus stop in a station of its own. */
export function isWrapperStation(stationId: string, stopId: string): boolean {
  return stationId === `G${stopId}`;
}

/** The run number of a train that both train feeds may list. */
export function dieselRunOf(tripId: string): string | undefined {
  return DIESEL_RUN.exec(tripId)?.[0];
}

// Walks, estimated from straight lines, and the stops within one.
import {
  boundsAround,
  METRES_PER_DEGREE,
  metresPerDegreeOfLongitude,
  type Point,
} from '@sydney-transit/shared';
import KDBush from 'kdbush';
import { NONE } from '../collections/packed';
import { modeBits, routeModeBits, type StopIndex } from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';
import { crossesWater, waterWithin } from './water';

/** Streets make a walk this much longer than the straight line. */
const DETOUR = 1.25;
const METRES_PER_MINUTE = 80;
/** Wharves further apart than this are taken to have water between them. */
const WHARF_SPACING_METRES = 350;

/** This far off, a stop over the water is no harder to reach than another. */
const BRIDGED_METRES = 5000;

/** The earth is flat enough for a walk, and this runs a million times a start. */
export function walkMetres(from: Point, to: Point): number {
  const north = (to.lat - from.lat) * METRES_PER_DEGREE;
  const east =
    (to.lon - from.lon) * metresPerDegreeOfLongitude((from.lat + to.lat) / 2);
  return Math.round(Math.sqrt(north * north + east * east) * DETOUR);
}

export function walkSeconds(metres: number): number {
  return Math.ceil((metres * 60) / METRES_PER_MINUTE);
}

/** A walk at either end of a journey takes whole minutes. */
export function accessSeconds(metres: number): number {
  return Math.ceil(walkSeconds(metres) / 60) * 60;
}

/** Where a walk starts or ends. */
export interface WalkEnd extends Point {
  stop?: StopIndex;
}

export interface StopWalk {
  stop: StopIndex;
  metres: number;
}

export class Walking {
  /** For each stop, the `modeBits` of the services there or at its platforms. */
  readonly stopModes: Uint8Array;
  private readonly index: KDBush;
  private readonly indexed: StopIndex[];
  private readonly ferry = modeBits(['ferry']);

  constructor(private readonly timetable: Timetable) {
    const { stopLat, stopLon, callStop, callPattern, patternRoute } =
      timetable.data;
    const routeModes = timetable.routes.map(routeModeBits);
    this.stopModes = new Uint8Array(timetable.stopCount);
    callStop.forEach((stop, call) => {
      const modes = routeModes[patternRoute[callPattern[call]]];
      this.stopModes[stop] |= modes;
      this.stopModes[timetable.stationOf(stop as StopIndex)] |= modes;
    });
    this.indexed = [...this.stopModes.keys()].filter(stop =>
      this.isInUse(stop as StopIndex)
    ) as StopIndex[];
    this.index = new KDBush(this.indexed.length, 16);
    for (const stop of this.indexed)
      this.index.add(stopLon[stop], stopLat[stop]);
    this.index.finish();
  }

  stationModes(stop: StopIndex): number {
    return this.stopModes[this.timetable.stationOf(stop)];
  }

  /** Served, or a spare platform of a served station, which a feed may use. */
  isInUse(stop: StopIndex): boolean {
    const { stopCalls, stopParent } = this.timetable.data;
    const isServed = stopCalls.start[stop] < stopCalls.start[stop + 1];
    return (
      isServed || (stopParent[stop] !== NONE && this.stationModes(stop) !== 0)
    );
  }

  spotOf(stop: StopIndex): WalkEnd {
    const { stopLat, stopLon } = this.timetable.data;
    return { lat: stopLat[stop], lon: stopLon[stop], stop };
  }

  /** Whether a walk of that length between them stays on land. */
  isPossible(
    from: WalkEnd,
    to: WalkEnd,
    metres: number,
    water = waterWithin(boundsAround(from, metres))
  ): boolean {
    const areWharves = this.isWharf(from) && this.isWharf(to);
    if (areWharves && metres > WHARF_SPACING_METRES) return false;
    return !crossesWater(water, from, to);
  }

  /** Nearest first. */
  walksFrom(from: WalkEnd, maxMetres: number): StopWalk[] {
    const box = boundsAround(from, (maxMetres + 1) / DETOUR);
    const water = waterWithin(box);
    const walks: StopWalk[] = [];
    for (const found of this.index.range(
      box.west,
      box.south,
      box.east,
      box.north
    )) {
      const stop = this.indexed[found];
      const to = this.spotOf(stop);
      const metres = walkMetres(from, to);
      if (metres > maxMetres || !this.isPossible(from, to, metres, water))
        continue;
      // An insertion sort: there are few, and this runs for every stop.
      let at = walks.length;
      for (; at > 0 && walks[at - 1].metres > metres; at--)
        walks[at] = walks[at - 1];
      walks[at] = { stop, metres };
    }
    return walks;
  }

  metresToStops(from: WalkEnd, maxMetres: number): Map<StopIndex, number> {
    const walks = this.walksFrom(from, maxMetres);
    return new Map(walks.map(({ stop, metres }) => [stop, metres]));
  }

  /** The shortest walk, however long, to a stop with one of these modes. */
  nearest(from: WalkEnd, modes: number): StopWalk | undefined {
    let best: StopWalk | undefined;
    this.stopModes.forEach((served, stop) => {
      if ((served & modes) === 0) return;
      const to = this.spotOf(stop as StopIndex);
      const metres = walkMetres(from, to);
      if (best && best.metres <= metres) return;
      if (metres > BRIDGED_METRES || this.isPossible(from, to, metres)) {
        best = { stop: stop as StopIndex, metres };
      }
    });
    return best;
  }

  private isWharf({ stop }: WalkEnd): boolean {
    return stop !== undefined && this.stopModes[stop] === this.ferry;
  }
}

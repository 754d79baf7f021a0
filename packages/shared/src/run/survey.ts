// What a run has to work with: each docket's zones, and the drives between them.
import type { Distance, DriveStart } from '../streets';
import { MINUTE, SECOND, floorToMinute } from '../time/sydney';
import { stayLimitMin } from '../model/vehicles';
import { isInCbd } from '../zones';
import {
  CLOSE_WALK_METRES,
  RUN_TIMING,
  type Docket,
  type DocketDoor,
  type RunRequest,
} from './model';
import { START, type Job, type Kerb, type Problem } from './optimiser/problem';
import { parkingTime, stopAt } from './optimiser/stop';
import { doorWindow, openingHours } from './runDay';

/** Taken at face value, a drive with no known way would look like a short cut. */
const DETOUR = 2;

const secondsFor = (metres: number, perMinute: number): number =>
  Math.ceil((metres * 60) / perMinute);

export interface ZoneOption extends Distance {
  zone: number;
  /** The first time at which the van could park there. */
  opensAt: number;
}

/** A docket that has a door, with the zones from which it could be served alone. */
export interface Errand {
  docket: Docket;
  job: Omit<Job, 'zones' | 'walks'>;
  door: DocketDoor;
  /** An instant; Infinity with no deadline. */
  dueAt: number;
  /** Nearest first. */
  options: ZoneOption[];
}

/** Undefined for a run that starts at its first stop. */
export function originOf({ from, zones }: RunRequest): DriveStart | undefined {
  if (typeof from !== 'string') return from && isInCbd(from) ? from : undefined;
  const zone = zones.findIndex(({ id }) => id === from);
  return zone < 0 ? undefined : zone;
}

export class Survey {
  /** The instant that the optimiser's seconds count from. */
  private readonly epoch: number;
  private readonly base: Problem;

  private readonly doors = new Map<string, number>();

  constructor(readonly request: RunRequest) {
    const { zones, vehicle, startsAt, lastZoneId, fullUntil = {} } = request;
    this.epoch = floorToMinute(startsAt);

    const hoursOf = openingHours(vehicle, this.epoch);
    const kerbs = zones.map((zone): Kerb => ({
      stayLimit: stayLimitMin(zone, vehicle) * 60,
      isBarredFirst: zone.id === lastZoneId || zone.id in fullUntil,
      spans: hoursOf(zone).map(({ from, to }) => ({
        from: this.secondsAt(Math.max(from, fullUntil[zone.id] ?? from)),
        to: this.secondsAt(to - RUN_TIMING.spareMin * MINUTE),
      })),
    }));
    const rows = new Array<number[] | undefined>(zones.length + 1).fill(
      undefined
    );
    this.base = {
      jobs: [],
      kerbs,
      startsAt: this.secondsAt(startsAt),
      stopping: RUN_TIMING.stoppingMin * 60,

      drivesFrom: zone => (rows[zone + 1] ??= this.driveSeconds(zone)),
    };
  }

  instantAt(seconds: number): number {
    return this.epoch + seconds * SECOND;
  }

  secondsAt(instant: number): number {
    return Math.ceil((instant - this.epoch) / SECOND);
  }

  /** The longest walk that any zone's stay limit leaves time for. */
  longestWalk({ job }: Pick<Errand, 'job'>): number {
    const { kerbs, stopping } = this.base;
    const limit = Math.max(0, ...kerbs.map(({ stayLimit }) => stayLimit));
    const spare = limit - stopping - job.atDoor;
    return (spare / 2 / 60) * RUN_TIMING.walkMetresPerMin;
  }

  errandFor(
    docket: Docket,
    door: DocketDoor,
    withinMetres = CLOSE_WALK_METRES
  ): Errand {
    const { startsAt, beganAt = startsAt, doorMin, routes } = this.request;
    const { from, to } = doorWindow(docket, beganAt);
    const { notBefore = 0 } = docket;
    const key = `${door.lat},${door.lon}`;
    if (!this.doors.has(key)) this.doors.set(key, this.doors.size);
    const job = {
      door: this.doors.get(key)!,
      atDoor: (docket.minutes ?? doorMin ?? RUN_TIMING.doorMin) * 60,
      earliest: this.secondsAt(Math.max(from, notBefore, this.epoch)),
      // The van must not stand idle for a docket that was put back past its deadline.
      latest: notBefore > to ? Infinity : this.secondsAt(to),
    };
    const { metres, isStraight } = routes.walksFrom(door, withinMetres);
    const walks: ZoneOption[] = [];
    for (let zone = 0; zone < metres.length; zone++)
      if (metres[zone] <= withinMetres)
        walks.push({
          zone,
          metres: Math.round(metres[zone]),
          isStraight: isStraight[zone] === 1,
          opensAt: Infinity,
        });
    walks.sort((a, b) => a.metres - b.metres || a.zone - b.zone);
    const alone = this.problemOf([{ job, options: walks }]);
    for (const walk of walks) {
      const stop = stopAt(alone, walk.zone, [0]);
      if (stop) walk.opensAt = parkingTime(alone, stop, alone.startsAt);
    }
    const options = walks.filter(({ opensAt }) => opensAt < Infinity);
    return { docket, door, dueAt: to, job, options };
  }

  problemOf(errands: readonly Pick<Errand, 'job' | 'options'>[]): Problem {
    const jobs = errands.map(({ job, options }): Job => {
      const walks = new Array<number>(this.base.kerbs.length).fill(Infinity);
      for (const { zone, metres } of options)
        walks[zone] = secondsFor(metres, RUN_TIMING.walkMetresPerMin);
      const { door, atDoor, earliest, latest } = job;
      const zones = options.map(({ zone }) => zone);
      return { door, atDoor, earliest, latest, zones, walks };
    });
    return { ...this.base, jobs };
  }

  private driveSeconds(zone: number): number[] {
    const start = zone === START ? originOf(this.request) : zone;
    const seconds = new Array<number>(this.request.zones.length).fill(0);
    if (start === undefined) return seconds;
    const { metres, isStraight } = this.request.routes.drivesFrom(start);
    const speed = RUN_TIMING.driveMetresPerMin;
    for (let to = 0; to < seconds.length; to++) {
      const driven = isStraight[to] ? metres[to] * DETOUR : metres[to];
      seconds[to] = Math.ceil((driven * 60) / speed);
    }
    return seconds;
  }
}

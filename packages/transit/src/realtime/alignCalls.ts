// Decides which planned call each stop of a trip update means. A loop visits a
// station twice, so the whole list is aligned at once, in order.
import { NONE } from '../collections/packed';
import type { StopIndex } from '../timetable/layout';
import type { RunCall } from '../timetable/liveTimes';
import type { FeedIndex } from './feedIndex';
import type { StopTimeEvent, StopTimeUpdate } from './generated/gtfsRealtime';

/** Each kind of evidence outweighs all those beneath it. */
const SCORE = { match: 1000, sequence: 100, plannedTime: 30, platform: 10 };
const SAME_TIME_SECONDS = 60;
/** With no time given, a visit that is still to come is the likelier. */
const PASSED_CALL_PENALTY = 4;
const DAY_SECONDS = 86_400;

/** The run that a trip update describes, before the update. */
export interface Matching {
  index: FeedIndex;
  planned: RunCall[];
  /** The `stop_sequence` of each planned call. */
  sequences: number[];
  /** Seconds since the epoch at which the run's service day starts. */
  dayStart: number;
  /** When the feed was made, in seconds from `dayStart`. */
  now: number;
}

export interface AlignedUpdate {
  update: StopTimeUpdate;
  /** Undefined where the timetable lacks the id. */
  stop: StopIndex | undefined;
  /** In `planned`, or NONE. */
  position: number;
}

/** One stop of the update taken as one planned call, ending a chain of such. */
interface Pairing {
  update: number;
  position: number;
  /** Of the whole chain. */
  score: number;
  previous: Pairing | undefined;
  /** The best chain among this and all earlier pairings. */
  best?: Pairing;
}

/** When the feed thinks that the event was planned, if it gives a time. */
export function impliedPlannedTime(
  event: StopTimeEvent | undefined,
  dayStart: number
): number | null {
  return event?.time ? event.time - (event.delay | 0) - dayStart : null;
}

function scoreOf(
  { planned, sequences, dayStart, now }: Matching,
  { update, stop }: AlignedUpdate,
  position: number
): number {
  const call = planned[position];
  const event = update.departure ?? update.arrival;
  const implied = impliedPlannedTime(event, dayStart);
  const ahead =
    (update.departure ? call.plannedDeparture : call.plannedArrival) -
    (implied ?? now - (event?.delay ?? 0));
  const gap = Math.max(
    ahead,
    -ahead * (implied === null ? PASSED_CALL_PENALTY : 1)
  );
  let score = SCORE.match - gap / DAY_SECONDS;
  if (update.hasSequence && update.sequence === sequences[position])
    score += SCORE.sequence;
  // A time without a delay is when the call was made, which may be far off.
  if (implied !== null && event?.hasDelay && gap <= SAME_TIME_SECONDS)
    score += SCORE.plannedTime;
  if (stop === call.stop) score += SCORE.platform;
  return score;
}

/** The best chain that a pairing of `update` and `position` can extend. */
function bestBefore(
  pairings: Pairing[],
  update: number,
  position: number
): Pairing | undefined {
  let found: Pairing | undefined;
  for (let i = pairings.length - 1; i >= 0; i--) {
    const pairing = pairings[i];
    if (found && found.score >= (pairing.best?.score ?? 0)) break;
    const isBefore = pairing.update < update && pairing.position < position;
    if (isBefore && pairing.score > (found?.score ?? 0)) found = pairing;
  }
  return found;
}

/** The positions that are found ascend. */
export function alignCalls(
  matching: Matching,
  updates: StopTimeUpdate[]
): AlignedUpdate[] {
  const { index, planned, sequences } = matching;
  const stations = planned.map(call => index.timetable.stationOf(call.stop));
  const aligned = updates.map(update => ({
    update,
    stop: index.stop(update.stopId),
    position: NONE,
  }));
  const pairings: Pairing[] = [];
  const pair = (update: number, position: number): void => {
    const previous = bestBefore(pairings, update, position);
    const score =
      (previous?.score ?? 0) + scoreOf(matching, aligned[update], position);
    const best = pairings.at(-1)?.best;
    const pairing: Pairing = { update, position, score, previous, best };
    if (!best || score > best.score) pairing.best = pairing;
    pairings.push(pairing);
  };
  aligned.forEach(({ stop, update: { hasSequence, sequence } }, update) => {
    if (stop === undefined) {
      const position = hasSequence ? sequences.indexOf(sequence) : NONE;
      if (position !== NONE) pair(update, position);
      return;
    }
    const station = index.timetable.stationOf(stop);
    let position = NONE;
    while ((position = stations.indexOf(station, position + 1)) !== NONE)
      pair(update, position);
  });

  for (let link = pairings.at(-1)?.best; link; link = link.previous)
    aligned[link.update].position = link.position;
  return aligned;
}

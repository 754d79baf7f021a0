// Finds stops by name or number, and by nearness to a point.
import {
  distanceMetres,
  TRANSIT_MODES,
  type Point,
  type Stop,
} from '@sydney-transit/shared';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { StopIndex } from './layout';
import type { StopIndexData } from './stopIndex';
import { fitsOf, respacingsOf, typedWords, type WordFits } from './stopWords';
import type { Timetable } from './timetable';

const MAX_MATCHES = 20;
const NAME_LIKE = /\p{L}{4}/u;
const ROAD_MODES =
  (1 << TRANSIT_MODES.indexOf('bus')) | (1 << TRANSIT_MODES.indexOf('coach'));

/** What each merit adds to a stop's score. */
const WEIGHT = {
  fit: 10,
  startsName: 1.5,
  inOrder: 1,
  shareOfName: 1.5,
  station: 3.5,
  perDoublingOfCalls: 0.08,
  perDoublingOfDistance: -0.3,
  respaced: -1.5,
  stopNumber: 100,
};

export class StopFinder {
  private readonly tree: KDBush;
  /** For one search, whose retries ask about the same words. */
  private readonly knownFits = new Map<string, WordFits>();

  constructor(
    private readonly timetable: Timetable,
    private readonly index: StopIndexData
  ) {
    this.tree = KDBush.from(index.tree);
  }

  /** Nearest first. */
  nearby(point: Point, limit: number): Stop[] {
    return around(this.tree, point.lon, point.lat, limit).map(entry =>
      this.describe(entry, point)
    );
  }

  /** Best first. */
  search(query: string, near?: Point): Stop[] {
    this.knownFits.clear();
    let typed = typedWords(query);
    let scores = this.matchesOf(typed);
    // People add words that no name has: "Newtown train station".
    while (
      scores.size === 0 &&
      NAME_LIKE.test((typed = typed.slice(0, -1)).join(''))
    )
      scores = this.matchesOf(typed);
    const numbered = this.entryWithId(query.trim());
    if (numbered >= 0) scores.set(numbered, WEIGHT.stopNumber);

    const best: { entry: number; score: number }[] = [];
    for (const [entry, nameScore] of scores) {
      const toBeat = best[MAX_MATCHES - 1]?.score ?? -Infinity;
      const anywhere = nameScore + this.prominence(entry);
      // Distance only takes away, and is the dearest part to work out.
      if (anywhere <= toBeat) continue;
      const score = anywhere + (near ? this.remoteness(entry, near) : 0);
      if (score <= toBeat) continue;
      best[Math.min(best.length, MAX_MATCHES - 1)] = { entry, score };
      best.sort((a, b) => b.score - a.score);
    }
    return best.map(({ entry }) => this.describe(entry, near));
  }

  private matchesOf(typed: string[]): Map<number, number> {
    const scores = new Map<number, number>();
    if (typed.length === 0) return scores;
    this.score(typed, false, 0, scores);
    for (const reading of respacingsOf(this.index.words, typed))
      this.score(reading, false, WEIGHT.respaced, scores);
    if (scores.size < MAX_MATCHES) this.score(typed, true, 0, scores);
    return scores;
  }

  private fitsOf(word: string, forgiving: boolean): WordFits {
    const key = `${forgiving} ${word}`;
    const fits =
      this.knownFits.get(key) ?? fitsOf(this.index.words, word, forgiving);
    this.knownFits.set(key, fits);
    return fits;
  }

  /** Scores every name that has all the words, keeping each one's best. */
  private score(
    typed: string[],
    forgiving: boolean,
    bonus: number,
    scores: Map<number, number>
  ): void {
    const { start, items } = this.index.entriesByWord;
    const fits = typed.map(word => this.fitsOf(word, forgiving));
    const reachOf = (fit: WordFits): number =>
      [...fit.keys()].reduce((sum, w) => sum + start[w + 1] - start[w], 0);
    const reaches = fits.map(reachOf);
    const rarest = fits[reaches.indexOf(Math.min(...reaches))];
    for (const word of rarest.keys()) {
      for (let at = start[word]; at < start[word + 1]; at++) {
        const score = this.nameScore(items[at], fits) + bonus;
        if (score > (scores.get(items[at]) ?? -Infinity))
          scores.set(items[at], score);
      }
    }
  }

  /** -Infinity unless each typed word fits a word of its own in the name. */
  private nameScore(entry: number, fits: WordFits[]): number {
    const { start, items } = this.index.wordsByEntry;
    const length = start[entry + 1] - start[entry];
    if (length < fits.length) return -Infinity;
    const taken: number[] = [];
    let total = 0;
    for (const fit of fits) {
      let [bestFit, bestAt] = [0, 0];
      for (let at = 0; at < length; at++) {
        const value = fit.get(items[start[entry] + at]) ?? 0;
        if (value > bestFit && !taken.includes(at))
          [bestFit, bestAt] = [value, at];
      }
      if (bestFit === 0) return -Infinity;
      total += bestFit;
      taken.push(bestAt);
    }
    return (
      (WEIGHT.fit * total) / fits.length +
      (WEIGHT.shareOfName * fits.length) / length +
      (taken[0] === 0 ? WEIGHT.startsName : 0) +
      (taken.every((at, i) => at === taken[0] + i) ? WEIGHT.inOrder : 0)
    );
  }

  private prominence(entry: number): number {
    const { modes, calls } = this.index;
    return (
      ((modes[entry] & ~ROAD_MODES) === 0 ? 0 : WEIGHT.station) +
      WEIGHT.perDoublingOfCalls * Math.log2(calls[entry])
    );
  }

  private remoteness(entry: number, near: Point): number {
    const metres = distanceMetres(
      near,
      this.timetable.stopPoint(this.stopAt(entry))
    );
    return WEIGHT.perDoublingOfDistance * Math.log2(1 + metres / 1000);
  }

  /** TfNSW prints a stop's id on its sign. */
  private entryWithId(id: string): number {
    const stop = this.timetable.findStop(id);
    return stop === undefined
      ? -1
      : this.index.stops.indexOf(this.timetable.stationOf(stop));
  }

  private stopAt(entry: number): StopIndex {
    return this.index.stops[entry] as StopIndex;
  }

  private describe(entry: number, near: Point | undefined): Stop {
    const stop = this.stopAt(entry);
    const point = this.timetable.stopPoint(stop);
    return {
      id: this.timetable.stopId(stop),
      name: this.timetable.stopName(stop),
      ...point,
      modes: TRANSIT_MODES.filter((_, i) => (this.index.modes[entry] >> i) & 1),
      ...(near && { distanceMetres: Math.round(distanceMetres(near, point)) }),
    };
  }
}

// Finds stops by name or number, and by nearness to a point.
import {
  distanceMetres,
  TRANSIT_MODES,
  type Point,
  type Stop,
} from '@sydney-transit/shared';
import {
  modeBits,
  type StopIndex,
  type Timetable,
} from '@sydney-transit/transit';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { StopIndexData } from './stopIndex';
import {
  fitsOf,
  respacingsOf,
  slipsAllowedIn,
  typedWords,
  type WordFits,
} from './stopWords';

const MAX_MATCHES = 20;
/** One for each bit of a mask. */
const MAX_NAME_WORDS = 32;
const NAME_LIKE = /\p{L}{4}/u;
const ROAD_MODES = modeBits(['bus', 'coach']);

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

interface Matches {
  near: Point | undefined;
  /** In order, each stop with the best of its scores. */
  best: { entry: number; score: number }[];
}

export class StopFinder {
  private readonly tree: KDBush;
  private readonly prominence: Float64Array;
  /** For one search, whose retries ask about the same words. */
  private readonly knownFits = new Map<string, WordFits>();

  constructor(
    private readonly timetable: Timetable,
    private readonly index: StopIndexData
  ) {
    this.tree = KDBush.from(index.tree);
    this.prominence = Float64Array.from(
      index.calls,
      (calls, entry) =>
        ((index.modes[entry] & ~ROAD_MODES) === 0 ? 0 : WEIGHT.station) +
        WEIGHT.perDoublingOfCalls * Math.log2(calls)
    );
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
    const matches: Matches = { near, best: [] };
    let typed = typedWords(query);
    this.match(typed, matches);
    // People add words that no name has: "Newtown train station".
    while (
      matches.best.length === 0 &&
      NAME_LIKE.test((typed = typed.slice(0, -1)).join(''))
    )
      this.match(typed, matches);
    const numbered = this.entryWithId(query.trim());
    if (numbered >= 0) this.offer(numbered, WEIGHT.stopNumber, matches);
    return matches.best.map(({ entry }) => this.describe(entry, near));
  }

  private match(typed: string[], matches: Matches): void {
    if (typed.length === 0) return;
    this.score(typed, false, 0, matches);
    for (const reading of respacingsOf(this.index.words, typed))
      this.score(reading, false, WEIGHT.respaced, matches);
    const maySlip = typed.some(word => slipsAllowedIn(word) > 0);
    if (maySlip && matches.best.length < MAX_MATCHES)
      this.score(typed, true, 0, matches);
  }

  private offer(
    entry: number,
    nameScore: number,
    { near, best }: Matches
  ): void {
    const toBeat = best[MAX_MATCHES - 1]?.score ?? -Infinity;
    const anywhere = nameScore + this.prominence[entry];
    // Distance only takes away, and is the dearest part to work out.
    if (anywhere <= toBeat) return;
    const score = anywhere + (near ? this.remoteness(entry, near) : 0);
    if (score <= toBeat) return;
    const listed = best.find(match => match.entry === entry);
    if (listed) listed.score = Math.max(listed.score, score);
    else best[Math.min(best.length, MAX_MATCHES - 1)] = { entry, score };
    best.sort((a, b) => b.score - a.score);
  }

  private fitsOf(word: string, forgiving: boolean): WordFits {
    const key = `${forgiving} ${word}`;
    const fits =
      this.knownFits.get(key) ?? fitsOf(this.index.words, word, forgiving);
    this.knownFits.set(key, fits);
    return fits;
  }

  /** Offers every name that has all the words. */
  private score(
    typed: string[],
    forgiving: boolean,
    bonus: number,
    matches: Matches
  ): void {
    const { start, items } = this.index.entriesByWord;
    const fits = typed.map(word => this.fitsOf(word, forgiving));
    const reachOf = (fit: WordFits): number =>
      fit.words.reduce((sum, w) => sum + start[w + 1] - start[w], 0);
    const reaches = fits.map(reachOf);
    const rarest = fits[reaches.indexOf(Math.min(...reaches))];
    for (const word of rarest.words) {
      for (let at = start[word]; at < start[word + 1]; at++) {
        const score = this.nameScore(items[at], fits);
        if (score > -Infinity) this.offer(items[at], score + bonus, matches);
      }
    }
  }

  /** -Infinity unless each typed word fits a word of its own in the name. */
  private nameScore(entry: number, fits: WordFits[]): number {
    const { start, items } = this.index.wordsByEntry;
    const length = Math.min(start[entry + 1] - start[entry], MAX_NAME_WORDS);
    if (length < fits.length) return -Infinity;
    let taken = 0;
    let total = 0;
    let firstAt = 0;
    let isInOrder = true;
    for (let i = 0; i < fits.length; i++) {
      let bestFit = 0;
      let bestAt = 0;
      for (let at = 0; at < length; at++) {
        if (taken & (1 << at)) continue;
        const fit = fits[i].byWord[items[start[entry] + at]];
        if (fit <= bestFit) continue;
        bestFit = fit;
        bestAt = at;
      }
      if (bestFit === 0) return -Infinity;
      if (i === 0) firstAt = bestAt;
      isInOrder &&= bestAt === firstAt + i;
      total += bestFit;
      taken |= 1 << bestAt;
    }
    return (
      (WEIGHT.fit * total) / fits.length +
      (WEIGHT.shareOfName * fits.length) / length +
      (firstAt === 0 ? WEIGHT.startsName : 0) +
      (isInOrder ? WEIGHT.inOrder : 0)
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

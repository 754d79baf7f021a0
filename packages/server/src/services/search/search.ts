// One search of several gazetteers, from one point of view.
import { isInCbd, SYDNEY_CENTRE, type Point } from '@sydney-transit/shared';
import { Candidates, type Scope } from './candidates';
import type { Entry } from './entry';
import type { Gazetteer } from './gazetteer';
import { metresToBounds } from './geometry';
import type { Term } from './terms';
import { matchText, type TextMatch } from './textMatch';

export interface Viewpoint {
  near?: Point;
  /** Prefers the CBD, wherever the driver is. */
  isDelivery?: boolean;
}

export interface Hit extends TextMatch {
  entry: Entry;
  gazetteer: Gazetteer;
}

const POINTS = {
  prominence: 30,
  perDoublingOfDistance: 5,
  inTheCbd: 16,
  deliveryInTheCbd: 30,
};

export class Search {
  private readonly from: Point;
  private readonly cbdPoints: number;
  private readonly sources: Candidates[];

  constructor(gazetteers: Gazetteer[], { near, isDelivery }: Viewpoint) {
    this.from = near && (!isDelivery || isInCbd(near)) ? near : SYDNEY_CENTRE;
    const usual = isInCbd(this.from) ? POINTS.inTheCbd : 0;
    this.cbdPoints = isDelivery ? POINTS.deliveryInTheCbd : usual;
    this.sources = gazetteers.map(one => new Candidates(one, this.from));
  }

  /** Best first. Terms may be left over only with `leading`. */
  hits(terms: Term[], scope: Scope = {}): Hit[] {
    const { kind, leading } = scope;
    if (terms.length === 0) return [];
    return this.sources
      .filter(({ gazetteer }) => !kind || gazetteer.origin !== 'timetable')
      .flatMap(source =>
        source.find(terms, scope).flatMap(entry => {
          const match = matchText(terms, entry);
          if (!match || (!leading && match.length < terms.length)) return [];
          const score = match.score + this.pointsFor(entry, match);
          return Object.assign(match, {
            score,
            entry,
            gazetteer: source.gazetteer,
          });
        })
      )
      .sort((a, b) => b.score - a.score);
  }

  /** Distance counts for less the better known a place is. */
  private pointsFor(entry: Entry, { hasTypo }: TextMatch): number {
    const kilometres = metresToBounds(this.from, entry) / 1000;
    const remoteness = (1 - 0.8 * entry.prominence) * Math.log2(1 + kilometres);
    return (
      POINTS.prominence * entry.prominence -
      POINTS.perDoublingOfDistance * remoteness +
      (isInCbd(entry) ? this.cbdPoints * (hasTypo ? 0.5 : 1) : 0)
    );
  }
}

// Place search over the operator's import, the bundled places and the stops.
import {
  isInCbd,
  toIso,
  type DocketMatch,
  type Place,
  type Point,
} from '@sydney-transit/shared';
import type { Service } from '../service';
import { readAddressLine } from './address';
import { answer } from './answer';
import { bundle } from './bundle';
import { judged } from './dockets';
import type { Gazetteer } from './gazetteer';
import { ImportedGazetteer } from './importedGazetteer';
import { namePoint } from './namePoint';
import { readQuery, type Query } from './query';
import { bestResults } from './ranking';
import type { Result } from './result';
import { Search, type Viewpoint } from './search';
import type { StopFinder } from './stopFinder';

const MOST_RESULTS = 10;
/** As map apps copy them, within the state's range. */
const COORDINATES = /(-[23]\d\.\d{3,})[ ,]+(1[45]\d\.\d{3,})/;
const FIX =
  'No addresses are imported, so search finds only the CBD, suburbs and stops. Run `import places GNAF_CORE.psv`; see docs/places.md.';

export interface PlaceSources {
  dataDir: string;
  /** Null with no timetable. */
  stops?: () => StopFinder | null;
}

function withDoor({ place, entry }: Result): Place {
  if (place.kind !== 'address' && place.kind !== 'landmark') return place;
  const street =
    place.kind === 'address'
      ? entry.name
      : readAddressLine(entry.about.replace(/.*, /, '')).rest;
  const { lat, lon } = place;
  const door =
    bundle().frontages.doorOf(place, street) ??
    (isInCbd(place) && { lat, lon });
  return door ? { ...place, door } : place;
}

export class PlaceSearch implements Service {
  private readonly imported: ImportedGazetteer;

  constructor(private readonly sources: PlaceSources) {
    this.imported = new ImportedGazetteer(sources.dataDir);
  }

  get hasImport(): boolean {
    return this.imported.use(Boolean);
  }

  /** Best first. */
  search(text: string, viewpoint: Viewpoint = {}): Place[] {
    const point = this.pointIn(text);
    if (point) return [point];
    return this.results(readQuery(text), viewpoint).map(result =>
      this.placeOf(result)
    );
  }

  findDocket(text: string): DocketMatch {
    const point = this.pointIn(text);
    if (point) return { status: 'sure', place: point };
    const results = this.results(readQuery(text, true), { isDelivery: true });
    if (results.length === 0) return { status: 'notFound', place: null };
    const place = this.placeOf(judged(results));
    return { status: place.approximate ? 'guess' : 'sure', place };
  }

  name(point: Point): Place {
    return this.withGazetteers(gazetteers => namePoint(point, gazetteers));
  }

  health(): Record<string, unknown> {
    const summary = this.imported.use(gazetteer => gazetteer?.summary());
    return {
      places: summary
        ? { ...summary, importedAt: toIso(summary.importedAt) }
        : null,
    };
  }

  missingSetup(): string[] {
    return this.hasImport || this.imported.problem ? [] : [FIX];
  }

  problems(): string[] {
    return this.hasImport || !this.imported.problem
      ? []
      : [this.imported.problem];
  }

  warmUp(): void {
    this.withGazetteers(all => all.map(gazetteer => gazetteer.vocabulary()));
  }

  close(): void {
    this.imported.close();
  }

  private pointIn(text: string): Place | null {
    const [, lat, lon] = COORDINATES.exec(text) ?? [];
    return lat ? this.name({ lat: Number(lat), lon: Number(lon) }) : null;
  }

  private results(query: Query, viewpoint: Viewpoint): Result[] {
    const stops = this.sources.stops?.();
    return this.withGazetteers(places => {
      const all = stops ? [...places, stops.gazetteer] : places;
      const results = answer(query, new Search(all, viewpoint));
      return bestResults(
        [...(stops?.numbered(query.text) ?? []), ...results],
        MOST_RESULTS
      );
    });
  }

  private placeOf(result: Result): Place {
    const stops = this.sources.stops?.();
    return result.gazetteer === stops?.gazetteer
      ? stops.placeOf(result)
      : withDoor(result);
  }

  private withGazetteers<Answer>(
    ask: (gazetteers: Gazetteer[]) => Answer
  ): Answer {
    const { gazetteer } = bundle();
    return this.imported.use(imported =>
      ask(imported ? [imported, gazetteer] : [gazetteer])
    );
  }
}

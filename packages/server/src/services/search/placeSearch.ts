// Place search over the imported gazetteer, the zones' streets and the stops.
import {
  isInCbd,
  type LoadingZone,
  type Place,
  type Point,
  type Stop,
} from '@sydney-transit/shared';
import type { Gazetteer } from './gazetteer';
import { openGazetteer } from './gazetteerFile';
import { namePoint } from './namePoint';
import { withPartialAnswers, type Find } from './partialAnswers';
import { readQuery } from './query';
import { bestPlaces, Viewpoint } from './ranking';
import { searchGazetteer, searchStreets, type Search } from './searchGazetteer';
import { stopResults } from './stopResults';
import { zoneGazetteer } from './zoneGazetteer';

/** As map apps copy them, within the state's range. */
const COORDINATES = /^\(?(-[23]\d\.\d+)[ ,]+(1[45]\d\.\d+)\)?$/;

export interface PlaceSources {
  dataDir: string;
  /** The same array until the zones change. */
  zones(): LoadingZone[];
  searchStops(text: string, near: Point): Stop[];
}

/** The zones name no suburb, and nor do some address lists. */
function withArea(place: Place): Place {
  return place.detail === undefined && isInCbd(place)
    ? { ...place, detail: 'Sydney CBD' }
    : place;
}

export class PlaceSearch {
  private onDisk: Gazetteer | null = null;
  private fromZones?: { zones: LoadingZone[]; gazetteer: Gazetteer };

  constructor(private readonly sources: PlaceSources) {
    // Now, so that no search waits for them and a bad file stops the start.
    this.gazetteers();
  }

  /** Null until `import places` has run. Later imports show through by themselves. */
  imported(): Gazetteer | null {
    return (this.onDisk ??= openGazetteer(this.sources.dataDir));
  }

  search(text: string, near?: Point): Place[] {
    const [, lat, lon] = COORDINATES.exec(text) ?? [];
    if (lat) return [this.name({ lat: Number(lat), lon: Number(lon) })];
    const query = readQuery(text);
    if (query.terms.length === 0) return [];
    const viewpoint = new Viewpoint(near);
    const stops = this.sources.searchStops(text, viewpoint.point);
    const find = this.finder(viewpoint);
    const results = [
      ...stopResults(stops, query.terms, viewpoint),
      ...find.places(query),
    ];
    return bestPlaces(withPartialAnswers(results, { text, query }, find)).map(
      withArea
    );
  }

  name(point: Point): Place {
    return withArea(namePoint(point, this.gazetteers()));
  }

  close(): void {
    this.onDisk?.close();
    this.fromZones?.gazetteer.close();
  }

  private finder(viewpoint: Viewpoint): Find {
    const searches = this.gazetteers().map((gazetteer): Search => ({
      gazetteer,
      viewpoint,
      streetsFound: new Map(),
    }));
    return {
      places: query => searches.flatMap(one => searchGazetteer(query, one)),
      streets: terms => searches.flatMap(one => searchStreets(terms, one)),
    };
  }

  private gazetteers(): Gazetteer[] {
    const zones = this.sources.zones();
    if (this.fromZones?.zones !== zones) {
      const gazetteer = zoneGazetteer(zones);
      this.fromZones?.gazetteer.close();
      this.fromZones = { zones, gazetteer };
    }
    const imported = this.imported();
    return [...(imported ? [imported] : []), this.fromZones.gazetteer];
  }
}

// Place search, which knows the zones' streets even with nothing imported.
import { toIso } from '@sydney-transit/shared';
import { placesEndpoint } from '../../routes/places';
import { PlaceSearch } from './placeSearch';
import type { Feature, ServerContext } from '../../config/context';
import type { TimetableFeature } from '../transit/timetables';
import type { ZonesFeature } from '../zones/zones';

const FIX =
  'No addresses are loaded, so search finds only CBD streets, corners and stops. Run `import places GNAF_CORE.psv`; see docs/places.md.';

export async function openPlaces(
  { dataDir, clock }: ServerContext,
  { zones, timetable }: { zones: ZonesFeature; timetable: TimetableFeature }
): Promise<Feature> {
  const places = new PlaceSearch({
    dataDir,
    zones: () => zones.zones(),
    searchStops: (text, near) => timetable.searchStops(text, near),
  });
  return Promise.resolve({
    endpoints: [placesEndpoint(places, clock)],
    health() {
      const summary = places.imported()?.summary();
      return {
        places: summary
          ? { ...summary, importedAt: toIso(summary.importedAt) }
          : null,
      };
    },
    missingSetup: () => (places.imported() ? [] : [FIX]),
    close: () => places.close(),
  });
}

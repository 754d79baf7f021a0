// Place search, which knows the zones' streets even with nothing imported.
import { toIso } from '@sydney-transit/shared';
import type { Service } from '../service';
import { PlaceSearch, type PlaceSources } from './placeSearch';

const FIX =
  'No addresses are loaded, so search finds only CBD streets, corners and stops. Run `import places GNAF_CORE.psv`; see docs/places.md.';

export function openPlaces(
  sources: PlaceSources
): Service & { search: PlaceSearch } {
  const search = new PlaceSearch(sources);
  return {
    search,
    health() {
      const summary = search.imported()?.summary();
      return {
        places: summary
          ? { ...summary, importedAt: toIso(summary.importedAt) }
          : null,
      };
    },
    missingSetup: () => (search.imported() ? [] : [FIX]),
    close: () => search.close(),
  };
}

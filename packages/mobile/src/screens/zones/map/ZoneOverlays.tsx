// The zones on the map: each outline, with a marker that can be seen from any height.
import {
  formatDuration,
  hasNotice,
  minutesAllowed,
  zoneCentre,
  zoneStatus,
  type LoadingZone,
  type Vehicle,
} from '@sydney-transit/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapArea, MapMarker } from '../../../components/map/MapCanvas';
import { Pill } from '../../../components/map/markers';
import type { MapView } from '../../../helpers/mapTypes';
import { useTheme } from '../../../theme/useTheme';
import { ZONE_LOOKS, lookOf, type ZoneLook } from '../parts/zoneLook';
import { SYMBOL_SIZE, zonesWithPills } from './zonePills';
import { Flagged, ZoneSymbol } from '../parts/ZoneSymbol';

/** From higher than this many metres to a point, every marker is small. */
const LARGE_SYMBOL_SCALE = 3.5;
const SELECTED_LAYER = 850;

interface OverlayProps {
  zone: LoadingZone;
  look: ZoneLook;
  size: 'small' | 'large' | 'pill' | 'selected';
  /** The stay allowed, on a pill. Unlike leave-by, it seldom changes. */
  figure: string;
  onSelect: (zone: LoadingZone) => void;
}

/** Takes only plain values, so that a minute's tick redraws just the zones that changed. */
const ZoneOverlay = memo(function ZoneOverlay({
  zone,
  look,
  size,
  figure,
  onSelect,
}: OverlayProps) {
  const { tone, icon, layer } = ZONE_LOOKS[look];
  const { solid, onSolid } = useTheme().tones[tone];
  const selected = size === 'selected';
  const flagged = hasNotice(zone);
  const isPill = size === 'pill' || selected;
  return (
    <>
      <MapArea outline={zone.polygon} colour={solid} strong={selected} />
      <MapMarker
        testID={`marker-${zone.id}`}
        point={zoneCentre(zone)}
        look={`${look} ${size} ${figure} ${flagged}`}
        stands={isPill}
        layer={selected ? SELECTED_LAYER : layer}
        onPress={() => onSelect(zone)}
      >
        <Flagged flagged={flagged} flagSize={size === 'small' ? 9 : 14}>
          {isPill ? (
            <Pill
              ground={solid}
              ink={onSolid}
              icon={icon}
              text={figure}
              selected={selected}
            />
          ) : (
            <ZoneSymbol
              look={look}
              size={size === 'small' ? 11 : SYMBOL_SIZE}
            />
          )}
        </Flagged>
        {isPill && <View style={[styles.stem, { backgroundColor: solid }]} />}
      </MapMarker>
    </>
  );
});

interface Props {
  zones: readonly LoadingZone[];
  vehicle: Vehicle;
  at: number;
  view: MapView | null;
  selectedId: string | null;
  /** The best answers to a search, which get their pills first. */
  featuredIds: readonly string[];
  onSelect: (zone: LoadingZone) => void;
}

export function ZoneOverlays({
  zones,
  vehicle,
  at,
  view,
  selectedId,
  featuredIds,
  onSelect,
}: Props): ReactElement[] {
  const pills =
    view && view.metresPerPoint <= LARGE_SYMBOL_SCALE
      ? zonesWithPills(zones, view, selectedId, featuredIds)
      : null;
  const sizeOf = (id: string, isOpen: boolean): OverlayProps['size'] => {
    if (id === selectedId) return 'selected';
    if (!pills) return 'small';
    return isOpen && pills.has(id) ? 'pill' : 'large';
  };
  return zones.map(zone => {
    const status = zoneStatus(zone, vehicle, at);
    const isOpen = status.state === 'open';
    const size = sizeOf(zone.id, isOpen);
    const hasFigure = isOpen && (size === 'pill' || size === 'selected');
    const figure = hasFigure ? formatDuration(minutesAllowed(status, at)) : '';
    return (
      <ZoneOverlay
        key={zone.id}
        zone={zone}
        look={lookOf(status)}
        size={size}
        figure={figure}
        onSelect={onSelect}
      />
    );
  });
}

const styles = StyleSheet.create({
  // Lifts the pill clear of the outline that it points to.
  stem: { alignSelf: 'center', width: 2, height: 16, marginTop: -6 },
});

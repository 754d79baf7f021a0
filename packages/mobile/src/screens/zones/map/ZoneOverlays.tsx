// The zones on the map: every outline, with symbols on some and pills on the few that matter.
import {
  formatDuration,
  hasNotice,
  joinFacts,
  minutesAllowed,
  zoneCentre,
  zoneStatus,
  type LoadingZone,
  type Vehicle,
} from '@sydney-transit/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../../components/Disc';
import { MapArea, MapMarker } from '../../../components/map/MapCanvas';
import { Pill } from '../../../components/map/markers';
import type { MapView } from '../../../helpers/mapTypes';
import { useTheme } from '../../../theme/useTheme';
import { BearingArrow } from '../parts/KerbLines';
import { ZONE_LOOKS, lookOf, type ZoneLook } from '../parts/zoneLook';
import { Flagged, ZoneSymbol } from '../parts/ZoneSymbol';
import { SYMBOL_SIZE, chooseMarkers, isOverview } from './chooseMarkers';
import { Stem } from './DeliveryOverlays';

/** Above the driver's dot, whose halo still shows round the zone that they are in. The chosen zone is above the door's pin too. */
const LAYERS = { symbol: 810, pill: 830, selected: 905 };

interface MarkerProps {
  zone: LoadingZone;
  look: ZoneLook;
  onSelect: (zone: LoadingZone) => void;
}

// These take only plain values, so that a minute's tick redraws just the zones that changed.
const SymbolMarker = memo(function SymbolMarker({
  zone,
  look,
  size,
  onSelect,
}: MarkerProps & { size: number }) {
  const flagged = hasNotice(zone);
  return (
    <MapMarker
      testID={`marker-${zone.id}`}
      point={zoneCentre(zone)}
      look={`${look} ${size} ${flagged}`}
      layer={LAYERS.symbol + ZONE_LOOKS[look].layer}
      onPress={() => onSelect(zone)}
    >
      <Flagged flagged={flagged} flagSize={size * 0.65}>
        <ZoneSymbol look={look} size={size} />
      </Flagged>
    </MapMarker>
  );
});

interface PillProps extends MarkerProps {
  text: string;
  stem: number;
  selected: boolean;
}

const PillMarker = memo(function PillMarker({
  zone,
  look,
  text,
  stem,
  selected,
  onSelect,
}: PillProps) {
  const { tone, icon } = ZONE_LOOKS[look];
  const { solid, onSolid } = useTheme().tones[tone];
  const flagged = hasNotice(zone);
  return (
    <MapMarker
      stands
      testID={`marker-${zone.id}`}
      point={zoneCentre(zone)}
      look={[look, text, stem, selected, flagged].join()}
      layer={LAYERS[selected ? 'selected' : 'pill']}
      onPress={() => onSelect(zone)}
    >
      <Flagged flagged={flagged} flagSize={14}>
        <Pill
          ground={solid}
          ink={onSolid}
          icon={icon}
          text={text}
          selected={selected}
        />
      </Flagged>
      <View style={styles.stem}>
        <Stem length={stem} colour={solid} />
      </View>
    </MapMarker>
  );
});

/** At a pill's foot, the way to drive in. */
const ApproachMarker = memo(function ApproachMarker({
  zone,
  look,
  bearing,
  selected,
  onSelect,
}: MarkerProps & { bearing: number; selected: boolean }) {
  const { colours, tones } = useTheme();
  const edge = tones[ZONE_LOOKS[look].tone].solid;
  return (
    <MapMarker
      testID={`approach-${zone.id}`}
      point={zoneCentre(zone)}
      look={`${look} ${bearing}`}
      layer={LAYERS[selected ? 'selected' : 'pill'] + 1}
      onPress={() => onSelect(zone)}
    >
      <Disc size={SYMBOL_SIZE.large} fill={colours.card} edge={edge}>
        <BearingArrow bearing={bearing} size={16} />
      </Disc>
    </MapMarker>
  );
});

interface Props {
  zones: readonly LoadingZone[];
  vehicle: Vehicle;
  timeFor: (zone: LoadingZone) => number;
  view: MapView | null;
  selectedId: string | undefined;
  numbers: ReadonlyMap<string, string>;
  fullIds: ReadonlySet<string>;
  onSelect: (zone: LoadingZone) => void;
}

export function ZoneOverlays({
  zones,
  vehicle,
  timeFor,
  view,
  selectedId,
  numbers,
  fullIds,
  onSelect,
}: Props): ReactElement[] {
  const { tones } = useTheme();
  const pillIds = new Set([selectedId ?? [], [...numbers.keys()]].flat());
  const markers = view && chooseMarkers(zones, view, [...pillIds]);
  const isHigh = view === null || isOverview(view);
  return zones.flatMap(zone => {
    const { id, polygon } = zone;
    const at = timeFor(zone);
    const status = zoneStatus(zone, vehicle, at);
    const look = fullIds.has(id) ? 'full' : lookOf(status);
    const selected = id === selectedId;
    const area = (
      <MapArea
        key={id}
        outline={polygon}
        colour={tones[ZONE_LOOKS[look].tone].solid}
        strong={selected || isHigh}
      />
    );
    const stem = markers?.pills.get(id);
    const marker = { zone, look, onSelect };
    if (stem !== undefined) {
      const stay =
        selected &&
        status.state === 'open' &&
        formatDuration(minutesAllowed(status, at));
      const text = joinFacts(numbers.get(id), stay);
      const pill = { ...marker, text, stem, selected };
      const bearing = zone.approach?.bearing;
      const arrow =
        bearing !== undefined && markers?.arrows.has(id)
          ? [
              <ApproachMarker
                key={`way ${id}`}
                {...marker}
                bearing={bearing}
                selected={selected}
              />,
            ]
          : [];
      return [area, <PillMarker key={`pill ${id}`} {...pill} />, ...arrow];
    }
    if (!markers?.symbols.has(id)) return area;
    const size = SYMBOL_SIZE[isHigh ? 'small' : 'large'];
    return [
      area,
      <SymbolMarker key={`symbol ${id}`} {...marker} size={size} />,
    ];
  });
}

const styles = StyleSheet.create({
  // Closes the gap that the flag's padding leaves.
  stem: { marginTop: -6 },
});

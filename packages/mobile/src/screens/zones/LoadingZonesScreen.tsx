// Loading zones: one map of the CBD's zones over one sheet, which each mode fills with its scene.
import {
  CBD_BOUNDS,
  boundsCentre,
  formatPoint,
  isInCbd,
  nearestZone,
  toPoint,
  zoneCentre,
  type Bounds,
  type LoadingZone,
  type Point,
} from '@sydney-transit/shared';
import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MapSheet, SheetScroll } from '../../components/map/MapSheet';
import { MyPositionMarker } from '../../components/map/markers';
import { SmallPrint, Text } from '../../components/Text';
import { useFullZoneIds, useKnownZones } from '../../hooks/useKerbs';
import { useLocation } from '../../hooks/useLocation';
import { useMapView } from '../../hooks/useMapView';
import { useNow } from '../../hooks/useNow';
import { useStreets } from '../../hooks/useZones';
import { setStored, useStored } from '../../stores/stored';
import { changeZoneSearch } from '../../stores/zoneSearch';
import { TOUCH_TARGET } from '../../theme/tokens';
import type { ScreenProps } from '../routes';
import { useMoveOn } from './detail/useMoveOn';
import { ZoneDetail } from './detail/ZoneDetail';
import { useDoorScene } from './door/useDoorScene';
import { isOverview } from './map/chooseMarkers';
import { VanMarker, WalkLine } from './map/DeliveryOverlays';
import { useZoneCamera } from './map/useZoneCamera';
import { ZoneOverlays } from './map/ZoneOverlays';
import type { Stage } from './parts/scene';
import { useWalk } from './parts/useWalk';
import { VehicleChoice } from './parts/VehicleChoice';
import { useRunScene } from './run/useRunScene';

/** The map may stray this far (about 300 m), so that it can say why it stops. */
const STRAY_DEGREES = 0.003;
const LIMITS: Bounds = {
  south: CBD_BOUNDS.south - STRAY_DEGREES,
  west: CBD_BOUNDS.west - STRAY_DEGREES,
  north: CBD_BOUNDS.north + STRAY_DEGREES,
  east: CBD_BOUNDS.east + STRAY_DEGREES,
};
const THUMB_REACH = TOUCH_TARGET * 0.7;
/** On a short screen the sheet takes more, so that a zone's buttons are in view. */
const restingShareOf = (height: number): number => (height < 640 ? 0.59 : 0.52);
const NO_NUMBERS = new Map<string, string>();

function FirstQuestion(): ReactElement {
  return (
    <SheetScroll>
      <Text variant="title" role="heading">
        What are you driving?
      </Text>
      <VehicleChoice />
      <SmallPrint>
        It decides how long you may load. You can change it at any time.
      </SmallPrint>
    </SheetScroll>
  );
}

export function LoadingZonesScreen({
  navigation,
}: ScreenProps<'LoadingZones'>): ReactElement {
  const now = useNow();
  const { height } = useWindowDimensions();
  const { zones, resource } = useKnownZones();
  const streets = useStreets();
  const vehicle = useStored('vehicle');
  const stop = useStored('stopTimer');
  const { point: position } = useLocation();
  const [view, setView] = useMapView();
  const [selectedId, setSelectedId] = useState<string>();
  const [recentred, setRecentred] = useState(0);
  const { moveOn, banner: movedOn, dismiss } = useMoveOn(setSelectedId);
  const select = useCallback(
    (zone: LoadingZone | null) => {
      dismiss();
      setSelectedId(zone?.id);
    },
    [dismiss]
  );

  const stage: Stage = {
    zones,
    resource,
    streets,
    // Until the driver has said, no scene is shown.
    vehicle: vehicle ?? 'goodsVehicle',
    now,
    position,
    mapCentre: boundsCentre(view?.bounds ?? CBD_BOUNDS),
    fullIds: useFullZoneIds(now),
    select,
  };
  const doorScene = useDoorScene(stage, navigation);
  const scene = useRunScene(stage, navigation) ?? doorScene;

  const drawn = scene.zones ?? zones;
  const timeFor = ({ id }: LoadingZone): number =>
    scene.arrivals?.get(id) ?? scene.at;
  const selected = zones.find(({ id }) => id === selectedId);
  const delivery = selected ? scene.deliveryFrom(selected) : {};
  const walk = useWalk(streets, zones, selectedId, delivery.door);
  const followed = scene.followsDriver && !selected && position;
  const { frame, showAll } = useZoneCamera({
    zones,
    subject: [
      scene.subject,
      recentred,
      followed && formatPoint(followed),
    ].join(),
    selectedId,
    focus: selected
      ? [zoneCentre(selected), ...(walk?.path.map(toPoint) ?? [])]
      : scene.focus,
    me: position && isInCbd(position) ? position : null,
  });

  // Going back closes an open zone first; a press on the tab leaves outright.
  usePreventRemove(selected !== undefined, ({ data: { action } }) =>
    action.type === 'POP_TO_TOP' ? navigation.dispatch(action) : select(null)
  );
  const tap = (point: Point): void =>
    select(
      view && nearestZone(drawn, point, THUMB_REACH * view.metresPerPoint)
    );
  const showNearMe = (): void => {
    changeZoneSearch({ destination: 'here' });
    setStored('isRunShown', false);
    select(null);
    setRecentred(recentred + 1);
  };
  // With nothing asked, numbers would only hide the whole CBD.
  const isSurveying = view && isOverview(view) && scene.focus.length === 0;
  const openTimer = (): void => navigation.navigate('StopTimer');

  return (
    <MapSheet
      frame={frame}
      limits={LIMITS}
      restingShare={restingShareOf(height)}
      subject={scene.subject}
      onBack={() => navigation.goBack()}
      onPress={vehicle ? tap : undefined}
      onLongPress={scene.onLongPress}
      onViewChange={setView}
      top={
        <>
          {scene.top}
          {!selected && movedOn}
        </>
      }
      buttons={
        <>
          {position && (
            <IconButton
              floating
              icon="locate"
              label="Zones near me"
              onPress={showNearMe}
            />
          )}
          <IconButton
            floating
            icon="expand"
            label="Show the whole CBD"
            onPress={showAll}
          />
        </>
      }
      overlays={
        <>
          {vehicle && (
            <ZoneOverlays
              zones={drawn}
              vehicle={vehicle}
              timeFor={timeFor}
              view={view}
              selectedId={selectedId}
              numbers={isSurveying ? NO_NUMBERS : scene.numbers}
              fullIds={stage.fullIds}
              onSelect={select}
            />
          )}
          {walk && <WalkLine walk={walk} />}
          {scene.overlays}
          {stop && <VanMarker stop={stop} />}
          {position && <MyPositionMarker point={position} />}
        </>
      }
      detail={
        selected && (
          <ZoneDetail
            key={selected.id}
            stage={stage}
            zone={selected}
            at={timeFor(selected)}
            delivery={delivery}
            walk={walk}
            sentOn={movedOn}
            onMoveOn={reason => moveOn(scene, selected, reason)}
            onStopped={() => {
              select(null);
              openTimer();
            }}
            onOpenTimer={openTimer}
          />
        )
      }
    >
      {vehicle ? scene.sheet : <FirstQuestion />}
    </MapSheet>
  );
}

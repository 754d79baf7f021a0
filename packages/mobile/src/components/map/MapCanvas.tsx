// The phone's map: Google's, through react-native-maps.
import { useIsFocused } from '@react-navigation/native';
import {
  boundsCentre,
  metresPerDegreeOfLongitude,
  distanceMetres,
  nearestWithin,
  toPoint,
  type Bounds,
  type Point,
} from '@sydney-transit/shared';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import GoogleMap, {
  Marker,
  PROVIDER_GOOGLE,
  Polygon,
  Polyline,
  type LatLng,
  type MapMarker as MarkerHandle,
  type Region,
} from 'react-native-maps';
import { googleMapStyle } from '../../theme/googleMapStyle';
import { useTheme } from '../../theme/useTheme';
import {
  FRAME_MARGIN,
  GLIDE_MS,
  LIMITED_MIN_ZOOM,
  MAX_ZOOM,
  type MapAreaProps,
  type MapCanvasProps,
  type MapLineProps,
  type MapMarkerProps,
} from '../../helpers/mapTypes';

/** Long enough for a marker's text and icon to be drawn before it is frozen. */
const MARKER_SETTLE_MS = 400;
/** The reported centre and the camera's differ slightly, which must not start a loop. */
const SLACK_METRES = 50;
/** Google measures dashes in metres on iOS and in pixels on Android. */
const DASHES = Platform.select({ ios: [15, 15], default: [4, 20] });
const CENTRED = { x: 0.5, y: 0.5 };
const STANDING = { x: 0.5, y: 1 };
const EDGE_PADDING = {
  top: FRAME_MARGIN,
  right: FRAME_MARGIN,
  bottom: FRAME_MARGIN,
  left: FRAME_MARGIN,
};

const toLatLng = ({ lat, lon }: Point): LatLng => ({
  latitude: lat,
  longitude: lon,
});
const fromLatLng = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lon: longitude,
});

function corners({
  south,
  west,
  north,
  east,
}: Bounds): [northEast: LatLng, southWest: LatLng] {
  return [
    toLatLng({ lat: north, lon: east }),
    toLatLng({ lat: south, lon: west }),
  ];
}

function toRegion(bounds: Bounds): Region {
  return {
    ...toLatLng(boundsCentre(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Bounds {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

/** Where the map last came to rest, and the frame that it had been given. */
interface Camera {
  frame: Bounds;
  region: Region;
}

/** Android rebuilds a covered map from an old camera, and leaks its renderer. */
export function MapCanvas(props: MapCanvasProps): ReactElement | null {
  const camera = useRef<Camera>(null);
  const isCovered = !useIsFocused() && Platform.OS === 'android';
  return isCovered ? null : <MountedMap {...props} camera={camera} />;
}

function MountedMap({
  camera,
  frame,
  insets,
  limits,
  onPress,
  onLongPress,
  onViewChange,
  children,
}: MapCanvasProps & { camera: RefObject<Camera | null> }): ReactElement {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const map = useRef<GoogleMap>(null);
  const [ready, setReady] = useState(false);
  const [left] = useState(camera.current);
  const style = useMemo(() => googleMapStyle(theme), [theme]);

  const settle = (region: Region): void => {
    camera.current = { frame, region };
    const centre = fromLatLng(region);
    // The library's setMapBoundaries does nothing on the new architecture.
    if (limits) {
      const held = nearestWithin(limits, centre);
      if (distanceMetres(centre, held) > SLACK_METRES)
        map.current?.animateCamera({ center: toLatLng(held) });
    }
    onViewChange?.({
      bounds: toBounds(region),
      metresPerPoint:
        (region.longitudeDelta * metresPerDegreeOfLongitude(centre.lat)) /
        width,
    });
  };

  useEffect(() => {
    if (!ready) return;
    if (left?.frame === frame) map.current?.animateToRegion(left.region, 0);
    else
      map.current?.fitToCoordinates(corners(frame), {
        edgePadding: EDGE_PADDING,
      });
  }, [ready, frame, left]);

  return (
    <GoogleMap
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={style}
      initialRegion={left?.region ?? toRegion(frame)}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      minZoomLevel={limits ? LIMITED_MIN_ZOOM : undefined}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress?.(fromLatLng(nativeEvent.coordinate));
      }}
      onPoiClick={({ nativeEvent }) =>
        onPress?.(fromLatLng(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) =>
        onLongPress?.(fromLatLng(nativeEvent.coordinate))
      }
      onRegionChangeComplete={settle}
    >
      {children}
    </GoogleMap>
  );
}

export const MapArea = memo(function MapArea({
  outline,
  colour,
  strong,
}: MapAreaProps) {
  return (
    <Polygon
      coordinates={outline.map(toPoint).map(toLatLng)}
      strokeColor={colour}
      strokeWidth={strong ? 4 : 1.5}
      fillColor={`${colour}66`}
    />
  );
});

export const MapLine = memo(function MapLine({
  points,
  colour,
  dotted,
}: MapLineProps) {
  return (
    <Polyline
      coordinates={points.map(toPoint).map(toLatLng)}
      strokeColor={colour}
      strokeWidth={dotted ? 4 : 5}
      lineDashPattern={dotted ? DASHES : undefined}
    />
  );
});

export function MapMarker({
  point,
  look,
  label,
  onPress,
  glides,
  stands,
  layer,
  testID,
  children,
}: MapMarkerProps): ReactElement {
  const { dark } = useTheme();
  const { lat, lon } = point;
  const marker = useRef<MarkerHandle>(null);
  const target = useRef(point);
  const [resting, setResting] = useState(point);

  // Google copies a marker's view to a bitmap on every frame while it tracks it.
  const wanted = `${look} ${dark}`;
  const [drawn, setDrawn] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(wanted), MARKER_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  useEffect(() => {
    if (!glides) return;
    const next = { lat, lon };
    if (distanceMetres(target.current, next) > 0)
      marker.current?.animateMarkerToCoordinate(toLatLng(next), GLIDE_MS);
    target.current = next;
    // Android puts a marker back at its `coordinate` when its screen returns.
    const timer = setTimeout(() => setResting(next), GLIDE_MS);
    return () => clearTimeout(timer);
  }, [glides, lat, lon]);

  return (
    <Marker
      ref={marker}
      testID={testID}
      coordinate={toLatLng(glides ? resting : point)}
      anchor={stands ? STANDING : CENTRED}
      zIndex={layer}
      accessibilityLabel={label}
      tracksViewChanges={drawn !== wanted}
      onPress={onPress}
    >
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

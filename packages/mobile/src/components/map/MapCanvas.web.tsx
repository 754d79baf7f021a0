// The preview's map: MapLibre, with no tile service.
import {
  metresPerDegreeOfLongitude,
  nearestWithin,
  type Bounds,
  type Point,
} from '@sydney-transit/shared';
import {
  LngLat,
  Map as LibreMap,
  setWorkerCount,
  setWorkerUrl,
  type MapOptions,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTheme } from '../../theme/useTheme';
import {
  FRAME_MARGIN,
  LIMITED_MIN_ZOOM,
  MAX_ZOOM,
  type MapCanvasProps,
  type MapView,
} from '../../helpers/mapTypes';
import { onLongPress as watchLongPress } from './web/longPress';
import { MapCredit } from './web/MapCredit';
import { MapContext, Shapes, type MapParts } from './web/shapes';
import { mapStyle, paintMap, setSourceData } from './web/style';
import { useBasemap } from './web/useBasemap';

export { MapMarker } from './web/MapMarker';
export { MapArea, MapLine } from './web/shapes';

setWorkerUrl(workerUrl);
// One for each source, so that the zones never wait for the base map.
setWorkerCount(2);

/** MapLibre's world is twice as wide as Google's at the same zoom. */
const ZOOM_SHIFT = 1;

const toPoint = ({ lat, lng }: LngLat): Point => ({ lat, lon: lng });

function heldTo(limits: Bounds): MapOptions['transformConstrain'] {
  return (centre, zoom) => {
    const { lat, lon } = nearestWithin(limits, toPoint(centre));
    return {
      center: new LngLat(lon, lat),
      zoom: Math.min(
        MAX_ZOOM - ZOOM_SHIFT,
        Math.max(LIMITED_MIN_ZOOM - ZOOM_SHIFT, zoom)
      ),
    };
  };
}

function viewOf(map: LibreMap): MapView {
  const { top = 0, bottom = 0 } = map.getPadding();
  const { clientWidth, clientHeight } = map.getContainer();
  const { lat: north, lng: west } = map.unproject([0, top]);
  const { lat: south, lng: east } = map.unproject([
    clientWidth,
    clientHeight - bottom,
  ]);
  return {
    bounds: { south, west, north, east },
    metresPerPoint:
      ((east - west) * metresPerDegreeOfLongitude(north)) / clientWidth,
  };
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { frame, insets, limits, children } = props;
  const theme = useTheme();
  const basemap = useBasemap();
  const container = useRef<HTMLDivElement>(null);
  const hasFramed = useRef(false);
  const [parts, setParts] = useState<MapParts | null>(null);
  const latest = useEffectEvent(() => ({ ...props, theme }));

  useLayoutEffect(() => {
    if (!container.current) return;
    const map = new LibreMap({
      container: container.current,
      style: mapStyle(latest().theme),
      maxZoom: MAX_ZOOM - ZOOM_SHIFT,
      transformConstrain: limits && heldTo(limits),
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();
    const wasLongPress = watchLongPress(map, at =>
      latest().onLongPress?.(toPoint(at))
    );
    map.on('click', ({ lngLat }) => {
      if (!wasLongPress()) latest().onPress?.(toPoint(lngLat));
    });
    map.on('moveend', () => {
      if (hasFramed.current) latest().onViewChange?.(viewOf(map));
    });
    map.once('style.load', () => setParts({ map, shapes: new Shapes(map) }));
    return () => map.remove();
  }, [limits]);

  useEffect(() => {
    if (parts && basemap) setSourceData(parts.map, 'basemap', basemap);
  }, [parts, basemap]);

  useEffect(() => {
    if (parts) paintMap(parts.map, theme);
  }, [parts, theme]);

  useEffect(() => {
    parts?.map.setPadding({
      top: insets.top,
      bottom: insets.bottom,
      left: 0,
      right: 0,
    });
  }, [parts, insets.top, insets.bottom]);

  useEffect(() => {
    if (!parts) return;
    const duration = hasFramed.current ? 350 : 0;
    hasFramed.current = true;
    parts.map.fitBounds([frame.west, frame.south, frame.east, frame.north], {
      padding: FRAME_MARGIN,
      linear: true,
      duration,
    });
  }, [parts, frame]);

  return (
    <div
      ref={container}
      data-testid="map"
      style={{ position: 'absolute', inset: 0, zIndex: 0 }}
    >
      {parts && <MapContext value={parts}>{children}</MapContext>}
      {basemap?.attribution && (
        <MapCredit text={basemap.attribution} bottom={insets.bottom} />
      )}
    </div>
  );
}

// A marker on the preview's map: React content inside a MapLibre marker.
import { Marker } from 'maplibre-gl';
import {
  use,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { GLIDE_MS, type MapMarkerProps } from '../../../helpers/mapTypes';
import { MapContext } from './shapes';

/** Returns the function that stops the glide. */
function glide(marker: Marker, lat: number, lon: number): () => void {
  const from = marker.getLngLat();
  const startedAt = performance.now();
  let request = 0;
  const step = (): void => {
    const done = Math.min(1, (performance.now() - startedAt) / GLIDE_MS);
    marker.setLngLat([
      from.lng + (lon - from.lng) * done,
      from.lat + (lat - from.lat) * done,
    ]);
    if (done < 1) request = requestAnimationFrame(step);
  };
  if (from.lat !== lat || from.lng !== lon) step();
  return () => cancelAnimationFrame(request);
}

export function MapMarker({
  point: { lat, lon },
  label,
  onPress,
  glides,
  stands,
  layer = 0,
  testID,
  children,
}: MapMarkerProps): ReactElement {
  const map = use(MapContext)?.map;
  const [marker] = useState(() =>
    new Marker({ element: document.createElement('div') }).setLngLat([lon, lat])
  );
  const element = marker.getElement();
  const press = useEffectEvent(() => onPress?.());
  // An unlabelled marker lets the tap through to the map, which knows what is nearest.
  const isButton = label !== undefined && onPress !== undefined;

  useEffect(() => {
    if (!map) return;
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    if (glides) return glide(marker, lat, lon);
    marker.setLngLat([lon, lat]);
  }, [marker, glides, lat, lon]);

  useEffect(() => {
    element.role = isButton ? 'button' : 'img';
    element.ariaLabel = label ?? null;
    element.ariaHidden = String(label === undefined);
    element.tabIndex = isButton ? 0 : -1;
    element.style.pointerEvents = isButton ? 'auto' : 'none';
    element.style.zIndex = String(layer);
    if (testID) element.dataset.testid = testID;
    element.onkeydown = ({ key }) => {
      if (key === 'Enter') press();
    };
    element.onclick = event => {
      event.stopPropagation();
      press();
    };
  }, [element, isButton, label, layer, testID]);

  return createPortal(
    <div
      style={{
        pointerEvents: 'none',
        translate: stands ? '0 -50%' : undefined,
      }}
    >
      {' '}
      <View>{children}</View>
    </div>,
    element
  );
}

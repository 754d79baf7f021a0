// A long press on the preview's map, which MapLibre has no event for.
import type {
  LngLat,
  Map as LibreMap,
  MapMouseEvent,
  MapTouchEvent,
} from 'maplibre-gl';

const HOLD_MS = 500;
const SLACK_POINTS = 8;

/** Returns a test of whether the latest press was a long one. */
export function onLongPress(
  map: LibreMap,
  handle: (at: LngLat) => void
): () => boolean {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let held = false;
  let start: MapMouseEvent['point'] | undefined;
  const cancel = (): void => clearTimeout(timer);
  const begin = ({ lngLat, point }: MapMouseEvent | MapTouchEvent): void => {
    cancel();
    start = point;
    held = false;
    timer = setTimeout(() => {
      held = true;
      handle(lngLat);
    }, HOLD_MS);
  };
  // The map starts moving only at its next frame, which can come after the hold.
  const stray = ({ point }: MapMouseEvent | MapTouchEvent): void => {
    if (start && start.dist(point) > SLACK_POINTS) cancel();
  };
  map.on('mousemove', stray);
  map.on('touchmove', stray);
  map.on('mousedown', begin);
  map.on('touchstart', begin);
  for (const event of [
    'mouseup',
    'touchend',
    'touchcancel',
    'movestart',
    'remove',
  ] as const)
    map.on(event, cancel);
  return () => held;
}

// A long press on the preview's map, which MapLibre has no event for.
import type {
  LngLat,
  Map as LibreMap,
  MapMouseEvent,
  MapTouchEvent,
} from 'maplibre-gl';

const HOLD_MS = 500;

/** Returns a test of whether the latest press was a long one. */
export function onLongPress(
  map: LibreMap,
  handle: (at: LngLat) => void
): () => boolean {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let held = false;
  const cancel = (): void => clearTimeout(timer);
  const begin = ({ lngLat }: MapMouseEvent | MapTouchEvent): void => {
    cancel();
    held = false;
    timer = setTimeout(() => {
      held = true;
      handle(lngLat);
    }, HOLD_MS);
  };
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

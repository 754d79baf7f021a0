// The map's interface, which the phone's map and the preview's both implement.
import type { Bounds, LatLon, Point } from '@sydney-transit/shared';
import type { ReactNode } from 'react';

export interface MapView {
  /** The part of the map that nothing covers. */
  bounds: Bounds;
  /** The ground that one point of the screen spans. */
  metresPerPoint: number;
}

export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapCanvasProps {
  /** The camera moves to show this whenever it is a new object. */
  frame: Bounds;
  /** How much of the map other things cover. */
  insets: MapInsets;
  /** Keeps the map's centre inside this, at a zoom where it fills the screen. */
  limits?: Bounds;
  onPress?: (point: Point) => void;
  onLongPress?: (point: Point) => void;
  /** Called once the map is ready, and each time that it comes to rest. */
  onViewChange?: (view: MapView) => void;
  /** `MapArea`, `MapLine` and `MapMarker`. */
  children?: ReactNode;
}

export interface MapAreaProps {
  outline: readonly LatLon[];
  /** `#RRGGBB`; the inside is a paler shade of it. */
  colour: string;
  strong?: boolean;
}

export interface MapLineProps {
  points: readonly LatLon[];
  colour: string;
  dotted?: boolean;
}

export interface MapMarkerProps {
  point: Point;
  /** Must change whenever `children` look different: the phone redraws on it. */
  look: string;
  /** Without a label, screen readers skip the marker. */
  label?: string;
  onPress?: () => void;
  /** Slides to each new point instead of jumping. */
  glides?: boolean;
  /** Stands above the point instead of being centred on it. */
  stands?: boolean;
  /** Higher layers draw on top. */
  layer?: number;
  testID?: string;
  children: ReactNode;
}

export const FRAME_MARGIN = 36;
export const GLIDE_MS = 1500;
export const MAX_ZOOM = 20;
/** At the Google zoom levels of a 256-point world. */
export const LIMITED_MIN_ZOOM = 12.5;

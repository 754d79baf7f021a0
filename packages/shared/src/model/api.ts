// The envelope around every reply of the backend.
import type { TransitMode } from './transit';

/** ISO 8601 with an offset or `Z`. */
export type IsoTime = string;

export const DATA_SOURCES = [
  'live',
  'scheduled',
  'published',
  'sample',
] as const;
export type DataSource = (typeof DATA_SOURCES)[number];

export interface Meta {
  updatedAt: IsoTime;
  source: DataSource;
  /** A live feed that this reply relies on is failing. */
  liveUnavailable?: boolean;
  /** The point asked about is outside the loading zones' area. */
  outsideCbd?: boolean;
  /** Of a board: every mode that leaves its stop. */
  modes?: TransitMode[];
  /** Sentences for the user: why a list is empty, or what it leaves out. */
  notices?: string[];
}

export interface Envelope<Data> {
  data: Data;
  meta: Meta;
}

export interface ErrorBody {
  error: { code: string; message: string };
}

export const INSTALL_ID_HEADER = 'X-Install-Id';

/** Set on every reply of the stand-in, whose zones alone are not samples. */
export const STAND_IN_HEADER = 'X-Stand-In';

export const MAX_SEARCH_LENGTH = 200;

// The zones in force: the bundled data, under whatever has been imported.
import {
  approachTo,
  type IsoTime,
  type LoadingZone,
} from '@sydney-transit/shared';
import bundledEditionFile from '../../../assets/zones.json';
import bundledCorrectionsFile from '../../../assets/zonesCorrections.json';
import { StoredJson } from '../files/storedJson';
import { bundledStreets } from '../streets/bundledStreets';
import { applyCorrections } from './applyCorrections';
import {
  CORRECTIONS_FORMAT,
  EDITION_FORMAT,
  type Correction,
  type Corrections,
  type Edition,
} from './formats';

export const BUNDLED_EDITION = EDITION_FORMAT.schema.parse(
  bundledEditionFile.content
);
export const BUNDLED_CORRECTIONS = CORRECTIONS_FORMAT.schema.parse(
  bundledCorrectionsFile.content
).corrections;

export interface ZoneData {
  edition: Edition;
  /** The operator's; null if there are none. */
  imported: Corrections | null;
  /** The bundled ones, then the operator's. */
  corrections: Correction[];
  zones: LoadingZone[];
  updatedAt: IsoTime;
}

function combine(edition: Edition, imported: Corrections | null): ZoneData {
  const corrections = [
    ...BUNDLED_CORRECTIONS,
    ...(imported?.corrections ?? []),
  ];
  return {
    edition,
    imported,
    corrections,
    zones: applyCorrections(edition.kerbs, corrections).map(zone => ({
      ...zone,
      approach: approachTo(bundledStreets(), zone),
    })),
    updatedAt:
      imported && imported.updatedAt > edition.updatedAt
        ? imported.updatedAt
        : edition.updatedAt,
  };
}

export class ZoneStore {
  readonly editionFile: StoredJson<Edition>;
  readonly correctionsFile: StoredJson<Corrections>;
  private last: ZoneData | null = null;

  constructor(dataDir: string) {
    this.editionFile = new StoredJson(dataDir, EDITION_FORMAT);
    this.correctionsFile = new StoredJson(dataDir, CORRECTIONS_FORMAT);
  }

  /** The same object until either file changes. */
  read(): ZoneData {
    const edition = this.editionFile.read() ?? BUNDLED_EDITION;
    const imported = this.correctionsFile.read();
    if (this.last?.edition !== edition || this.last.imported !== imported)
      this.last = combine(edition, imported);
    return this.last;
  }
}

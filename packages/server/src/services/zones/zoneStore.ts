// The zones in force: the bundled data, under whatever has been imported.
import type { Correction, IsoTime, LoadingZone } from '@sydney-transit/shared';
import bundledEditionFile from '../../../assets/zones.json';
import bundledCorrectionsFile from '../../../assets/zonesCorrections.json';
import { StoredJson } from '../files/storedJson';
import { applyCorrections } from './applyCorrections';
import {
  CORRECTIONS_FORMAT,
  EDITION_FORMAT,
  type Corrections,
  type Edition,
  type Kerb,
} from './formats';

export const BUNDLED_EDITION = EDITION_FORMAT.schema.parse(
  bundledEditionFile.content
);
export const { corrections: BUNDLED_CORRECTIONS, added: BUNDLED_ADDED } =
  CORRECTIONS_FORMAT.schema.parse(bundledCorrectionsFile.content);

export interface ZoneData {
  edition: Edition;
  /** The operator's; null if there are none. */
  imported: Corrections | null;
  /** The bundled ones, then the operator's; likewise `added`. */
  corrections: Correction[];
  added: Kerb[];
  zones: LoadingZone[];
  updatedAt: IsoTime;
}

function combine(edition: Edition, imported: Corrections | null): ZoneData {
  const corrections = [
    ...BUNDLED_CORRECTIONS,
    ...(imported?.corrections ?? []),
  ];
  const added = [...BUNDLED_ADDED, ...(imported?.added ?? [])];
  return {
    edition,
    imported,
    corrections,
    added,
    zones: applyCorrections(edition.kerbs, added, corrections),
    updatedAt:
      imported && imported.updatedAt > edition.updatedAt
        ? imported.updatedAt
        : edition.updatedAt,
  };
}

let bundled: ZoneData | undefined;

export class ZoneStore {
  readonly editionFile: StoredJson<Edition>;
  readonly correctionsFile: StoredJson<Corrections>;
  private last: ZoneData | null = null;

  constructor(dataDir: string) {
    this.editionFile = new StoredJson(dataDir, EDITION_FORMAT);
    this.correctionsFile = new StoredJson(dataDir, CORRECTIONS_FORMAT);
  }

  /** The same object until either file changes. Throws if one is damaged. */
  read(): ZoneData {
    return this.combined(this.editionFile.read(), this.correctionsFile.read());
  }

  /** Like `read`, but a damaged file gives its last sound content, if any. */
  readWhatIsSound(): ZoneData {
    const { editionFile, correctionsFile, last } = this;
    const soundOr = <Content>(
      file: StoredJson<Content>,
      before: Content | null = null
    ): Content | null =>
      file.readIfSound() ?? (file.problems().length > 0 ? before : null);
    return this.combined(
      soundOr(editionFile, last?.edition),
      soundOr(correctionsFile, last?.imported)
    );
  }

  problems(): string[] {
    return [...this.editionFile.problems(), ...this.correctionsFile.problems()];
  }

  private combined(
    stored: Edition | null,
    imported: Corrections | null
  ): ZoneData {
    const edition = stored ?? BUNDLED_EDITION;
    if (edition === BUNDLED_EDITION && !imported)
      this.last = bundled ??= combine(edition, null);
    else if (this.last?.edition !== edition || this.last.imported !== imported)
      this.last = combine(edition, imported);
    return this.last;
  }
}

// The zones in force: the bundled data, under whatever has been imported.
import type { Correction, IsoTime, LoadingZone } from '@sydney-transit/shared';
import bundledEditionFile from '../../../assets/zones.json';
import bundledCorrectionsFile from '../../../assets/zonesCorrections.json';
import { LastGood } from '../files/lastGood';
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

const CORRECTIONS_UNREAD =
  "The operator's corrections could not be read, so a zone may be gone or have other hours. Check the sign.";
const EDITION_UNREAD =
  'The latest zones could not be read, so these may be out of date. Check the sign.';

let bundled: ZoneData | undefined;

export class ZoneStore {
  readonly editionFile: StoredJson<Edition>;
  readonly correctionsFile: StoredJson<Corrections>;
  private readonly edition: LastGood<Edition>;
  private readonly corrections: LastGood<Corrections>;
  private last: ZoneData | null = null;

  constructor(dataDir: string) {
    this.editionFile = new StoredJson(dataDir, EDITION_FORMAT);
    this.correctionsFile = new StoredJson(dataDir, CORRECTIONS_FORMAT);
    this.edition = new LastGood(this.editionFile);
    this.corrections = new LastGood(this.correctionsFile);
  }

  /** The same object until either file changes. Throws if one is damaged. */
  read(): ZoneData {
    for (const file of [this.editionFile, this.correctionsFile]) file.read();
    return this.readWhatIsSound();
  }

  /** Like `read`, but a damaged file gives its last good content, if any. */
  readWhatIsSound(): ZoneData {
    return this.combined(this.edition.read(), this.corrections.read());
  }

  /** What a driver must be told of the zones last read. */
  notices(): string[] {
    return [
      ...(this.corrections.isLost ? [CORRECTIONS_UNREAD] : []),
      ...(this.edition.isLost ? [EDITION_UNREAD] : []),
    ];
  }

  problems(): string[] {
    return [...this.edition.problems(), ...this.corrections.problems()];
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

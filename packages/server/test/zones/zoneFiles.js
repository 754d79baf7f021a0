// Writes the files that an operator imports, and reads back what is served.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { proposalOf } from '@sydney-transit/shared';
import { importCorrections } from '../../src/jobs/importCorrections';
import { BUNDLED_EDITION, ZoneStore } from '../../src/services/zones/zoneStore';
import { scratchDir } from '../support/scratch';

export function fileOf(content) {
  const file = path.join(scratchDir(), 'download');
  writeFileSync(file, content);
  return file;
}

export const bundledKerb = number =>
  BUNDLED_EDITION.kerbs.find(({ id }) => id === `loading-${number}`);

/** A bundled zone in TfNSW's format, under another number. */
export function esriFeature(
  number,
  { move = corner => corner, ...attributes } = {}
) {
  const { street, side, crossStreets, polygon } = bundledKerb(number);
  const ring = polygon.map(move).map(([lat, lon]) => [lon, lat]);
  return {
    attributes: {
      OBJECTID: number + 1,
      STREET: street,
      SIDE: side.toLowerCase(),
      BETWEEN_: crossStreets,
      HRS_OPERATION_WEEKDAY: '600-1800 Mon-Fri',
      HRS_OPERATION_WEEKEND: '0600-1000 Sat',
      SPACES_AVAILABLE: 2,
      ...attributes,
    },
    geometry: { rings: [[...ring, ring[0]]] },
  };
}

export const zonesFile = (...features) => fileOf(JSON.stringify({ features }));

export const correct = (job, ...rows) =>
  importCorrections(
    fileOf(['zone_id,effect,sign,date,source', ...rows].join('\n')),
    job
  );

export const served = ({ dataDir }) => new ZoneStore(dataDir).read().zones;
/** Those of the edition, without the proposed ones. */
export const listed = job => served(job).filter(zone => !proposalOf(zone));
export const servedZone = (job, number) =>
  served(job).find(({ id }) => id === `loading-${number}`);
export const readingKinds = zone => zone.readings.map(({ kind }) => kind);

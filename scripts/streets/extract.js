// Reads an OpenStreetMap extract with osmium.
import { execFileSync } from 'node:child_process';

export const OSM_CREDIT =
  '© OpenStreetMap contributors, under the Open Database Licence (ODbL) 1.0: openstreetmap.org/copyright';

const osmium = (...args) =>
  execFileSync('osmium', args, { encoding: 'utf8', maxBuffer: 2 ** 30 });

/** GeoJSON features of one kind; a way's properties include `@id` and `@way_nodes`. */
export function readFeatures(file, geometryType) {
  return JSON.parse(
    osmium(
      'export',
      file,
      '--output-format=geojson',
      `--geometry-types=${geometryType}`,
      '--attributes=id,way_nodes'
    )
  ).features;
}

/** Those that turn at a node. One that holds only at peak hours is kept. */
export function readTurnRestrictions(file) {
  return osmium('tags-filter', file, 'r/type=restriction', '-R', '-f', 'opl')
    .split('\n')
    .flatMap(line => {
      const kind = /restriction(?::conditional)?=(no|only)_/.exec(line)?.[1];
      const [from, via, to] = [/w(\d+)@from/, /n(\d+)@via/, /w(\d+)@to/].map(
        member => Number(member.exec(line)?.[1])
      );
      return kind && from && via && to ? { kind, from, via, to } : [];
    });
}

/** The day that the extract was taken, as an ISO time. */
export function readTimestamp(file) {
  const stamp = osmium('fileinfo', file, '--get=header.option.timestamp');
  return new Date(stamp.trim()).toISOString();
}

// The GTFS-Realtime decoder, on awkward messages and on every recorded feed.
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { compileRaw } from 'pbf/compile';
import { resolve } from 'pbf/resolve';
import { describe, expect, test } from 'vitest';
import {
  hasReferenceData,
  referenceFile,
} from '../../server/test/support/testApi';
import { encodeFeed, entitiesOf, readFeedTimestamp } from '../src';

const source = name =>
  fileURLToPath(new URL(`../src/realtime/${name}`, import.meta.url));

test('the generated code is that of the .proto', () => {
  const withoutVersion = code => code.slice(code.indexOf('\n'));
  expect(
    withoutVersion(readFileSync(source('generated/gtfsRealtime.js'), 'utf8'))
  ).toBe(withoutVersion(compileRaw(resolve(source('gtfsRealtime.proto')))));
});

test('a delay of zero differs from no delay', () => {
  const stops = [{ arrival: { delay: 0 } }, { arrival: { time: 5 } }];
  const [{ tripUpdate }] = entitiesOf(
    encodeFeed(0, [{ tripUpdate: { stops } }])
  );
  expect(tripUpdate.stops.map(stop => Boolean(stop.arrival.hasDelay))).toEqual([
    true,
    false,
  ]);
});

test("TfNSW's number in field 6 is skipped, as is the standard's message", () => {
  const nested = (field, ...bytes) => [field * 8 + 2, bytes.length, ...bytes];
  const stop = (id, ...field6) =>
    nested(2, ...field6, ...nested(4, id.charCodeAt(0)));
  const update = nested(
    3,
    ...stop('A', 6 * 8, 3),
    ...stop('B', ...nested(6, ...nested(1, 66)))
  );
  const [{ tripUpdate }] = entitiesOf(
    Uint8Array.of(...encodeFeed(0, []), ...nested(2, ...update))
  );
  expect(tripUpdate.stops.map(({ stopId }) => stopId)).toEqual(['A', 'B']);
});

test('a message that is cut off, or is not one, is refused', () => {
  const bytes = encodeFeed(0, [{ id: 'a long enough id' }]);
  for (const garbage of [
    bytes.slice(0, -3),
    Buffer.from('<html>'),
    Buffer.of(),
  ])
    expect(() => [...entitiesOf(garbage)]).toThrow();
});

describe.skipIf(!hasReferenceData)('recorded feeds', () => {
  const folder = referenceFile('transit/realtime');
  const read = name => {
    const bytes = readFileSync(`${folder}/${name}`);
    return name.endsWith('.gz') ? gunzipSync(bytes) : bytes;
  };

  test('every one decodes', () => {
    const names = readdirSync(folder, { recursive: true }).filter(
      name => name.includes('.pb') && !name.includes('alerts')
    );
    expect(names.length).toBeGreaterThan(0);
    for (const name of names) {
      const bytes = read(name);
      let count = 0;
      for (const { tripUpdate, vehicle } of entitiesOf(bytes))
        if (tripUpdate ?? vehicle) count++;
      expect(count, name).toBeGreaterThan(0);
      const recordedOn = Date.parse(`${name.slice(0, 10)}T12:00+10:00`);
      expect(
        Math.abs(readFeedTimestamp(bytes) - recordedOn),
        name
      ).toBeLessThan(43_200_000);
    }
  });

  test('the train capture has the relationships that were counted in it', () => {
    const counts = {};
    for (const { tripUpdate } of entitiesOf(
      read('2026-06-11/tripupdates_sydneytrains.pb')
    )) {
      const { relationship } = tripUpdate.trip;
      counts[relationship] = (counts[relationship] ?? 0) + 1;
    }
    expect(counts).toEqual({ 0: 438, 1: 3, 3: 19, 5: 100 });
  });

  test('269 of 2,131 buses are still on their prior trip', () => {
    const buses = [...entitiesOf(read('2026-06-11/vehiclepos_buses.pb'))];
    expect(buses).toHaveLength(2131);
    expect(
      buses.filter(bus => bus.vehicle.vehicle.tfnsw?.performingPriorTrip)
    ).toHaveLength(269);
  });
});

// DELETE /push/{installId}, and what the relay's file holds.
import { createHash } from 'node:crypto';
import { cpSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDir } from '../support/scratch';
import { importFeeds } from '../support/gtfs';
import { openApi } from '../support/testApi';
import { NETWORK, T1, feedOfLines, phoneOn } from './alertsApi';

async function openRelay(options) {
  const api = await openApi({
    dataDir: await importFeeds({ test: NETWORK }),
    ...options,
  });
  onTestFinished(api.close);
  return api;
}

const hashOf = text => createHash('sha256').update(text).digest();
const bytesIn = dir =>
  Buffer.concat(
    readdirSync(dir)
      .filter(name => name.startsWith('relay'))
      .map(name => readFileSync(path.join(dir, name)))
  );

test("only the token's holder can delete, which ends its waiting poll", async () => {
  const api = await openRelay();
  const phone = await phoneOn(api).follow(T1);
  const other = await phoneOn(api).follow(T1);
  const waiting = phone.poll();
  for (const token of [null, other.token])
    expect((await phone.unregister({ token })).status).toBe(401);
  expect(await phone.unregister()).toEqual({ status: 204 });
  expect((await waiting).status).toBe(401);
  expect(await phone.unregister()).toEqual({ status: 204 });
  expect((await other.register([T1])).data.pushToken).toBe(other.token);
});

test('the file never holds an id or a token, and keeps no trace of the deleted', async () => {
  const routes = Array.from({ length: 150 }, (_, i) => `only-${i}-follows`);
  const dataDir = await importFeeds({ test: feedOfLines(routes) });
  const api = await openRelay({ dataDir });
  const phones = [];
  for (const route of routes)
    phones.push(await phoneOn(api).follow(`TEST:${route}`));
  const tracesOf = (bytes, { id, token }, i) =>
    [id, token, hashOf(id), hashOf(token), `only-${i}-follows`].map(trace =>
      bytes.includes(trace)
    );
  const isDeleted = i => i % 3 !== 0;
  for (const [i, phone] of phones.entries())
    if (isDeleted(i)) await phone.unregister();

  const bytes = bytesIn(api.dataDir);
  phones.forEach((phone, i) => {
    const kept = !isDeleted(i);
    expect(tracesOf(bytes, phone, i)).toEqual([false, false, kept, kept, kept]);
  });
  expect(api.logged.join()).not.toContain(phones[1].id);
});

test('what was acknowledged is in the files of a server that never closed them', async () => {
  const api = await openRelay();
  const [kept, deleted] = [phoneOn(api), phoneOn(api)];
  await deleted.follow(T1);
  await deleted.unregister();
  await kept.follow(T1);
  const dataDir = scratchDir();
  cpSync(api.dataDir, dataDir, { recursive: true });

  api.url = (await openRelay({ dataDir })).url;
  expect((await kept.register([T1])).data.pushToken).toBe(kept.token);
  expect((await deleted.poll()).status).toBe(401);
});

// A damaged or unwritable relay or quota file never stops the server.
import { readFileSync, readdirSync, statSync, truncateSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { T1, notice, openAlertsApi, phoneOn } from '../alerts/alertsApi';

const problemsOf = async api => (await api.get('/health')).body.data.problems;

test.each(['relay.sqlite', 'tfnsw-quota.sqlite'])(
  '%s cut in half is kept aside and named, and a new one is used',
  async name => {
    const api = await openAlertsApi();
    await phoneOn(api).follow(T1);
    const file = path.join(api.dataDir, name);
    let cut;
    await api.restart(() => {
      truncateSync(file, statSync(file).size / 2);
      cut = readFileSync(file);
    });
    const aside = readdirSync(api.dataDir).find(other =>
      other.startsWith(`${name}.damaged`)
    );
    expect(readFileSync(path.join(api.dataDir, aside))).toEqual(cut);
    const problems = await problemsOf(api);
    expect(problems).toEqual([expect.stringContaining(`kept as ${aside}`)]);
    expect(api.notes).toContain(problems[0]);

    const phone = await phoneOn(api).follow(T1);
    await api.publish([notice('New')]);
    expect(await phone.nextTitles()).toEqual(['New']);
  }
);

test('a file of another version is named and left as it is, and memory stands in', async () => {
  const api = await openAlertsApi();
  const file = path.join(api.dataDir, 'relay.sqlite');
  await api.restart(() =>
    new Database(file).exec('PRAGMA user_version = 7').close()
  );
  const bytes = readFileSync(file);
  expect(await problemsOf(api)).toEqual([
    expect.stringMatching(
      /^relay.sqlite .* format 7, and this program reads 1/
    ),
  ]);
  const phone = await phoneOn(api).follow(T1);
  // The file may still hold an earlier registration of this phone.
  expect((await phone.unregister()).status).toBe(503);
  expect(readFileSync(file)).toEqual(bytes);
});

test('when the disk fills, feeds and alerts go on, and the quota is still counted', async () => {
  const api = await openAlertsApi();
  const phone = await phoneOn(api).follow(T1);
  const statements = Object.getPrototypeOf(new Database().prepare('SELECT 1'));
  const { run } = statements;
  const full = vi.spyOn(statements, 'run').mockImplementation(function (
    ...given
  ) {
    if (this.database.memory) return run.apply(this, given);
    throw new Database.SqliteError('database or disk is full', 'SQLITE_FULL');
  });
  onTestFinished(() => full.mockRestore());

  await api.publish([notice('New')]);
  expect(await phone.nextTitles()).toEqual(['New']);
  expect((await phoneOn(api).register([T1])).status).toBe(503);
  const { quota, problems } = (await api.get('/health')).body.data;
  expect(quota.used).toBe(2);
  expect(problems).toEqual([
    expect.stringMatching(/^relay.sqlite .*disk is full/),
    expect.stringMatching(/^tfnsw-quota.sqlite .*disk is full/),
  ]);

  full.mockRestore();
  await phoneOn(api).follow(T1);
  expect(await problemsOf(api)).toHaveLength(1);
});

// `plan-run`, as a dispatcher uses it with no server and nothing imported.
import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import { newMachine } from './program';

const START = ['--start', '2027-01-13T08:00:00+11:00'];
const DOCKETS = [
  'Run 4, Wednesday',
  '• Level 34, 200 George St, ask for the mailroom',
  '• 680 George St by 8:20',
  '• Xqzzy Wqrrt',
  '• 199 George St, 10 min',
].join('\r\n');

test('plans a file, and its sheet is the same run again', async () => {
  const machine = newMachine();
  const file = machine.write('dockets.txt', DOCKETS);
  const [json, sheet] = await Promise.all([
    machine.run(['plan-run', file, ...START, '--json']),
    machine.run(['plan-run', file, ...START]),
  ]);
  const plan = JSON.parse(json.stdout);
  expect(
    plan.stops.map(stop => stop.deliveries.map(each => each.docket).sort())
  ).toEqual([[1], [0, 3]]);
  expect(plan.stops[0]).toMatchObject({
    zoneId: expect.stringMatching(/^loading-/),
    arriveAt: '2027-01-12T21:00:00.000Z',
    deliveries: [{ late: false, walkMetres: expect.any(Number) }],
  });
  expect(plan.unplanned).toEqual([{ docket: 2, reason: 'Address not found' }]);
  expect(sheet.stdout).toMatch(
    /^Park on .+\. Two doors\. Leave by 08:\d\d\.$/m
  );
  expect(sheet.stderr).toContain(
    'Read as a heading, not a docket: Run 4, Wednesday'
  );
  expect(sheet.stderr).toContain('Check #3, Xqzzy Wqrrt: Address not found');

  const again = await machine.run([
    'plan-run',
    machine.write('sheet.txt', sheet.stdout),
    '--json',
  ]);
  expect(JSON.parse(again.stdout)).toEqual(plan);
  expect(existsSync(machine.dataDir)).toBe(false);
});

test('names a public holiday', async () => {
  const machine = newMachine();
  const file = machine.write('dockets.csv', 'Address,Due\n1 Bligh St,10:30\n');
  const { code, stdout } = await machine.run([
    'plan-run',
    file,
    '--start',
    '2027-01-26T09:00+11:00',
  ]);
  expect(code).toBe(0);
  expect(stdout).toContain("Australia Day: most loading hours don't apply");
});

test.each([
  ['Xqzzy Wqrrt', [], 'dockets.txt: No address was found'],
  [
    DOCKETS,
    ['--vehicle', 'passengerVehicle'],
    'A passenger vehicle may not load',
  ],
])(
  'refuses bad input, and names the cause (%#)',
  async (text, options, cause) => {
    const machine = newMachine();
    const result = await machine.run([
      'plan-run',
      machine.write('dockets.txt', text),
      ...START,
      ...options,
    ]);
    expect(result).toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(cause),
    });
  }
);

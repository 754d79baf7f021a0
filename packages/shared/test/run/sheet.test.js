// The run sheet, as a driver reads it and as it comes back from a message.
import { expect, test } from 'vitest';
import {
  doorQueries,
  orderOf,
  planRun,
  readRun,
  withDoors,
  writeSheet,
} from '../../src';
import { wednesday } from '../zones/zoneFixtures';
import { docketsOf, townOf } from './town';

const town = townOf([{ x: 0, y: 0 }]);
town.zones[0].approach = { bearing: 90, from: 'George Street', hand: 'left' };
const request = {
  ...town,
  dockets: docketsOf([
    { x: 70, text: 'Level 34, ask for the mailroom', doubt: 'A guess' },
    {
      x: 0,
      text: 'the usual',
      door: null,
      doubt: 'Address not found',
      minutes: 9,
    },
    { x: 140, text: 'Stop 9 · zone x (by 7)', latest: 420 },
  ]),
  vehicle: 'goodsVehicle',
  doorMin: 4,
  startsAt: wednesday('08:00'),
};
const plan = planRun(request);
const sheet = writeSheet(request, plan);

test('says where to park, which doors, and when to be gone', () => {
  expect(sheet)
    .toBe(`Delivery run · Wed 13 Jan 2027 08:00 · Goods vehicle · 4 min a docket
Note: 1 stop · 2 dockets · finish about 08:17
Note: Times are estimates. The sign on the street always wins.

Stop 1 · 08:00–08:17 · zone zone-0
Park on Pitt St, from George St, on your left. Two doors. Leave by 08:30.
#3 Stop 9 · zone x (by 7)
   Door: 140 East, 0 North (-33.87000, 151.20714) · by 07:00 · 140 m walk · 1 h 5 min late
#1 Level 34, ask for the mailroom
   Door: 70 East, 0 North (-33.87000, 151.20707) · 70 m walk
   Check: A guess

Not planned
#2 the usual
   Door: not found · 9 min
   Reason: Address not found`);
});

test.each([
  ['as written', sheet],
  ['with Windows line ends', sheet.replaceAll('\n', '\r\n')],
  ['without its indents or blank lines', sheet.replace(/\n\s+/g, '\n')],
  ['quoted in a reply', sheet.replace(/^/gm, '> ')],
  ['inside a chat', `Hi Sam, your run:\n[13/1, 7:02] Dave: ${sheet}\n\nThanks`],
])('reads back %s, with nothing to look up', (_, text) => {
  const pasted = readRun(text);
  expect(doorQueries(pasted)).toEqual([]);
  expect(withDoors(pasted, [])).toMatchObject(
    request.dockets.map(({ door, ...docket }) => ({
      ...docket,
      door: door && { address: door.address },
    }))
  );
  expect(pasted.sheet).toMatchObject({
    startsAt: request.startsAt,
    vehicle: 'goodsVehicle',
    doorMin: 4,
    order: orderOf(plan.stops),
  });
});

test('a docket added to the message is one more docket', () => {
  const pasted = readRun(`${sheet}\n\n1 Bligh St by 11`);
  expect(doorQueries(pasted)).toEqual(['1 Bligh St']);
  expect(pasted.dockets[3]).toMatchObject({ id: 3, latest: 660 });
});

test.each([
  [' \n\t\n', 0, 'There are no dockets: the text is empty.'],
  ['Deliveries for Wednesday', 0, 'No address was found in that text.'],
  ['1 Bligh St\n2 Park St', 149, /151 dockets/],
])('%j is refused', (text, held, message) => {
  expect(() => readRun(text, held)).toThrow(message);
});

test("warns of a door's closed hours, which paste back as no time", () => {
  const dockets = docketsOf([{ x: 70, text: 'Cafe, closed 12-1pm' }]);
  const shut = { ...request, dockets };
  const text = writeSheet(shut, planRun(shut));
  expect(text).toContain(
    ' · Closed 12:00–13:00: the plan does not avoid this · 70 m walk'
  );
  expect(readRun(text).dockets).toMatchObject([
    { earliest: null, latest: null, minutes: null },
  ]);
});

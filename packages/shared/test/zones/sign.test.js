// The sign parser: what it reads, and what it refuses to guess.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  describeZoneDay,
  parseSign,
  tidyRecordedHours,
  toWallTime,
  zoneWeek,
} from '../../src';
import { at, signedZone } from './zoneFixtures';

const dayOn = date => toWallTime(at(`${date}T12:00`)).day;
const NONE = 'No loading';
const DAYTIME = '06:00–18:00';
const MORNING = '06:00–10:00';
const ALL = '00:00–24:00';

/** A Wednesday, a Saturday, a Sunday and Australia Day. */
function hoursOf(sign) {
  return ['2027-01-13', '2027-01-16', '2027-01-17', '2027-01-26'].map(date =>
    describeZoneDay(zoneWeek(signedZone(sign), 'goodsVehicle', dayOn(date))[0])
  );
}

test.each([
  'Loading Zone Ticket 6am-6pm Mon-Fri 6-10am Sat',
  'LOADING ZONE 6AM – 6PM MON – FRI, 6AM – 10AM SAT',
  'loading zone\n6 a.m. to 6 p.m. Monday to Friday\n6 a.m. to 10 a.m. Saturday',
  'Loading Zone: Mon-Fri 06:00-18:00; Sat 06:00-10:00',
  'Loading Zone - Mon-Fri 6.00am-6.00pm & Saturdays 6.00am-10.00am',
  'Loading Zone (Meter) 0600-1800 weekdays 0600-1000 Sat.',
  '6am-6pm Mon-Fri 6am-10am Sat Loading Zone',
  'LZ 6am-6pm M-F 6-10am Sat',
  'Loading-Zone Mo-Fr 06:00-18:00; Sa 06:00-10:00',
  'Loading Zone 0600hrs-1800hrs Mon-Fri inclusive, 0600-1000 hrs Sat only',
  '“Loading Zone” between 6am and 6pm on weekdays and between 6 and 10am on Saturdays',
  '"Loading Zone 6am-6pm Mon-Fri 6-10am Sat" • "P Ticket 6-10pm Mon-Fri"',
  'Loading Zone 6am-6pm Mon-Fri 6-10am Sat | P5 6-10pm',
  'Loading Zone 6am-8pm Mon-Fri 6-10am Sat | No-Stopping 6-8pm M-F',
  'Loading Zone 6am-noon Mon-Fri | Loading Zone 12pm-6pm Mon-Fri 6-10am Sat',
  'Loading Zone 6am-6pm Mon-Fri 6-10am Sat, 2P 6pm-Midnight Mon-Fri',
  'Loading Zone 6am-6pm Mon-Fri 6-10am Sat | 4P 6am-10pm Mon-Sun Permit Holders Excepted Area 9',
  'Loading Zone 6am-6pm Mon-Fri 6-10am Sat | No Stopping At All Other Times',
  'Clearway 6-8pm Mon-Fri Tow Away | Loading Zone 6am-8pm Mon-Fri 6-10am Sat',
  'Loading Zone 6am-6pm Mon-Sat | Works Zone 10am-6pm Sat',
  '‘Loading Zone 6am-6pm Mon-Fri 6-10am Sat’ and ‘No Parking Other Times’',
  'Loading Zone 6am-6pm Mon--Fri 6-10am Sat →',
  'Loading Zone (ticket required) 6am-6pm from Monday to Friday, 6-10am Sat',
  'Loading Zone 6am-6pm Mon-Fri 6-10am Sat, no stopping otherwise',
  'Loading Zone 6am-6pm Mon-Fri 6-10am Sat | 4P Ticket Parking 8am-1am Sun & P/H',
  'Loading Zone 6am-6pm Mon-Fri 6-10am Sat | 2P 6-10pm | Permit Holders Excepted Area 18',
  'Loading Zone 6am-8pm Mon-Fri 6-10am Sat | No Stopping 6-8pm | Tow Away Area',
  'Loading Zone 6am-6pm Mon-Sat | Taxi Zone 10am-3am Sat',
  ...[
    'Mail Zone',
    'Coach Zone',
    'Bus Layover',
    'T2 Transit Lane',
    'Kiss and Ride',
    'P Motor Bikes Only',
    '4P Mobility Parking Only',
    'No Parking Authorised Car Share Vehicles Excepted Bay 412',
  ].map(use => `Loading Zone 6am-8pm Mon-Fri 6-10am Sat | ${use} 6-10pm`),
])('reads %j', sign => {
  expect(hoursOf(sign)).toEqual([DAYTIME, MORNING, NONE, NONE]);
});

test.each([
  ['Loading Zone', [ALL, ALL, ALL, ALL]],
  ['Loading Zone At All Times', [ALL, ALL, ALL, ALL]],
  ['Loading Zone 24 hours Mon-Fri', [ALL, NONE, NONE, NONE]],
  ['Loading Zone 6-10am Fri-Mon', [NONE, MORNING, MORNING, NONE]],
  ['Loading Zone 6-10am Mon Wed Fri', [MORNING, NONE, NONE, NONE]],
  ['Loading Zone 6-10am Sat Sun & PH', [NONE, MORNING, MORNING, MORNING]],
  [
    'Loading Zone 6-10am including public holidays',
    [MORNING, MORNING, MORNING, MORNING],
  ],
  [
    'Loading Zone 6-10am except public holidays',
    [MORNING, MORNING, MORNING, NONE],
  ],
  [
    'Loading Zone 6-10am Mon-Fri Public Holidays Excepted',
    [MORNING, NONE, NONE, NONE],
  ],
  [
    'Loading Zone 6-10am Mon-Sat Public Holidays Excepted',
    [MORNING, MORNING, NONE, NONE],
  ],
  [
    'Loading Zone 6-10am every day including public holidays',
    [MORNING, MORNING, MORNING, MORNING],
  ],
  [
    'Loading Zone 6-10am Mon-Fri Public Holidays Included',
    [MORNING, NONE, NONE, MORNING],
  ],
  [
    'Loading Zone 6-10am seven days (public holidays excluded)',
    [MORNING, MORNING, MORNING, NONE],
  ],
  ['LOADING ZONE 8 30 AM - 6 PM MON - FRI', ['08:30–18:00', NONE, NONE, NONE]],
  [
    'Loading Zone 10-3pm Wed 8am-12 . 30pm Sat 12-10pm Sun',
    ['10:00–15:00', '08:00–12:30', '12:00–22:00', NONE],
  ],
  [
    'Loading Zone 6pm-12 Midnight Wed 12am-6am Sat',
    ['18:00–24:00', '00:00–06:00', NONE, NONE],
  ],
  [
    'No Stopping Mon-Fri | Loading Zone 6am-10am',
    [NONE, MORNING, MORNING, MORNING],
  ],
  [
    '4P 10am-Midnight Mon-Fri | Loading Zone Other Times',
    ['00:00–10:00', ALL, ALL, ALL],
  ],
  [
    'Loading Zone 6-10am Sat | No Stopping',
    [NONE, `${MORNING} check the sign`, NONE, NONE],
  ],
  ['No Stopping', [NONE, NONE, NONE, NONE]],
])('reads the days of %j', (sign, hours) => {
  expect(hoursOf(sign)).toEqual(hours);
});

test.each([
  ['Loading Zone 6am-6pm', 30],
  ['Loading Zone 15 Minute Limit 6am-6pm', 15],
  ['Loading Zone 6am-6pm Mon-Fri 20 mins', 20],
  ['Loading Zone 6am-6pm max. 15 min', 15],
  ['Loading Zone 6am-6pm limit 20 mins', 20],
  ['Loading Zone 15 minute time limit 6am-6pm', 15],
  ['P 10mins Loading Zone 6am-6pm', 10],
  ['1/4P Loading Zone 6am-6pm', 15],
  ['Loading Zone ½P 6am-6pm', 30],
  ['1 hour Loading Zone', 60],
  ['Loading Zone P15 Mon-Fri 6am-6pm', 15],
  ['Loading Zone P15 6am-6pm', 15],
  ['Loading Zone 1/4 hour 6am-6pm', 15],
  ['Loading Zone 1 hour 6-10am | Loading Zone 10am-6pm', 30],
  ['Loading Zone 6am-6pm | 1/4P 6-10pm', 30],
  [
    'Loading Zone 6am-3pm | No Stopping Taxis Excepted 1 Minute Limit 3-8pm',
    30,
  ],
])('%j allows %i minutes', (sign, minutes) => {
  expect(parseSign(sign).maxStayMin).toBe(minutes);
});

test.each([
  '',
  '6am-6pm Mon-Fri',
  'No Loading Zone',
  'Loading Zone 6am',
  'Loading Zone 8-6 Mon-Fri',
  'Loading Zone 8:30-6:00',
  'Loading Zone 6-midnight',
  'Loading Zone 6pm-12pm',
  'Loading Zone 6am-6am',
  'Loading Zone 13pm-6pm',
  'Loading Zone 06:00-25:00',
  'Loading Zone 6.75am-6pm',
  'Loading Zone 03:00-06:00pm',
  'Loading Zone 330-630pm',
  'Loading Zone 6am-6pm daily Mon-Fri',
  'Loading Zone 6am-6pm Mon-Sat every day',
  'Loading Zone 6am-6pm including Public Holidays Mon-Fri',
  'Loading Zone at all times between 6am and 6pm Mon-Fri',
  'Loading Zone 6am-6pm | No Stopping 3-6pm, all day Sat',
  'Loading Zone 6am-6pm | 4P 6-10pm, Tow Away 3-6pm',
  'Loading Zone 6am-6pm | 2P 6-10pm, Cycle Lane Bicycles Excepted 3-6pm',
  'Loading Zone 6am-6pm Mon-Fri | 15 minute parking',
  'Loading Zone 6am-6pm Mon Fri',
  'Loading Zone 6am-6pm Mon-Wed-Fri',
  'Loading Zone 6am-6pm Mon-Fri 6am-10am',
  'Loading Zone 6am-6pm Mon-Fri, Sat 6am-10am',
  'Loading Zone 6am-6pm School Days',
  'Loading Zone 6am-6pm except Sun',
  'Loading Zone 6am-6pm Sun Excepted',
  'Loading Zone 6am-6pm Sat, Sun & Public Holidays Excepted',
  'Loading Zone 6am-6pm except Public Holidays and Sundays',
  'Loading Zone Trucks Only',
  'Loading Zone P 10am-6pm',
  'Loading Zone P 10-11am',
  'Loading Zone 6am-6pm not on Sun',
  'Loading Zone 6am-6pm Mon-Fir',
  'Loading Zone 6am-6pm | No Stoping 3-6pm',
  'Loading Zone Vehicles Under 6m Only',
  'Loading Zone Permit Holders Excepted',
  'Loading Zone 0 mins',
  'Loading Zone Other Times',
  'Loading Zone 4P 6pm-10pm',
  'Loading Zone 6-10am 2 hour 10am-6pm',
  'Loading Zone | 6am-6pm',
  'Loading Zone Ticket | Loading Zone 6am-6pm Mon-Fri',
  'Loading Zone 6am-6pm Mon-Fri | P15',
  'Loading Zone 6am-6pm Mon-Fri | No Stopping 3-12pm Mon-Fri',
  'Loading Zone 6am-6pm, 3pm-6pm No Stopping',
  'Loading Zone 6am-6pm | Special Event Clearway',
  'Loading Zone 6am-6pm | Truck Zone 2pm-4pm',
  'Loading Zone 6am-6pm | Permit Holders Excepted',
  'Loading Zone 6am-6pm | 2P 6-10pm | Vehicles Under 6m Only',
  'Loading Zone 6am-6pm from Monday',
  'Loading Zone 8am-6am',
  'Loading Zone 6am-6pm | 2P 6-10pm | Special Events Excepted',
  'Loading Zone 6am-6pm | No Parking 3-6pm Permit Holders Excepted Area Mon-Fri',
  'Loading Zone 6am-6pm | No Stopping 3-6pm Trucks Excepted',
  `Loading Zone ${'Ticket '.repeat(200)}`,
])('will not guess at %j', sign => {
  expect(hoursOf(sign)).toEqual(Array(4).fill(`${ALL} check the sign`));
});

test.each([
  ['600-1800 Mon-Fri', 'weekday', '06:00–18:00 Mon–Fri'],
  [
    '1000-1500 and 2000-0600 Mon - Fri',
    'weekday',
    '10:00–15:00 and 20:00–06:00 Mon–Fri',
  ],
  ['0600-0000 Mon-Fri', 'weekday', '06:00–00:00 Mon–Fri'],
  ['24 H', 'weekend', 'All day Sat–Sun'],
  ['0600-1000', 'weekend', null],
  ['0800-0600 Mon-Fri', 'weekday', null],
  ['0000-0000 Sat', 'weekend', null],
  [' ', 'weekday', null],
])('recorded %j for a %s is %j', (text, part, tidy) => {
  expect(tidyRecordedHours(text, part)).toBe(tidy);
});

const WORDS =
  'Loading Zone,No Stopping,4P,|,6am-6pm,10pm-4am,6,-,pm,Mon,Fri,Mon-Fri,PH,Excepted,Other Times,15 mins,&,12,.,30'.split(
    ','
  );
const jumble = fc.array(fc.constantFrom(...WORDS), { maxLength: 12 });

test('any text gives spans within a day', () => {
  const text = fc.oneof(
    jumble.map(words => words.join(' ')),
    fc.string({ unit: 'binary' })
  );
  fc.assert(
    fc.property(text, sign =>
      parseSign(`Loading Zone ${sign}`)
        .panels.flatMap(({ spans }) => spans)
        .every(
          ({ from, to }) =>
            from >= 0 && from < 1440 && to > 0 && to <= 1440 && from !== to
        )
    ),
    { seed: 179, numRuns: 3000 }
  );
});

test('an unknown word on the loading panel is never passed over', () => {
  fc.assert(
    fc.property(jumble, words => {
      const { panels } = parseSign(
        ['Loading Zone 6am-6pm sometimes', ...words].join(' ')
      );
      expect(panels.map(({ kind }) => kind)).toEqual(['unreadable']);
    }),
    { seed: 318, numRuns: 1000 }
  );
});

test.each([
  ['2P Ticketless meter parking', '2P Meter'],
  ['2P Meter Ticketless', '2P Meter'],
  ['4P Ticket Meter', '4P Ticket'],
])('"%s" is timed parking', (heading, label) => {
  expect(
    parseSign(`Loading Zone Ticketless Meter 5am - 6pm | ${heading} 6pm-10pm`)
      .panels
  ).toMatchObject([
    { kind: 'loading', spans: [{ from: 300, to: 1080 }] },
    { kind: 'parking', label, spans: [{ from: 1080, to: 1320 }] },
  ]);
});

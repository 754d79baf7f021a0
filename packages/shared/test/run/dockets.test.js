// Dockets are read as dispatchers write them and spreadsheets copy them.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DocketError, readDockets } from '../../src/run/dockets/readDockets';
import { readTimes } from '../../src/run/dockets/times';
import { describeClosures } from '../../src/run/wording';
import { formatMinuteOfDay } from '../../src/time/format';

const clock = minute => (minute === null ? '' : formatMinuteOfDay(minute));
const timesOf = ({ earliest, latest, minutes }) =>
  `${clock(earliest)}|${clock(latest)}|${minutes ?? ''}`;
const textsOf = text => readDockets(text).dockets.map(docket => docket.text);

describe('times', () => {
  test.each([
    ['by 10:30', '|10:30|'],
    ['before 11', '|11:00|'],
    ['by 2pm', '|14:00|'],
    ['BY 2 P.M.', '|14:00|'],
    ['by 2', '|14:00|'],
    ['by 6', '|06:00|'],
    ['by 5:59', '|17:59|'],
    ['by 05:30', '|05:30|'],
    ['by 12', '|12:00|'],
    ['by 12:15am', '|00:15|'],
    ['by noon', '|12:00|'],
    ['by 12 noon', '|12:00|'],
    ['b4 10.30', '|10:30|'],
    ['due 1430hrs', '|14:30|'],
    ['by 930', '|09:30|'],
    ['by 10:30:00 AM', '|10:30|'],
    ['no later than 3', '|15:00|'],
    ['deadline: 9:15', '|09:15|'],
    ['@ 10:30', '|10:30|'],
    ['by 11 please', '|11:00|'],
    ['after 9am', '09:00||'],
    ['not before 9', '09:00||'],
    ['closed until 10', '10:00||'],
    ['no deliveries after 3pm', '|15:00|'],
    ['after 9, by 11', '09:00|11:00|'],
    ['9-11am', '09:00|11:00|'],
    ['9am - 1pm', '09:00|13:00|'],
    ['11-1pm', '11:00|13:00|'],
    ['7-9pm', '19:00|21:00|'],
    ['6am-7pm', '06:00|19:00|'],
    ['10pm-2am', '22:00|02:00|'],
    ['09:00–11:00', '09:00|11:00|'],
    ['0900-1100', '09:00|11:00|'],
    ['between 9 and 11', '09:00|11:00|'],
    ['from 2 to 6', '14:00|18:00|'],
    ['20 min', '||20'],
    ['(15mins)', '||15'],
    ['10-15 minutes', '||15'],
    ['1 hr', '||60'],
    ['by 10:30 20 min', '|10:30|20'],
    ['20 min before 11', '|11:00|20'],
    ['dock 2 - 10:30', '|10:30|'],
    ['call 10 min before', '||'],
    ['closed 12-1pm', '||'],
    ['lift by 2 people', '||'],
    ['by 13 Jan', '||'],
    ['by 13/1', '||'],
    ['by 25:00', '||'],
    ['ph 9231 1100', '||'],
    ['NSW 2000 - 1100', '||'],
    ['ph 9231-1100', '||'],
    ['Levels 10-12', '||'],
    ['24 hr dock', '||'],
    ['dock is after 20 Bond St', '||'],
  ])('%s', (words, expected) => {
    expect(timesOf(readTimes(`200 George St ${words}`))).toBe(expected);
  });

  test.each([
    ['closed 12-1pm', '12:00–13:00'],
    ['closed 12-1', '12:00–13:00'],
    ['closed for lunch from 12:30 to 1:30', '12:30–13:30'],
    ['by 3pm, avoid 8-9am, lunch 1-2pm', '08:00–09:00 and 13:00–14:00'],
    ['open 9-11am', null],
    ['closed until 10', null],
    ['not 9-11 Bligh St', null],
  ])('%s warns of hours closed: %s', (words, hours) => {
    expect(describeClosures({ text: `200 George St ${words}` })).toBe(
      hours && `Closed ${hours}: the plan does not avoid this`
    );
  });

  test.each([
    ['9-11 Bligh St', '9-11 Bligh St', '||'],
    ['9-11 Bligh St 9-11am', '9-11 Bligh St', '09:00|11:00|'],
    ['by 11 200 George St', '200 George St', '|11:00|'],
    ['10:30, 1 Bligh St', '1 Bligh St', '|10:30|'],
    ['10:30 1 Bligh St', '1 Bligh St', '|10:30|'],
    ['L3, 2 Park St (by 2pm) - 3 ctns', 'L3, 2 Park St, 3 ctns', '|14:00|'],
    ['pick up from 10 Bond St', 'pick up from 10 Bond St', '||'],
    ['1 Amelia St', '1 Amelia St', '||'],
  ])('%s leaves the address whole', (text, rest, times) => {
    expect(readTimes(text).rest).toBe(rest);
    expect(timesOf(readTimes(text))).toBe(times);
  });
});

describe('a list', () => {
  const lines = ['1 Bligh St by 10:30', 'Hilton', '2 Park St, Level 3'];
  const each = change => lines.map(change).join('\n');

  test.each([
    ['one to a line', lines.join('\n')],
    ['Windows line ends', `\uFEFF${lines.join('\r\n')}\r\n`],
    ['blank rows', `\n${lines.join('\n\n \n')}\n\n`],
    ['a blank row in one place', `${lines[0]}\n\n${lines[1]}\n${lines[2]}`],
    ['tabs', each(line => `\t${line}\t\t`)],
    ['bullets', each(line => `• ${line}`)],
    ['dashes', each(line => ` - ${line}`)],
    ['tick boxes', each(line => `- [ ] ${line}`)],
    ['emoji', each(line => `📦 ${line}`)],
    ['numbers', each((line, index) => `${index + 1}. ${line}`)],
    ['numbers in brackets', each((line, index) => `(${index + 1}) ${line}`)],
    ['a column of numbers', each((line, index) => `${index + 1}\t${line}`)],
    ['bare numbers', each((line, index) => `${index + 1} - ${line}`)],
    ['drops', each((line, index) => `Drop ${index + 1}: ${line}`)],
    ['quotes', each(line => `"${line}"`)],
    ['hard spaces', each(line => line.replaceAll(' ', '\u00A0'))],
    ['a title', `Wednesday's run, van 2\n${lines.join('\n')}`],
    ['a title and a rule', `CBD deliveries\n=====\n${lines.join('\n')}`],
    ['a heading', `Address\n${lines.join('\n')}`],
    ['headings between', `AM:\n${lines[0]}\n${lines[1]}\nPM run\n${lines[2]}`],

    ['a signature', `${lines.join('\n')}\n\nCheers\nDave\n`],
    ['numbers in a CSV', each((line, index) => `${index + 1},${line}`)],
    ['a greeting', `Hi Sam\n\n${lines.join('\n')}\n\nThanks, Dave`],
  ])('%s', (_, text) => expect(textsOf(text)).toEqual(lines));

  test('house numbers that happen to count up are kept', () => {
    const counting = ['1 Bligh St', '2 Park St', '3 Spring St'];
    expect(textsOf(counting.join('\n'))).toEqual(counting);
  });

  test('a heading is reported, and any other line is a docket', () => {
    const { dockets, headings } = readDockets('Run 4\n1 Bligh St\nthe usual');
    expect(headings).toEqual(['Run 4']);
    expect(dockets.map(({ text }) => text)).toEqual([
      '1 Bligh St',
      'the usual',
    ]);
  });

  test.each([', ', '; '])('addresses joined by %j are a docket each', gap => {
    const addresses = ['1 Bligh St by 10', '2 Park St'];
    expect(textsOf(addresses.join(gap))).toEqual(addresses);
    expect(textsOf(`1 Bligh St${gap}enter via 2 Bent St`)).toHaveLength(1);
  });

  test('a docket written twice is two dockets', () => {
    expect(textsOf('1 Bligh St\n1 Bligh St')).toHaveLength(2);
  });

  test('a line that only adds to its neighbour joins it', () => {
    expect(
      textsOf('1 Bligh St\nLevel 3\nby 10\n2 Park St\nask for Jo\nHilton')
    ).toEqual([
      '1 Bligh St, Level 3, by 10',
      '2 Park St, ask for Jo',
      'Hilton',
    ]);
    expect(textsOf('Level 3\n1 Bligh St\nSuite 2\n2 Park St')).toEqual([
      'Level 3, 1 Bligh St',
      'Suite 2, 2 Park St',
    ]);
    expect(textsOf('1. Acme\n   1 Bligh St\n2. Bolt\n   2 Park St')).toEqual([
      'Acme, 1 Bligh St',
      'Bolt, 2 Park St',
    ]);
  });
});

describe('blocks', () => {
  test('each is one docket, in its own words', () => {
    const { dockets } = readDockets(
      'Run for Wed\n\nAcme Legal\nLevel 34\n200 George St\nSydney NSW 2000\nby 10:30\n\n\nHilton\nask for the mailroom\n\n2 Park St\nenter via 5 Pitt St\n20 min'
    );
    expect(dockets.map(docket => [docket.text, timesOf(docket)])).toEqual([
      [
        'Acme Legal, Level 34, 200 George St, Sydney NSW 2000, by 10:30',
        '|10:30|',
      ],
      ['Hilton, ask for the mailroom', '||'],
      ['2 Park St, enter via 5 Pitt St, 20 min', '||20'],
    ]);
  });

  test('a name above each address is part of its docket', () => {
    expect(textsOf('Acme\n1 Bligh St\n\nMay Lee\n2 Park St')).toEqual([
      'Acme, 1 Bligh St',
      'May Lee, 2 Park St',
    ]);
  });

  test('one label alone is one docket', () => {
    expect(textsOf('Acme\nLevel 3\n1 Bligh St\nSydney 2000')).toHaveLength(1);
  });
});

describe('a spreadsheet', () => {
  const rows = [
    ['Customer', 'Address', 'Deliver by', 'Mins', 'Ctns'],
    ['Acme', 'Level 3, 1 Bligh St', '10:30', '20', '3'],
    ['Hilton', '', '', '', ''],
  ];
  const saved = (delimiter, quote = cell => cell) =>
    rows.map(row => row.map(quote).join(delimiter)).join('\r\n');
  const quoted = cell => `"${cell}"`;

  test.each([
    ['copied', saved('\t')],
    ['as CSV', saved(',', quoted)],
    ['as CSV with its commas unquoted', saved(',')],
    ['with semicolons', saved(';')],
    ['as a Markdown table', saved(' | ')],
    ['under a title', `Acme Couriers,,,,\n,,,,\n${saved(',', quoted)}\n,,,,`],
    ['with a total', `${saved('\t')}\nTotal\t\t\t20\t3`],
  ])('%s', (_, text) => {
    expect(readDockets(text).dockets).toEqual([
      {
        text: 'Acme, Level 3, 1 Bligh St, by 10:30, 20 min, Ctns 3',
        query: 'Level 3, 1 Bligh St',
        earliest: null,
        latest: 630,
        minutes: 20,
      },
      {
        text: 'Hilton',
        query: 'Hilton',
        earliest: null,
        latest: null,
        minutes: null,
      },
    ]);
  });

  test.each([
    ['Window', '9-11', '09:00|11:00|'],
    ['Time', 'after 2pm', '14:00||'],
    ['deadline', '2027-01-13 14:30:00', '|14:30|'],
    ['Due', '0.4375', '|10:30|'],
    ['Not before', '9', '09:00||'],
    ['Time at door', '0:20', '||20'],
    ['Notes', '"by 11\nring the bell"', '|11:00|'],
    ['Booked', '07:12', '||'],
  ])('%s: %s', (heading, cell, times) => {
    const { dockets } = readDockets(`Address,${heading}\n1 Bligh St,${cell}`);
    expect(dockets.map(timesOf)).toEqual([times]);
  });

  test('an address may be in parts', () => {
    const text = 'number,street,suburb,postcode\n1,Bligh Street,Sydney,2000';
    expect(readDockets(text).dockets[0].query).toBe(
      '1 Bligh Street, Sydney, 2000'
    );
  });

  test('columns may be in any order, and none need be called an address', () => {
    const queryOf = text =>
      readDockets(text).dockets.map(docket => [docket.query, timesOf(docket)]);
    expect(queryOf('Suburb,Mins,Address\nSydney,１０,1 Bligh St')).toEqual([
      ['1 Bligh St, Sydney', '||10'],
    ]);
    expect(queryOf('docket,deadline\n1 Bligh St,11\nHilton,')).toEqual([
      ['1 Bligh St', '|11:00|'],
      ['Hilton', '||'],
    ]);
  });

  test('rows need no heading', () => {
    const { dockets } = readDockets(
      'Acme\t1 Bligh St\t10:30\nBolt\t2 Park St\t'
    );
    expect(dockets.map(docket => [docket.query, timesOf(docket)])).toEqual([
      ['Acme, 1 Bligh St', '|10:30|'],
      ['Bolt, 2 Park St', '||'],
    ]);
  });

  test('a stray quote swallows no row', () => {
    expect(textsOf('"1 Bligh St\n2 Park St, 55" TV\n3 Bond St')).toHaveLength(
      3
    );
  });
});

test('more than 150 dockets, or too much text, is refused', () => {
  const list = count => '1 Bligh St\n'.repeat(count);
  expect(textsOf(list(150))).toHaveLength(150);
  expect(() => readDockets(list(151))).toThrow(/151 dockets.*150 at most/);
  expect(() => readDockets(list(1e5))).toThrow(/too much text/);
  expect(() => readDockets(`a\n${'b'.repeat(3000)}`)).toThrow(/Line 2/);
});

test('any text gives dockets on one line each, or a clear refusal', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(
      ...'\n|\n\n|\t|,|"|;|by |9|-|11am|Address|1 Bligh St| min|1. '.split('|')
    )
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40 }), pieces => {
      try {
        for (const { text, query, latest } of readDockets(pieces.join(''))
          .dockets) {
          expect(text).toMatch(/^[^\n\t]+$/);
          expect(query.trim()).not.toBe('');
          expect(latest ?? 0).toBeLessThan(1440);
        }
      } catch (error) {
        if (!(error instanceof DocketError)) throw error;
      }
    }),
    { seed: 12, numRuns: 500 }
  );
});

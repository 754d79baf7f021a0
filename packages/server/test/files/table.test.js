// The CSV reader, on files as people and spreadsheets save them.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { InputError } from '../../src/services/errors';
import { readTable } from '../../src/services/files/table';
import { scratchDir } from '../support/scratch';

const LAYOUT = {
  columns: {
    name: ['site_name', 'name'],
    bays: ['bays'],
    lat: ['latitude', 'lat'],
    lon: ['longitude', 'lon'],
  },
  required: ['name', 'lat', 'lon'],
  maxMegabytes: 4,
  report() {},
};
const dir = scratchDir();

async function read(content, options) {
  const file = path.join(dir, 'sites.csv');
  writeFileSync(file, content);
  const rows = [];
  await readTable(file, { ...LAYOUT, ...options }, row =>
    rows.push({
      name: row.text('name'),
      bays: row.number('bays'),
      ...row.point('lat', 'lon'),
    })
  );
  return rows;
}

const HEADER = 'site_name,bays,latitude,longitude\n';
const CLEAN = `${HEADER}"Café, rear",1200,-33.865,151.209\nDock,,-33.87,151.2\n`;
const ROWS = [
  { name: 'Café, rear', bays: 1200, lat: -33.865, lon: 151.209 },
  { name: 'Dock', bays: null, lat: -33.87, lon: 151.2 },
];

describe('the same rows come from a file', () => {
  test.each([
    ['that is clean', CLEAN],
    ['that is gzipped', gzipSync(CLEAN)],
    ['with a BOM and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['that Excel saved as plain CSV', iconv.encode(CLEAN, 'windows-1252')],
    ['that Excel saved as Unicode text', iconv.encode(CLEAN, 'utf16')],
    ['in big-endian UTF-16', iconv.encode(CLEAN, 'utf16be', { addBOM: true })],
    ['with CR alone', CLEAN.replaceAll('\n', '\r')],
    ['with no last line ending', CLEAN.trimEnd()],
    ['with title and blank rows', `Sites; 2027,,\n\n${CLEAN}\n,,,\n \n`],
    ['that repeats its header', CLEAN.replace('Dock', `${HEADER}Dock`)],
    ['with grouped digits', CLEAN.replace('1200', '"1,200"')],
    [
      'with semicolons, decimal commas and other headings',
      'sep=;\n Lon ;LAT;Site Name;Bays\n151,209;-33,865;Café, rear;1200\n151,2;-33,87; Dock ;\n',
    ],
    [
      'with tabs',
      'name\tbays\tlat\tlon\nCafé, rear\t1200\t-33.865\t151.209\nDock\t\t-33.87\t151.2',
    ],
    [
      'with pipes',
      'name|bays|lat|lon\nCafé, rear|1200|-33.865|151.209\nDock||-33.87|151.2',
    ],
  ])('%s', async (_, content) => {
    expect(await read(content)).toEqual(ROWS);
  });
});

test('Windows-1252 is read as such, however late it first shows', async () => {
  const filler = 'Dock,1,-33.8,151.2\n'.repeat(20_000);
  const text = `${HEADER}${filler}King’s Café – rear,1,-33.8,151.2`;
  const rows = await read(iconv.encode(text, 'windows-1252'));
  expect(rows.at(-1).name).toBe('King’s Café – rear');
});

test('a heading that only shares a word is let by where layouts vary', async () => {
  const text = 'name,bays_id,lat,lon\nDock,7,-33.87,151.2';
  expect(await read(text, { mayShareWords: true })).toEqual([ROWS[1]]);
});

test('rows and their numbers survive the joins between chunks', async () => {
  const body = '"Café\r\nrear",1,-33.8,151.2\r\n'.repeat(60_000);
  const rows = await read(HEADER + body);
  expect(rows.filter(row => row.name === 'Café\nrear')).toHaveLength(60_000);
  await expect(read(`${HEADER}${body}Dock,x,,`)).rejects.toThrow('row 60002:');
});

test.each([
  ['the file is empty', '\n'],
  ['no column "longitude"', 'name,lat\nDock,-33.8'],
  [
    'row 4: latitude 151.2 and longitude -33.8 are swapped',
    `Title\n${HEADER}\nDock,1,151.2,-33.8`,
  ],
  ['is outside Australia', `${HEADER}Dock,1,33.8,151.2`],
  ['row 2: latitude is blank', `${HEADER}Dock,1,,151.2`],
  ['row 2: bays "0x10" is not a number', `${HEADER}Dock,0x10,-33.8,151.2`],
  ['row 2: 6 cells under 4 headings', `${HEADER}Dock,1,-33,8,151,2`],
  ['row 2: a quote is misplaced', `${HEADER}"Dock,1,-33.8,151.2\nBay,1,2,3`],
  ['row 2: the row is too long', `${HEADER}"${'x'.repeat(900_000)}`],
  ['row 2: site_name holds damaged text', CLEAN.replace('é', '\ufffd')],
  ['row 1: the heading "Bay" is nearly "bays"', CLEAN.replace('bays', 'Bay')],
  ['"Bays free" is nearly "bays"', CLEAN.replace('bays', 'Bays free')],
  ['this is a zip or a workbook', Buffer.from('PK\x03\x04 and so on')],
  ['an Excel 97 workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['the gzip data is cut short', gzipSync(CLEAN).subarray(0, 40)],
  ['the limit of 4 MB', gzipSync(CLEAN + `${' '.repeat(999)}\n`.repeat(5000))],
])('a broken file is refused: %s', async (cause, content) => {
  const error = await read(content).catch(thrown => thrown);
  expect(error).toBeInstanceOf(InputError);
  expect(error.message).toContain('sites.csv');
  expect(error.message).toContain(cause);
});

test('a missing file and a folder are named as such', async () => {
  const attempt = file => readTable(file, LAYOUT, () => {});
  await expect(attempt(path.join(dir, 'gone.csv'))).rejects.toThrow(
    'gone.csv: no such file'
  );
  await expect(attempt(dir)).rejects.toThrow('a folder, not a file');
});

test('a file with random damage is read or refused, and never crashes', async () => {
  const damage = ['"', ',', ';', '\r', '\n', '\0', '-', '9e999', '\ufeff', ''];
  let seed = 11;
  const next = limit => (seed = (seed * 48271) % 0x7fffffff) % limit;
  for (let run = 0; run < 300; run++) {
    const characters = [...CLEAN];
    for (let hit = next(4); hit >= 0; hit--)
      characters[next(characters.length)] = damage[next(damage.length)];
    const outcome = await read(characters.join('')).catch(error => error);
    expect(Array.isArray(outcome) || outcome instanceof InputError).toBe(true);
  }
});

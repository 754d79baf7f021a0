// What survives on the phone's storage. format1.json is a phone's storage as
// the first release left it, on the stand-in: never edit it, as it must always open.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { DataBanners } from '../../src/components/DataBanners';
import { SLOTS } from '../../src/stores/storage/schema';
import {
  getStored,
  loadStored,
  setStored,
  wipeStored,
} from '../../src/stores/stored';
import FORMAT_1 from './format1.json';

const T1 = { lineId: 'Trains:T1', name: 'T1' };
const T2 = { lineId: 'Trains:T2', name: 'T2' };
const NOT_SAVED = /could not be saved/;
const { getItem, setItem } = AsyncStorage;

const nameOf = key => key.split('/').at(-1);
const everything = () =>
  Object.fromEntries(Object.keys(SLOTS).map(name => [name, getStored(name)]));

async function save(name, value) {
  await act(async () => {
    setStored(name, value);
    await new Promise(setImmediate);
  });
}

async function open(entries = {}) {
  await AsyncStorage.setMany(entries);
  await act(async () => {
    await loadStored();
    await new Promise(setImmediate);
  });
}

beforeEach(async () => {
  Object.assign(AsyncStorage, { getItem, setItem });
  await AsyncStorage.clear();
});

test('every slot of the first release is still read', () => {
  expect(Object.keys(SLOTS)).toEqual(
    expect.arrayContaining(Object.keys(FORMAT_1).map(nameOf))
  );
});

test("the first release's data opens whole", async () => {
  await open(FORMAT_1);
  for (const [key, text] of Object.entries(FORMAT_1)) {
    const records = text.split('\n').map(line => JSON.parse(line));
    expect([key, [getStored(nameOf(key))].flat()]).toEqual([key, records]);
  }
});

test.each([
  ['cut short', line => line.slice(0, -1).replace(/^\d+$/, '-')],
  ['of the wrong type', () => '[{}]'],
  ['not text', () => '\u0000\ufffd'],
])('a record that is %s is the only one lost', async (_, damage) => {
  await open(FORMAT_1);
  const whole = everything();
  for (const [key, text] of Object.entries(FORMAT_1)) {
    const name = nameOf(key);
    // This slot decides which of the others are in view.
    if (name === 'onStandIn') continue;
    const [first, ...rest] = text.split('\n');
    await open({ ...FORMAT_1, [key]: [damage(first), ...rest].join('\n') });
    const left = Array.isArray(whole[name])
      ? whole[name].slice(1)
      : SLOTS[name].initial;
    expect(everything()).toEqual({
      ...whole,
      [name]:
        name === 'installId' ? expect.stringMatching(/^[\da-f-]{36}$/) : left,
    });
  }
});

test('a key that cannot be read is not overwritten, until the user deletes their data', async () => {
  const key = 'v1/followedLines';
  AsyncStorage.getItem = asked =>
    asked === key ? Promise.reject(new Error('I/O')) : getItem(asked);
  await open({ [key]: JSON.stringify(T1), 'v1/vehicle': '"stationWagon"' });
  render(<DataBanners />);
  expect(getStored('vehicle')).toBe('stationWagon');
  await save('followedLines', [T2]);
  expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
  expect(await getItem(key)).toBe(JSON.stringify(T1));

  await act(() => wipeStored([]));
  await save('followedLines', [T2]);
  expect(screen.queryByText(NOT_SAVED)).toBeNull();
  expect(await getItem(key)).toBe(JSON.stringify(T2));
});

test('a failed write is shown, and made good with the next change', async () => {
  await open();
  render(<DataBanners />);
  AsyncStorage.setItem = () => Promise.reject(new Error('Disk full'));
  await save('followedLines', [T1]);
  expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();

  AsyncStorage.setItem = setItem;
  await save('vehicle', 'goodsVehicle');
  expect(screen.queryByText(NOT_SAVED)).toBeNull();
  await open();
  expect(getStored('followedLines')).toEqual([T1]);
});

test('samples are kept apart from real items', async () => {
  await open();
  await save('followedLines', [T1]);
  await save('onStandIn', true);
  expect(getStored('followedLines')).toEqual([]);
  await save('followedLines', [T2]);
  await open();
  expect(getStored('followedLines')).toEqual([T2]);
  await save('onStandIn', false);
  expect(getStored('followedLines')).toEqual([T1]);
});

// The place search and the stop search, as they are typed into and pasted into.
import {
  TOWN_HALL,
  launch,
  pass,
  settle,
  standAt,
  tap,
  tapFirst,
  type,
} from '../support/phone';
import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '@sydney-transit/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/openFromOutside';
import { pickPlace } from '../../src/screens/places/pickPlace';
import { updateStored } from '../../src/stores/stored';
import { askStandIn, network } from '../support/network';

const SEARCH = 'Address, place or stop';

const field = () => screen.getByPlaceholderText(SEARCH);
const rows = () => screen.queryAllByTestId('place');
const onPlace = jest.fn();
const lastPicked = () => onPlace.mock.lastCall?.[0].name;

async function pressSearch() {
  fireEvent(field(), 'submitEditing');
  await settle();
}

/** Opens the delivery search, with these as recent destinations. */
async function searchAfterPicking(...names) {
  await launch();
  const recent = names.map(name => ({ kind: 'address', name, ...TOWN_HALL }));
  act(() => {
    updateStored('recentDestinations', () => recent);
    pickPlace(navigationRef, {
      title: 'Delivery address',
      offersDestinations: true,
      onPlace,
    });
  });
  await settle();
}

/** Answers /places with `answer`, and all else as usual. */
function answerPlaces(answer) {
  network.answer = request =>
    request.url.startsWith('/places') ? answer(request) : askStandIn(request);
}

test('a recent number that only begins with the one typed is not taken for it', async () => {
  await searchAfterPicking('320 Pitt Street');
  await type(SEARCH, '32 Pitt St');
  await pressSearch();
  expect(lastPicked()).toBe('30-40 Pitt Street');
  expect(onPlace.mock.lastCall[0].door).toBeDefined();
});

test("offline, a recent destination's docket finds it", async () => {
  await searchAfterPicking('1 Bligh Street', '200 George Street');
  await act(async () => {
    for (const [listener] of NetInfo.addEventListener.mock.calls)
      listener({ isConnected: false });
  });
  await type(SEARCH, 'Acme, Level 5, 200 George St, Sydney NSW 2000 - 3 ctns');
  expect(rows()).toHaveLength(1);
  await pressSearch();
  expect(lastPicked()).toBe('200 George Street');
});

test("while a pasted address loads, the last one's rows are gone and Search waits", async () => {
  await searchAfterPicking();
  await type(SEARCH, '200 George St');
  expect(rows()).not.toHaveLength(0);
  let release;
  const held = new Promise(resolve => (release = resolve));
  answerPlaces(request => held.then(() => askStandIn(request)));

  fireEvent.changeText(field(), '1 Bligh St');
  fireEvent(field(), 'submitEditing');
  await pass(8 * SECOND);
  expect(rows()).toHaveLength(0);
  expect(screen.getByLabelText('Loading')).toBeTruthy();
  expect(lastPicked()).toBeUndefined();

  release();
  await settle();
  expect(lastPicked()).toBe('1 Bligh Street');
});

test('a failing backend says so, with or without places of my own', async () => {
  await searchAfterPicking('200 George Street');
  answerPlaces(async request => ({
    ...(await askStandIn(request)),
    status: 503,
    data: '{}',
  }));
  await type(SEARCH, '200 Geo');
  expect(rows()).toHaveLength(1);
  expect(screen.getByText("Search isn't working")).toBeTruthy();
  await type(SEARCH, '1 Bligh St');
  expect(screen.getByText('Try again')).toBeTruthy();
});

test('Boards lists the stops nearby, and searches from where I am', async () => {
  await launch();
  await tap('Boards');
  await standAt(TOWN_HALL);
  expect(screen.getAllByTestId('stop')[0]).toHaveTextContent(
    /^Town Hall.* · \d+ m/
  );
  await type('Station or stop', 'taylor square');
  expect(screen.getAllByTestId('stop')[0]).toHaveTextContent(
    /Bus · 1\.\d km · Stop 201051\s+\w+ to /
  );
  await tapFirst('stop');
  expect(screen.getAllByTestId('departure')).not.toHaveLength(0);
});

// A stored reply never passes for the answer while a new one loads or fails.
import { askStandIn, network } from '../support/network';
import { DAY } from '@sydney-transit/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  START,
  TOWN_HALL,
  launch,
  pass,
  settle,
  standAt,
  tap,
} from '../support/phone';

const yesterdays = (id, data) => ({
  id,
  data,
  receivedAt: START - DAY,
  meta: { updatedAt: new Date(START - DAY).toISOString(), source: 'sample' },
});
const fail = () => Promise.reject(new Error('No signal'));

test('an empty list from yesterday is not "No alerts"', async () => {
  await launch({
    followedLines: { lineId: 'unknown', name: 'X1' },
    'sample/followedLines': { lineId: 'unknown', name: 'X1' },
    'sample/alertReplies': yesterdays('/alerts', []),
  });
  let giveUp;
  const held = new Promise(resolve => (giveUp = resolve)).then(fail);
  network.answer = () => held;
  fireEvent.press(screen.getByText('Alerts'));
  await pass(4000);
  const age = 'Showing last update Tue 12 Jan 09:00, 24 h ago';
  expect(screen.getByText('Updating…')).toBeTruthy();
  expect(screen.getByText(age)).toBeTruthy();
  expect(screen.queryByText('No alerts on your lines')).toBeNull();

  giveUp();
  await settle();
  expect(screen.getByText(age)).toBeTruthy();
  expect(screen.queryByText('No alerts on your lines')).toBeNull();

  network.answer = askStandIn;
  await tap('Try again');
  expect(screen.getByText('No alerts on your lines')).toBeTruthy();
  expect(screen.queryByText(age)).toBeNull();
});

test('stored fuel serves a smaller radius, and no other place', async () => {
  await launch();
  await standAt(TOWN_HALL);
  await tap('Drive');
  await tap('10 km');
  network.answer = fail;
  await tap('2 km');
  expect(screen.getAllByTestId('fuel')).not.toHaveLength(0);

  await standAt({ lat: -32.25, lon: 148.6 });
  expect(screen.queryByText('No current prices here')).toBeNull();
  expect(screen.getByText('Live data unavailable')).toBeTruthy();
});

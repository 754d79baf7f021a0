// Pushed alerts on a phone: from the relay, through notifee, and back by a tap.
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

const ALERT = {
  id: 'a1',
  severity: 'severe',
  lines: ['Trains:T1'],
  lineNames: ['T1'],
  title: 'Trains have stopped',
  body: 'Use a bus.',
  activeFrom: '2020-01-01T00:00:00Z',
  activeTo: null,
  cause: 'delay',
};
const SLOW = { timeout: 60_000 };

/** A relay that loses its first registration, then sends one alert twice. */
function forgetfulRelay() {
  const polls = [];
  let tokens = 0;
  axios.defaults.adapter = async ({ url, headers, params }) => {
    const ok = data => ({ status: 200, headers: {}, data: { data, meta: {} } });
    if (url === '/push/register') return ok({ pushToken: `token${++tokens}` });
    if (!url.startsWith('/push/')) throw new Error('No network');
    polls.push([headers.Authorization, params.after]);
    if (polls.length === 1) return { status: 401, headers: {}, data: {} };
    if (polls.length > 3) return new Promise(() => {});
    return ok({ alerts: [ALERT], cursor: `cursor${polls.length}` });
  };
  return polls;
}

test('an alert notifies once after registering afresh, and opens from a cold start', async () => {
  const polls = forgetfulRelay();
  jest.useFakeTimers();
  const { App } = require('../../src/App');
  await AsyncStorage.setItem(
    'v1/followedLines',
    JSON.stringify({ lineId: 'Trains:T1', name: 'T1' })
  );
  notifee.getInitialNotification.mockResolvedValue(null);

  const firstLaunch = render(<App />);
  await waitFor(() => expect(polls).toHaveLength(4), SLOW);
  expect(polls).toEqual([
    ['Bearer token1', null],
    ['Bearer token2', null],
    ['Bearer token2', 'cursor2'],
    ['Bearer token2', 'cursor3'],
  ]);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(notification.title).toBe(ALERT.title);
  firstLaunch.unmount();

  notifee.getInitialNotification.mockResolvedValue({ notification });
  render(<App />);
  expect(await screen.findByText(ALERT.body, {}, SLOW)).toBeTruthy();
});

test('a line that the relay does not know yet is sent again until it does', async () => {
  jest.useFakeTimers();
  const replies = [['Trains:T1'], ['Trains:T1'], []];
  const sent = [];
  let relayChannel;
  jest.isolateModules(() => {
    require('axios').default.defaults.adapter = async ({ url, data }) => {
      if (url !== '/push/register') return new Promise(() => {});
      const unknownLines = replies[sent.push(JSON.parse(data).lines) - 1];
      const reply = { data: { pushToken: 'token', unknownLines }, meta: {} };
      return { status: 200, headers: {}, data: reply };
    };
    ({ relayChannel } = require('../../src/services/push/relayChannel'));
  });

  await relayChannel.register(['Trains:T1']);
  await jest.advanceTimersByTimeAsync(60 * 60_000);
  expect(sent).toEqual(Array(3).fill(['Trains:T1']));
});

// The HTTP module, and the hook that polls through it.
import { network, serverNow } from '../support/network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContext } from '@react-navigation/native';
import {
  HOUR,
  INSTALL_ID_HEADER,
  MINUTE,
  SECOND,
} from '@sydney-transit/shared';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useResource } from '../../src/hooks/useResource';
import { now } from '../../src/stores/clock';
import { call } from '../../src/services/http';
import { defineResource } from '../../src/services/resource';
import { watchConnection } from '../../src/stores/connection';
import { getStored, loadStored } from '../../src/stores/stored';

const META = { updatedAt: '2027-01-12T22:00:00Z', source: 'live' };
const reply = data => ({
  status: 200,
  headers: { date: new Date(serverNow()).toUTCString() },
  data: { data, meta: META },
});
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(META.updatedAt) });
  Object.assign(network, { answer: jest.fn(() => reply([])), serverAhead: 0 });
  await AsyncStorage.clear();
  await loadStored();
});

describe('a call', () => {
  test('carries the install id and a 10 second limit', async () => {
    await call({ url: '/health' });
    const [{ headers, timeout }] = network.answer.mock.lastCall;
    expect(headers.get(INSTALL_ID_HEADER)).toBe(getStored('installId'));
    expect(timeout).toBe(10 * SECOND);
  });

  test('takes neither data nor the time from a Wi-Fi sign-in page', async () => {
    network.serverAhead = HOUR;
    network.answer = () => ({ ...reply(), data: '<html>Sign in</html>' });
    await expect(call({ url: '/health' })).rejects.toMatchObject({
      kind: 'unavailable',
    });
    expect(now()).toBe(Date.now());
    expect(getStored('lastContactAt')).toBeNull();
  });

  test.each([0, 3 * HOUR, -7 * MINUTE])(
    'corrects a clock that is %d ms slow',
    async ahead => {
      network.serverAhead = ahead;
      await call({ url: '/health' });
      expect(Math.abs(now() - serverNow())).toBeLessThanOrEqual(SECOND);
    }
  );
});

describe('a polled resource', () => {
  const resource = defineResource('/alerts', {}, 'alertReplies');
  const focused = { isFocused: () => true, addListener: () => () => {} };
  const wrapper = ({ children }) => (
    <NavigationContext value={focused}>{children}</NavigationContext>
  );
  const poll = () =>
    renderHook(() => useResource(resource, { refreshMs: 10 * SECOND }), {
      wrapper,
    });
  const setAppState = state =>
    act(async () => AppState.addEventListener.mock.lastCall[1](state));

  beforeAll(() => void watchConnection());

  test('waits for the last poll', async () => {
    let finish;
    network.answer.mockReturnValueOnce(
      new Promise(resolve => (finish = resolve))
    );
    poll();
    await pass(MINUTE);
    expect(network.answer).toHaveBeenCalledTimes(1);
    finish(reply([]));
    await pass(SECOND);
    expect(network.answer).toHaveBeenCalledTimes(2);
  });

  test('stops while hidden, and is old on return until it has loaded again', async () => {
    const { result } = poll();
    await pass(SECOND);
    expect(result.current).toMatchObject({ data: [], isOld: false });
    await setAppState('background');
    await pass(HOUR);
    expect(network.answer).toHaveBeenCalledTimes(1);
    await setAppState('active');
    expect(result.current).toMatchObject({ data: [], isOld: true });
    await pass(SECOND);
    expect(result.current.isOld).toBe(false);
  });

  test('is old after a failure, and when it comes from storage', async () => {
    const first = poll();
    await pass(SECOND);
    network.answer.mockRejectedValue(new Error('No signal'));
    await pass(10 * SECOND);
    expect(first.result.current).toMatchObject({
      data: [],
      isOld: true,
      failure: { kind: 'unavailable' },
    });
    first.unmount();
    expect(poll().result.current).toMatchObject({ data: [], isOld: true });
  });
});

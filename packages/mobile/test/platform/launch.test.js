// The entry point, as the phone runs it.
import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';

test('the entry point listens for taps and registers an app that draws', async () => {
  axios.defaults.adapter = () => Promise.reject(new Error('No network'));
  jest.useFakeTimers();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  const [name, getApp] = register.mock.lastCall;
  expect(name).toBe('SydneyTransit');
  const App = getApp();
  render(<App />);
  expect(
    await screen.findByText('Drive', {}, { timeout: 30_000 })
  ).toBeTruthy();
});

// The backend's address, as a build reads it.
import { apiBaseUrl } from '../../buildSettings';
import { API_BASE_URL } from '../../src/config/api';

function read(text, release) {
  process.env.API_BASE_URL = text;
  return apiBaseUrl({ release });
}

test.each(['', 'http://example.test', 'example.test', 'https://'])(
  'a release refuses %j',
  text => {
    expect(() => read(text, true)).toThrow('API_BASE_URL must be an https://');
  }
);

test('an address is tidied, and keeps its path', () => {
  expect(read(' HTTPS://Example.test/transit/ ', true)).toBe(
    'https://example.test/transit'
  );
});

test('a debug build defaults to this computer', () => {
  expect(read('', false)).toBe('http://localhost:3000');
});

test('Babel writes the address into the app', () => {
  expect(API_BASE_URL).toBe('https://backend.test');
});

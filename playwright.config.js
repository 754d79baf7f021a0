// Browser tests: the built preview and program, in Chromium at phone size.
import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/browser.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.test.js',
  fullyParallel: true,
  workers: 2,
  // Limits only end a hang: no test is timed.
  timeout: 300_000,
  expect: { timeout: 40_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Maps are drawn in software, so fewer pixels and frames save minutes.
    deviceScaleFactor: 0.5,
    reducedMotion: 'reduce',
    actionTimeout: 40_000,
    // Far from Sydney, so that any use of the phone's own zone shows.
    timezoneId: 'Europe/London',
    geolocation: { latitude: -33.8688, longitude: 151.2073 },
    permissions: ['geolocation', 'notifications'],
    launchOptions: { executablePath: findBrowser() },
  },
});

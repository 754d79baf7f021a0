import {
  choosePlace,
  expect,
  openTab,
  restartOffline,
  rows,
  shown,
  tap,
  test,
  textsOf,
} from './support/app.js';

test('check 6: Fuel sort and filter', async ({ app }) => {
  await app.setViewportSize({ width: 390, height: 2400 });
  await openTab(app, 'Drive');
  await tap(app, 'P98', 'radio');
  await tap(app, '25 km', 'radio');
  await tap(app, 'E10', 'radio');
  await tap(app, '5 km', 'radio');
  await expect(rows(app, 'fuel').filter({ hasText: 'Cheapest' })).toContainText(
    '165.9'
  );

  const texts = await textsOf(app, 'fuel');
  const prices = texts.map(text => Number(/([\d.]+) c\/L/.exec(text)[1]));
  expect(prices.length).toBeGreaterThan(4);
  expect(prices).toEqual(prices.toSorted((a, b) => a - b));
  expect(texts[0]).toContain('Cheapest');
  for (const text of texts)
    expect(text).toMatch(
      /· (\d+ m|[0-4]\.\d km|5\.0 km) Updated (just now|\d+ min ago)/
    );

  await tap(app, 'Show on the map');
  await expect(rows(app, 'fuel-marker')).toHaveCount(prices.length);
  await rows(app, 'fuel-marker').first().press('Enter');
  await expect(rows(app, 'price').first()).toHaveText(/^E10.*165\.9$/s);
  await expect(app.getByRole('button', { name: 'Directions' })).toBeVisible();
});

test('stored fuel prices show offline until they are a day old', async ({
  app,
}) => {
  await app.clock.install();
  await openTab(app, 'Drive');
  await rows(app, 'fuel').first().waitFor();
  await restartOffline(app);
  await openTab(app, 'Drive');
  await expect(rows(app, 'fuel').first()).toContainText('Cheapest');
  await app.clock.fastForward('24:05:00');
  await expect(shown(app, 'You are offline')).toBeVisible();
  await expect(rows(app, 'fuel')).toHaveCount(0);
});

test('check 7: Full car park', async ({ app, backend }) => {
  await app.setViewportSize({ width: 390, height: 2400 });
  await backend.setSwitches({ fullCarPark: true });
  await openTab(app, 'Drive');
  await openTab(app, 'Parking');
  const full = rows(app, 'car-park').filter({
    has: app.getByText('Full', { exact: true }),
  });
  await expect(full).toContainText(/0 free of \d+/);
  await expect(full).toHaveCSS('background-color', 'rgb(242, 242, 247)');
  await expect(full.getByRole('img', { name: '100% full' })).toBeVisible();
  await expect(rows(app, 'car-park').filter({ hasText: 'Garage' })).toHaveCount(
    0
  );
  await tap(app, 'Garages', 'radio');
  await expect(rows(app, 'car-park').first()).toContainText(/Garage.*Not live/);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('rest areas are listed for a picked area, and filtered', async ({
    app,
  }) => {
    await openTab(app, 'Drive');
    await openTab(app, 'Rest areas');
    await tap(app, 'Pick an area');
    await choosePlace(app, 'Parramatta Station');
    await expect(shown(app, 'Near Parramatta Station')).toBeVisible();
    await tap(app, 'BBQ', 'checkbox');
    await expect(rows(app, 'rest-area').first()).toContainText('BBQ');
    await expect(
      rows(app, 'rest-area').filter({ hasNotText: 'BBQ' })
    ).toHaveCount(0);
    await tap(app, 'Overnight', 'checkbox');
    await expect(
      shown(app, 'Not published for these rest areas')
    ).toBeVisible();
  });
});

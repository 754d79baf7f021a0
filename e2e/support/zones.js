// Getting to the loading zones in the preview.
import { choosePlace, openTab, rows, tap } from './app.js';

export async function openZones(page, vehicle = 'Goods vehicle') {
  await openTab(page, 'Drive');
  await tap(page, 'Loading zones');
  if (vehicle) await tap(page, new RegExp(vehicle), 'radio');
  await rows(page, 'zone').first().waitFor();
}

export async function findZonesAt(page, text, name) {
  await tap(page, /^Delivery address/);
  await choosePlace(page, text, name);
}

export async function setTime(page, control, wallTime) {
  await tap(page, control);
  await page.getByLabel('Date and time', { exact: true }).fill(wallTime);
  await tap(page, 'Set time');
}

// Checks a zone read back from storage, so a damaged one is never shown open.
import {
  PANEL_KINDS,
  READING_KINDS,
  type LoadingZone,
  type Panel,
  type Reading,
  type Sourced,
  type Span,
} from './model';
import { VEHICLES } from './vehicles';

type Check = (value: unknown) => boolean;

const isText: Check = value => typeof value === 'string';
const isNumber: Check = Number.isFinite;
const orNull =
  (check: Check): Check =>
  value =>
    value === null || check(value);
const oneOf =
  (values: readonly unknown[]): Check =>
  value =>
    values.includes(value);
const listOf =
  (check: Check, fewest = 0): Check =>
  value =>
    Array.isArray(value) && value.length >= fewest && value.every(check);

function shaped<Shape>(
  fields: Record<keyof Shape, Check>
): (value: unknown) => value is Shape {
  const checks = Object.entries<Check>(fields);
  return (value): value is Shape =>
    typeof value === 'object' &&
    value !== null &&
    checks.every(([name, check]) => check(Reflect.get(value, name)));
}

const sourced = { source: isText, date: orNull(isText) };

const isPanel = shaped<Panel>({
  kind: oneOf(PANEL_KINDS),
  label: orNull(isText),
  spans: listOf(shaped<Span>({ days: isNumber, from: isNumber, to: isNumber })),
});

const isReading = shaped<Reading>({
  ...sourced,
  kind: oneOf(READING_KINDS),
  text: isText,
  panels: listOf(isPanel),
});

export const isLoadingZone = shaped<LoadingZone>({
  id: isText,
  polygon: listOf(listOf(isNumber, 2), 3),
  hours: isText,
  maxStayMin: isNumber,
  vehicleTypes: listOf(oneOf(VEHICLES)),
  street: isText,
  side: isText,
  crossStreets: isText,
  spaces: orNull(isNumber),
  readings: listOf(isReading, 1),
  notices: listOf(shaped<Sourced>(sourced)),
  dataDate: orNull(isText),
});

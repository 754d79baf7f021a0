// Checks a zone read back from storage, so a damaged one is never shown open.
import {
  isFlag,
  isNumber,
  isText,
  listOf,
  oneOf,
  optional,
  orNull,
  shaped,
} from '../helpers/guards';
import { isApproach } from '../streets';
import {
  PANEL_KINDS,
  READING_KINDS,
  type LoadingZone,
  type Panel,
  type Reading,
  type Sourced,
  type Span,
} from '../model/zones';
import { VEHICLES } from '../model/vehicles';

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
  isProposal: optional(isFlag),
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
  approach: optional(isApproach),
});

// Loading zones: their model, their rules and what a driver reads.
export * from './corrections';
export * from './answer';
export * from './guard';
export * from './holidays';
export * from './hoursAge';
export {
  PANEL_KINDS,
  READING_KINDS,
  proposalOf,
  type LoadingZone,
  type Reading,
  type Sourced,
} from '../model/zones';
export * from './nextZone';
export * from './notes';
export * from './outline';
export * from './search';
export * from './sign/parseSign';
export * from './sign/recordedHours';
export * from './status';
export * from './stop';
export * from './stopRecord';
export * from './stopTimer';
export * from './stopWording';
export type { ZoneReason } from './verdict';
export * from './wording';

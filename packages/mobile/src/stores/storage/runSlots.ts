// What the phone stores of a delivery run.
import {
  isFlag,
  isNumber,
  isRun,
  isText,
  type Run,
} from '@sydney-transit/shared';
import { valueSlot } from './slot';

export const RUN_SLOTS = {
  run: valueSlot<Run | null>(null, isRun),
  /** Pasted text that has not become dockets yet. */
  runDraft: valueSlot('', isText),
  /** The zones map shows the run, not the zones for one door. */
  isRunShown: valueSlot(false, isFlag),
  /** The driver's own minutes for a docket, with which each new run begins. */
  doorMin: valueSlot<number | null>(null, isNumber),
};

// Reads pasted text, whether dockets or a run sheet, as the makings of a run.
import type { DocketMatch } from '../model/places';
import {
  DocketError,
  plainText,
  readDockets,
  refuseTooMany,
} from './dockets/readDockets';
import { doorFound } from './doors';
import type { Docket } from './model';
import { readSheet, type Sheet } from './readSheet';
import { RUN_WORDING } from './wording';

export interface PastedRun {
  /** Those with neither a door nor a doubt have yet to be looked up. */
  dockets: Sheet['dockets'];
  headings: string[];
  /** Set when the text held a run sheet. */
  sheet: Omit<Sheet, 'dockets' | 'otherText'> | null;
}

/** Throws a `DocketError` where there is no docket, or too many with those `held` already. */
export function readRun(pasted: string, held = 0): PastedRun {
  const text = plainText(pasted);
  if (text.trim() === '')
    throw new DocketError('There are no dockets: the text is empty.');
  const sheet = readSheet(text);
  const { dockets: written, headings } = readDockets(sheet?.otherText ?? text);
  const dockets = [...(sheet?.dockets ?? [])];
  for (const docket of written)
    dockets.push({ ...docket, id: dockets.length, door: null, doubt: null });
  if (dockets.length === 0) throw new DocketError(RUN_WORDING.noAddress);
  refuseTooMany(held + dockets.length);
  return { dockets, headings, sheet };
}

const isUnsought = ({ door, doubt }: Docket): boolean => !door && !doubt;

export function doorQueries({ dockets }: PastedRun): string[] {
  return dockets.filter(isUnsought).map(({ query }) => query);
}

/** `matches` answer `doorQueries`, in order. */
export function withDoors(
  { dockets }: PastedRun,
  matches: readonly DocketMatch[]
): Docket[] {
  let answered = 0;
  return dockets.map(({ query: _query, ...docket }) =>
    isUnsought(docket)
      ? { ...docket, ...doorFound(matches[answered++]) }
      : docket
  );
}

export function refuseDoorless(dockets: readonly Docket[]): void {
  if (!dockets.some(({ door }) => door))
    throw new DocketError(RUN_WORDING.noAddress);
}

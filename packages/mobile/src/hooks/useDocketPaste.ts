// Turns pasted text into a run, or adds it to one. The text is kept until that has worked.
import {
  DocketError,
  doorQueries,
  emptyRun,
  readRun,
  refuseDoorless,
  withDockets,
  withDoors,
  type Docket,
  type DocketMatch,
  type PastedRun,
  type Run,
} from '@sydney-transit/shared';
import { useState } from 'react';
import { findDoors } from '../services/api/dockets';
import { Failure } from '../services/failure';
import { now } from '../stores/clock';
import { changeRun, replaceRun } from '../stores/run';
import { getStored, setStored, useStored } from '../stores/stored';

interface Choice {
  /** In place of the run that there is. */
  replaces?: boolean;
  /** The driver will give each door, so none is looked up. */
  isByHand?: boolean;
}

interface DocketPaste {
  text: string;
  setText: (text: string) => void;
  isBusy: boolean;
  problem: { text: string; canPinByHand: boolean } | null;
  submit: (choice?: Choice) => void;
}

const UNFOUND: DocketMatch = { status: 'notFound', place: null };

function newRun({ sheet, headings }: PastedRun, dockets: Docket[]): Run {
  return {
    ...emptyRun(now()),
    dockets,
    headings,
    isChecking: !sheet || dockets.some(({ doubt }) => doubt),
    chosenStart: sheet?.startsAt ?? null,
    doorMin: sheet ? sheet.doorMin : (getStored('doorMin') ?? undefined),
    order: sheet?.order ?? [],
  };
}

async function takeDraft({ replaces, isByHand }: Choice): Promise<void> {
  const run = replaces ? null : getStored('run');
  const pasted = readRun(getStored('runDraft'), run?.dockets.length);
  const queries = doorQueries(pasted);
  const matches = isByHand
    ? queries.map(() => UNFOUND)
    : await findDoors(queries);
  const dockets = withDoors(pasted, matches);
  if (!isByHand) refuseDoorless(dockets);
  const { headings } = pasted;
  if (run)
    changeRun(held => ({
      ...withDockets(held, dockets),
      headings,
      isChecking: true,
    }));
  else replaceRun(newRun(pasted, dockets));
  setStored('runDraft', '');
}

function problemOf(error: unknown): DocketPaste['problem'] {
  if (error instanceof DocketError)
    return { text: error.message, canPinByHand: false };
  if (!(error instanceof Failure)) throw error;
  const text = `The doors could not be looked up. ${error.message}`;
  return { text, canPinByHand: true };
}

export function useDocketPaste(onDone: () => void): DocketPaste {
  const text = useStored('runDraft');
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<DocketPaste['problem']>(null);
  return {
    text,
    setText(typed) {
      setStored('runDraft', typed);
      setProblem(null);
    },
    isBusy,
    problem,
    submit(choice = {}) {
      setIsBusy(true);
      setProblem(null);
      void takeDraft(choice)
        .then(onDone, (error: unknown) => setProblem(problemOf(error)))
        .finally(() => setIsBusy(false));
    },
  };
}

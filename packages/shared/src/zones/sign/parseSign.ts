// Reads a sign's wording into panels. What is not fully understood is marked
// unreadable, which makes the zone's status unknown.
import { EVERY_DAY, type Panel, type Span } from '../../model/zones';
import { USUAL_STAY_MIN } from '../../model/vehicles';
import { mayLackDash, mergeSpans, readSchedule } from './schedule';
import { mayEndTooLate } from './timeRange';
import { ALL_DAY, tokenise, type Heading, type Token } from './tokens';

export const MAX_SIGN_LENGTH = 1000;
const LONGEST_LIMIT_MIN = 240;
const ALWAYS: Span[] = [{ days: EVERY_DAY, ...ALL_DAY }];

export interface Sign {
  panels: Panel[];
  /** A goods vehicle's shortest limit; null if no panel allows loading. */
  maxStayMin: number | null;
}

interface Draft {
  heading: Heading;
  tokens: Token[];
}

interface WordedPanel extends Omit<Heading, 'type'> {
  /** Empty where it names no hours or days. */
  spans: Span[];
  isOtherTimes: boolean;
}

const isSchedule = ({ type }: Token): boolean =>
  type === 'hours' || type === 'days' || type === 'otherTimes';
const isLoading = (token: Token | undefined): boolean =>
  token?.type === 'heading' && token.kind === 'loading';
const isPlate = (token: Token): boolean =>
  token.type === 'condition' && token.isPlate === true;

/** In "P 30mins Loading Zone" the parking heading is the zone's own limit. */
function withLimits(tokens: Token[]): Token[] | null {
  const result = [...tokens];
  for (const [index, token] of tokens.entries()) {
    if (token.type !== 'heading' || token.kind !== 'parking') continue;
    const isBefore = isLoading(tokens[index + 1]);
    if (!isBefore && !isLoading(tokens[index - 1])) continue;
    const { minutes = Infinity } = token;
    // A longer one is likelier a second panel whose separator is missing.
    if (minutes > (isBefore ? 60 : USUAL_STAY_MIN)) return null;
    if (isBefore) result[index] = tokens[index + 1];
    result[isBefore ? index + 1 : index] = { type: 'limit', minutes };
  }
  return result;
}

/** A heading starts a panel, whether or not a separator was typed. */
function splitAtHeadings(tokens: Token[]): Draft[] | null {
  const drafts: Draft[] = [];
  const leading: Token[] = [];
  for (const token of tokens) {
    if (token.type === 'heading') drafts.push({ heading: token, tokens: [] });
    else (drafts[drafts.length - 1]?.tokens ?? leading).push(token);
  }
  if (drafts.length === 0) return null;
  if (drafts.length > 1) {
    const isTimed = (draft: Draft): boolean => draft.tokens.some(isSchedule);
    if (leading.some(isSchedule) || !drafts.every(isTimed)) return null;
  }
  drafts[0].tokens.unshift(...leading);
  return drafts;
}

/** Between two sets of hours, a phrase may be the start of another panel. */
function interrupts(type: Token['type'], tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      token.type === type &&
      tokens.slice(0, index).some(isSchedule) &&
      tokens.slice(index).some(isSchedule)
  );
}

function loadingLimit(tokens: Token[]): number | null {
  const limits = tokens.flatMap(token =>
    token.type === 'limit' ? [token.minutes] : []
  );
  if (limits.length === 0) return USUAL_STAY_MIN;
  if (interrupts('limit', tokens)) return null;
  const minutes = Math.min(...limits);
  return minutes >= 1 && minutes <= LONGEST_LIMIT_MIN ? minutes : null;
}

function readPanel({ heading, tokens }: Draft): WordedPanel | null {
  const { kind, label } = heading;
  const spans = readSchedule(tokens);
  const isOtherTimes = tokens.some(({ type }) => type === 'otherTimes');
  if (!spans || (isOtherTimes && spans.length > 0)) return null;
  if (kind !== 'parking' && mayLackDash(tokens)) return null;
  if (kind === 'parking' && interrupts('condition', tokens)) return null;
  if (kind !== 'loading')
    return { kind, label, spans, isOtherTimes, minutes: heading.minutes };
  const minutes = loadingLimit(tokens);
  const isConditional = tokens.some(({ type }) => type === 'condition');
  return minutes === null || isConditional || spans.some(mayEndTooLate)
    ? null
    : { kind, label, spans, isOtherTimes, minutes };
}

function readPanels(wording: string): WordedPanel[] | null {
  const panels: WordedPanel[] = [];
  for (const part of wording.split('|').filter(text => text.trim() !== '')) {
    const tokens = tokenise(part);
    const above = panels[panels.length - 1];
    if (above && above.kind !== 'loading' && tokens?.every(isPlate)) continue;
    const limited = tokens && withLimits(tokens);
    const drafts = limited && splitAtHeadings(limited);
    if (!drafts) return null;
    for (const draft of drafts) {
      const panel = readPanel(draft);
      if (!panel) return null;
      panels.push(panel);
    }
  }
  return panels.length > 0 ? panels : null;
}

/** With no hours, a second loading panel or a "P15" may be part of the first. */
function mayBeSplit(worded: WordedPanel[]): boolean {
  return worded.some(
    panel =>
      panel.spans.length === 0 &&
      !panel.isOtherTimes &&
      worded.some(
        ({ kind, spans, minutes = 0 }) =>
          kind === 'loading' &&
          (panel.kind === 'loading'
            ? spans.length > 0
            : panel.kind === 'parking' && (panel.minutes ?? Infinity) < minutes)
      )
  );
}

function assemble(worded: WordedPanel[]): Sign | null {
  if (mayBeSplit(worded)) return null;
  const loading = worded.filter(({ kind }) => kind === 'loading');
  const loadsAtOtherTimes = loading.some(panel => panel.isOtherTimes);
  const loadingSpans = mergeSpans(
    loading.flatMap(({ spans }) => (spans.length > 0 ? spans : ALWAYS))
  );
  const panels: Panel[] = [];
  if (loading.length > 0)
    panels.push({ kind: 'loading', label: null, spans: loadingSpans });
  for (const { kind, label, spans, isOtherTimes } of worded) {
    if (kind === 'loading') continue;
    if (spans.length > 0) {
      const beatsLoading = loadsAtOtherTimes ? 'prohibition' : kind;
      panels.push({ kind: beatsLoading, label, spans: mergeSpans(spans) });
    } else if (loadsAtOtherTimes) return null;
    else if (kind === 'prohibition' && !isOtherTimes && loading.length > 0)
      // An untimed ban may be meant for all times, or only for the others.
      panels.push({ kind: 'unreadable', label, spans: loadingSpans });
    else panels.push({ kind: 'otherTimes', label, spans: [] });
  }
  // "Other times" than what? A panel is missing.
  if (loadsAtOtherTimes && panels.length === 1) return null;
  const limits = loading.map(({ minutes = USUAL_STAY_MIN }) => minutes);
  return { panels, maxStayMin: limits.length > 0 ? Math.min(...limits) : null };
}

/** Panels are separated by `|`. */
export function parseSign(wording: string): Sign {
  const worded = wording.length <= MAX_SIGN_LENGTH ? readPanels(wording) : null;
  return (
    (worded && assemble(worded)) ?? {
      panels: [{ kind: 'unreadable', label: null, spans: ALWAYS }],
      maxStayMin: null,
    }
  );
}

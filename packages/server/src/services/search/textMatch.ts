// Scores how well terms fit an entry: a place, a stop or a line.
import { isStreetType, JOINING_WORDS, wordsOf } from '@sydney-transit/shared';
import { aliasOf, contextWordsOf, type NewEntry } from './entry';
import { FIT } from './spelling';
import type { Term } from './terms';
import { WordClaims } from './wordClaims';

export interface TextMatch {
  /** About 136 for a name typed whole. */
  score: number;
  /** How many terms fit, up to the first that is about something else. */
  length: number;
  /** How many terms lead up to the last that is in the name. */
  nameLength: number;
  /** Every word that tells this name from others was typed. */
  isWhole: boolean;
  /** No word of the name was misspelt, cut short or out of order. */
  isExact: boolean;
  hasTypo: boolean;
  /** Words after the name fit the entry's own suburb or address. */
  namesSuburb: boolean;
  lacksStreetType: boolean;
}

/** A word of the suburb or address counts for less than one of the name. */
const CONTEXT_SHARE = 0.9;
const POINTS = {
  fit: 100,
  wholeName: 30,
  firstWord: 6,
  optionalWord: 6,
  streetAndSuburb: 44,
  streetTypeUnsaid: -8,
  hotelUnsaid: -6,
  outOfOrder: -12,
};

/** For a match by something other than the name. */
export const WHOLE_MATCH: TextMatch = {
  score: POINTS.fit + POINTS.wholeName,
  length: 1,
  nameLength: 1,
  isWhole: true,
  isExact: true,
  hasTypo: false,
  namesSuburb: false,
  lacksStreetType: false,
};

/** People leave these out: "Central" for "Central Railway Station". */
const UNSAID = /^(station|railway|wharf|sydney|hotel|pty|ltd)$/;
const STATE = /^(new|south|wales)$/;
const COMPASS = /^(north|south|east|west)$/;

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** The positions of the words that tell this name from others. */
function tellingWords({ kind }: NewEntry, words: string[]): number[] {
  function isUnsaid(word: string, at: number): boolean {
    if (JOINING_WORDS.has(word)) return true;
    if (kind === 'street' || kind === 'corner')
      return at > 0 && (isStreetType(word) || (at > 1 && COMPASS.test(word)));
    if (kind === 'suburb') return false;
    return UNSAID.test(word) || (STATE.test(word) && words.includes('wales'));
  }
  const all = [...words.keys()];
  const telling = all.filter(at => !isUnsaid(words[at], at));
  return telling.length > 0 ? telling : all;
}

interface Fits {
  opensWithName: boolean;
  inName: number[];
  inContext: number[];
  optional: number;
  /** A word after a comma that only begins a suburb may be a person's name. */
  namesSuburb: boolean;
  length: number;
  nameLength: number;
}

function fitsOf(terms: Term[], name: WordClaims, context: WordClaims): Fits {
  const fits: Fits = {
    opensWithName: false,
    inName: [],
    inContext: [],
    optional: 0,
    namesSuburb: false,
    length: 0,
    nameLength: 0,
  };
  while (fits.length < terms.length) {
    const [term, next] = terms.slice(fits.length);
    const isFirst = fits.length === 0;
    const isOptional = term.isOptional && !isFirst;
    const joined = [name, context].find(words => words.claimJoined(term, next));
    // The "South" of "NSW" is not that of Hay South.
    const isSpare = isOptional && STATE.test(term.text) && !name.has('wales');
    const floor = isSpare ? FIT.exact : isOptional ? FIT.shortened : 0;
    const toBeat = isFirst ? 0 : context.bestFit(term) * CONTEXT_SHARE ** 2;
    const words = joined ?? name;
    const first = joined
      ? FIT.spacedOtherwise
      : name.claim(term, Math.max(floor, toBeat));
    const isInName = first > 0 && words === name;
    // The "St" of "George St" is not the George Hotel's address.
    const isStray = isStreetType(term.text) && fits.nameLength === fits.length;
    const fit = first || (isStray ? 0 : context.claim(term, floor));
    if (fit === 0 && !isOptional) break;

    fits.length += joined ? 2 : 1;
    if (isFirst) fits.opensWithName = isInName;
    if (isInName) fits.nameLength = fits.length;
    if (isOptional) fits.optional += fit;
    else if (isInName) fits.inName.push(fit);
    else {
      fits.inContext.push(fit * CONTEXT_SHARE);
      if (fit >= FIT.spacedOtherwise || !term.opensPhrase)
        fits.namesSuburb = true;
    }
  }
  return fits;
}

/** A stop is named for a place and then its street: "Taylor Square, Oxford St". */
function placeShare(
  { kind, name }: NewEntry,
  { typedShare }: WordClaims
): number {
  const place =
    kind === 'stop' && name.includes(',') ? wordsOf(name.split(',')[0]) : [];
  const shares = typedShare
    .slice(0, place.length)
    .filter((_, at) => !JOINING_WORDS.has(place[at]));
  return shares.length > 0 ? mean(shares) : 0;
}

/** Null when the entry is not what the first terms mean. */
export function matchText(terms: Term[], entry: NewEntry): TextMatch | null {
  if (terms[0].text === aliasOf(entry)) {
    const score = POINTS.fit * FIT.alias + POINTS.wholeName;
    const end = terms.findIndex((term, at) => at > 0 && !term.isOptional);
    const length = end < 0 ? terms.length : end;
    return { ...WHOLE_MATCH, score, length, isExact: false };
  }
  const isStreet = entry.kind === 'street';
  const words = wordsOf(entry.name);
  const name = new WordClaims(words, entry.kind);
  const fits = fitsOf(terms, name, new WordClaims(contextWordsOf(entry)));
  const shares = tellingWords(entry, words).map(at => name.typedShare[at]);
  const typedCount = shares.filter(Boolean).length;
  // A corner is meant only when both of its streets are.
  if (typedCount < (entry.kind === 'corner' ? 2 : 1)) return null;

  const isWhole = typedCount === shares.length;
  const isWholeStreet = isStreet && !name.typedShare.includes(0);
  const isInOrder = name.isInOrder || entry.kind === 'corner';
  const isExact =
    isInOrder && fits.inName.every(fit => fit >= FIT.spacedOtherwise);
  // A scrap of a name, in the right street or suburb, is mere coincidence.
  const opensName = isExact && shares[0] > 0;
  const isScrap = !(isWhole && fits.opensWithName) && !opensName;
  if (isScrap && fits.inContext.length > 0) return null;
  return {
    score:
      POINTS.fit * mean([...fits.inName, ...(isStreet ? [] : fits.inContext)]) +
      POINTS.wholeName * Math.max(mean(shares), placeShare(entry, name)) +
      (name.typedShare[words.indexOf('hotel')] === 0 ? POINTS.hotelUnsaid : 0) +
      (isInOrder ? 0 : POINTS.outOfOrder) +
      POINTS.optionalWord * fits.optional +
      (shares[0] > 0 || entry.kind === 'corner' ? POINTS.firstWord : 0) +
      // A suburb after a street's whole name outweighs any distance.
      (isWholeStreet && fits.namesSuburb ? POINTS.streetAndSuburb : 0) +
      (isStreet && !isWholeStreet ? POINTS.streetTypeUnsaid : 0),
    length: fits.length,
    nameLength: fits.nameLength,
    isWhole,
    isExact,
    namesSuburb: fits.namesSuburb,
    hasTypo: fits.inName.some(fit => FIT.typo.includes(fit)),
    lacksStreetType:
      isStreet &&
      words.some((word, at) => at > 0 && isStreetType(word)) &&
      !words.some(
        (word, at) => at > 0 && isStreetType(word) && name.typedShare[at] > 0
      ),
  };
}

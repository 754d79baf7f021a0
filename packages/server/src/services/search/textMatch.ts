// Scores how well a query's words fit a name, whichever source it came from.
import { isInCbd } from '@sydney-transit/shared';
import { aliasOf, contextWordsOf, type NewEntry } from './entry';
import type { Term } from './query';
import { FIT, WordClaims } from './wordClaims';
import { isStreetType, JOINING_WORDS, wordsOf } from './words';

const CONTEXT_SHARE = 0.9;
const LEAST_MEAN_FIT = 0.4;
const POINTS = {
  fit: 100,
  wholeName: 30,
  firstWord: 6,
  optionalWord: 6,
  streetAndSuburb: 40,
  streetTypeUnsaid: -8,
  otherPostcode: -45,
};

/** People leave these out: "Central" for "Central Railway Station". */
const UNSAID = new Set(['station', 'railway', 'wharf', 'sydney']);
const POSTCODE = /^2\d{3}$/;
const CBD_POSTCODE = '2000';
const STATE = new Set(['new', 'south', 'wales']);

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** The positions of the words that tell this name from others. */
function tellingWords({ kind }: NewEntry, words: string[]): number[] {
  function isUnsaid(word: string, at: number): boolean {
    if (JOINING_WORDS.has(word)) return true;
    if (kind === 'street' || kind === 'corner')
      return at > 0 && isStreetType(word);
    if (kind === 'suburb') return false;
    return UNSAID.has(word) || (STATE.has(word) && words.includes('wales'));
  }
  const all = [...words.keys()];
  const telling = all.filter(at => !isUnsaid(words[at], at));
  return telling.length > 0 ? telling : all;
}

interface Fits {
  needed: number[];
  optional: number;
  /** The best fit of a needed term outside the name. */
  context: number;
  /** The needed terms that fit nothing. */
  unmatched: string[];
}

function fitsOf(terms: Term[], name: WordClaims, context: WordClaims): Fits {
  const fits: Fits = { needed: [], optional: 0, context: 0, unmatched: [] };
  for (let index = 0; index < terms.length; index++) {
    const [term, next] = [terms[index], terms[index + 1]];
    if (name.claimJoined(term, next) || context.claimJoined(term, next)) {
      fits.needed.push(FIT.spacedOtherwise, FIT.spacedOtherwise);
      index++;
      continue;
    }
    const toBeat = index === 0 ? 0 : context.bestFit(term) * CONTEXT_SHARE ** 2;
    const inName = name.claim(term, toBeat);
    const inContext = inName > 0 ? 0 : context.claim(term) * CONTEXT_SHARE;
    if (term.isOptional) fits.optional += inName + inContext;
    else {
      fits.needed.push(inName + inContext);
      if (inName + inContext === 0) fits.unmatched.push(term.text);
      fits.context = Math.max(fits.context, inContext);
    }
  }
  return fits;
}

/** The zones name no postcode, and nor do some address lists. */
function isInOtherPostcode(terms: Term[], entry: NewEntry): boolean {
  const typed = terms.findLast(
    ({ text, isOptional }) => isOptional && POSTCODE.test(text)
  )?.text;
  if (!typed || entry.name.includes(typed)) return false;
  return (entry.postcode || (isInCbd(entry) ? CBD_POSTCODE : typed)) !== typed;
}

/** The typed words that `textScore` passed over. */
export function unmatchedWords(terms: Term[], entry: NewEntry): string {
  const name = new WordClaims(wordsOf(entry.name));
  return fitsOf(
    terms,
    name,
    new WordClaims(contextWordsOf(entry))
  ).unmatched.join(' ');
}

/** About 136 for a name typed whole. Null when the entry is not what was meant. */
export function textScore(
  terms: Term[],
  entry: NewEntry,
  alias = aliasOf(entry)
): number | null {
  if (terms.length === 1 && terms[0].text === alias.toLowerCase())
    return POINTS.fit * FIT.alias + POINTS.wholeName;

  const words = wordsOf(entry.name);
  const name = new WordClaims(words);
  const fits = fitsOf(terms, name, new WordClaims(contextWordsOf(entry)));
  const shares = tellingWords(entry, words).map(at => name.typedShare[at]);
  const wholeness = mean(shares);
  if (wholeness === 0 || mean(fits.needed) < LEAST_MEAN_FIT) return null;
  // Words left over are forgiven only after a name typed in full.
  if (fits.needed.includes(0) && wholeness < 1) return null;
  // A corner is meant only when both of its streets are.
  if (entry.kind === 'corner' && shares.filter(Boolean).length < 2) return null;

  // A suburb after a street's whole name outweighs any distance.
  const isWholeStreet = entry.kind === 'street' && !name.typedShare.includes(0);
  return (
    POINTS.fit * mean(fits.needed) +
    POINTS.wholeName * wholeness +
    POINTS.optionalWord * fits.optional +
    (shares[0] > 0 || entry.kind === 'corner' ? POINTS.firstWord : 0) +
    (isWholeStreet ? POINTS.streetAndSuburb * fits.context : 0) +
    (isInOtherPostcode(terms, entry) ? POINTS.otherPostcode : 0) +
    (entry.kind === 'street' && !isWholeStreet ? POINTS.streetTypeUnsaid : 0)
  );
}

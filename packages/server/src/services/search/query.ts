// Reads what someone typed or pasted into the ways that it might be meant.
import { readAddressLine, type HouseNumber } from './address';
import { slipsOf } from './spelling';
import { isStreetType, JOINING_WORDS, synonymsOf, wordsOf } from './words';

export interface Term {
  text: string;
  synonyms: string[];
  /** Skeletons of the words that this may be a typo for. */
  slips: Set<string>;
  /** The last word, which may still be being typed. */
  isLast: boolean;
  /** A postcode or the like, which a right answer may lack. */
  isOptional: boolean;
}

export interface Query {
  /** All of it, as a name. */
  terms: Term[];
  /** The terms are those after the number. */
  address: { number: HouseNumber; terms: Term[] } | null;
  corner: [Term[], Term[]] | null;
}

const MOST_TERMS = 10;
const LONGEST_STREET_NAME = 3;
const STATE_AND_COUNTRY =
  /(?<=[\p{L}\d][ ,]{1,3})(?<!\bof )(n\.?s\.?w|new south wales|act|australia|(?<=\d{4}[ ,]+)aus?)(?=[ ,.]*($|\d|\bau))/giu;
/** A docket's phone number or post box would pass for a house number. */
const CONTACT_DETAILS =
  /(\b(ph|phone|tel|mob|mobile)\b[.: ]*)?(\+61 ?|\(?\b0)[2-8]\)?([ -]?\d){8}\b|\b(g?p\.? ?o\.? box|locked bag) \w+/gi;
/** A block is found by its first corner. */
const BLOCK = / between (.+?) (and|&) [^,]*/i;
const CORNER_OPENING =
  /^(the )?((cnr|crn|intersection)\b\.?( of\b)?|corner( of\b|(?= .*(&| and ))))/i;
/** "Sydney N" is on its way to "Sydney NSW". */
const UNFINISHED_STATE = /(?<=\S sydney)[ ,]+ns?$/i;
const CORNER_JOIN = /[&@+/]| and | at | x | cnr | corner /i;
const OPTIONAL = /^(sydney|cbd|\d{4})$/;

function termsOf(text: string): Term[] {
  const words = wordsOf(text).slice(0, MOST_TERMS);
  // A joining word at the end may be the start of a longer one.
  const kept = words.filter(
    (word, index) => !JOINING_WORDS.has(word) || index === words.length - 1
  );
  return kept.map((word, index) => {
    const synonyms = synonymsOf(word);
    return {
      text: word,
      synonyms,
      slips: synonyms.length > 1 ? new Set() : slipsOf(word),
      isLast: index === kept.length - 1,
      isOptional: index > 0 && (OPTIONAL.test(word) || JOINING_WORDS.has(word)),
    };
  });
}

export function readQuery(typed: string): Query {
  const text = typed
    .replace(/\s+/g, ' ')
    .replace(CONTACT_DETAILS, '')
    .replace(BLOCK, ' & $1')
    .replace(STATE_AND_COUNTRY, '')
    .replace(UNFINISHED_STATE, '')
    .replace(CORNER_OPENING, '');
  const { number, rest } = readAddressLine(text);
  if (number)
    return {
      terms: termsOf(text),
      address: { number, terms: termsOf(rest) },
      corner: null,
    };
  const sides = rest.split(CORNER_JOIN).map(termsOf);
  const isCorner = sides.length === 2 && sides.every(side => side.length > 0);
  return {
    terms: termsOf(isCorner ? rest.replace(CORNER_JOIN, ' ') : rest || text),
    address: null,
    corner: isCorner ? [sides[0], sides[1]] : null,
  };
}

/** The ways to split "7 Eleven George St" in two, longest street first. */
export function businessReadings(
  typed: string
): { business: string; rest: string }[] {
  const words = typed.split(/[\s,]+/).filter(word => word !== '');
  const typeAt = words.findIndex(
    (word, index) => index > 1 && wordsOf(word).some(isStreetType)
  );
  const readings = [];
  for (let at = Math.max(1, typeAt - LONGEST_STREET_NAME); at < typeAt; at++)
    readings.push({
      business: words.slice(0, at).join(' '),
      rest: words.slice(at).join(' '),
    });
  return readings;
}

// Reads a search or a pasted docket into the ways that it might be meant.
import { isStreetType } from '@sydney-transit/shared';
import { readHouseNumber, type HouseNumber } from './address';
import { termsOf, type Term } from './terms';

/** A number and the words after it, which may be its street. */
export interface AddressReading {
  number: HouseNumber;
  terms: Term[];
  /** How many of the terms lead up to a street type; 0 if none does. */
  streetLength: number;
  /** "Level" in "Level 5 Martin Place", where 5 is probably not the house. */
  part: string | null;
  isAside: boolean;
}

export interface Query {
  text: string;
  terms: Term[];
  /** In the order written. */
  addresses: AddressReading[];
  corner: [Term[], Term[]] | null;
}

const MOST_ADDRESSES = 3;
const LONGEST_STREET = 5;
const LONGEST_STREET_AND_SUBURB = 10;

const REWRITES: [RegExp, string][] = [
  [/[^\S\n\t]+/g, ' '],
  // A phone number or a post box would pass for a house number.
  [
    /(\b(ph|phone|tel|mob|mobile)\b[.: ]*)?(\+61 ?|\(?\b0)[2-8]\)?([ -]?\d){8}\b/gi,
    ',',
  ],
  [/\b(g?p\.? ?o\.? box|locked bag) \w+|\S+@\S+\.\w+/gi, ','],
  [/\b(n\.?s\.?w\.?|new south wales)(?!\p{L})/giu, 'NSW '],
  [/(?<=\b\d+)(?=\p{L}{3})/gu, ' '],
  [/\busyd\b/gi, 'University of Sydney'],
  // A block is found by its first corner.
  [/ between (.+?) (and|&) [^,]*/i, ' & $1'],
  [/(?<=\b(st|street|rd|road)\W+)(cnr|corner)\b( of\b)?/i, '&'],
  [
    /\b(the )?((cnr|crn|intersection)\b\.?( of\b)?|corner( of\b|(?= .*(&| and ))))/i,
    ',',
  ],
];

const NUMBER = /^\d{1,5}[a-z]?$/;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(
  ' '
);
const ORDINAL = /^\d+(st|nd|rd|th)$/;
const RANGE_GAP = /^ ?[-–—] ?$/;
const CORNER_GAP = /[&@+/]|\b(and|at)\b/;
/** These are always followed by their own number. */
const NUMBERED_PART =
  /^(levels?|lvl|lv|l|unit|u|apartment|apt|flat|suite|ste|tenancy|lot)$/;
/** These may also end a name, as in "Governor Phillip Tower 1 Farrer Place". */
const OTHER_PART =
  /^(shop|office|kiosk|floor|fl|room|rm|dock|bay|gate|door|tower|building|bldg)$/;

export const isBuildingPart = (word: string): boolean =>
  NUMBERED_PART.test(word) || OTHER_PART.test(word);

const labelsPart = (terms: Term[], index: number): boolean =>
  isBuildingPart(terms[index - 1]?.text ?? '') && !terms[index].opensPhrase;

function numberAt(terms: Term[], index: number): HouseNumber | null {
  const { text, gap } = terms[index];
  const spelt = NUMBER_WORDS.indexOf(text) + 1;
  if (spelt > 0) return readHouseNumber(String(spelt));
  const before = terms[index - 1]?.text ?? '';
  const followsDigit = /\d$/.test(before);
  // The end of "3.01" or "10:30".
  if (!NUMBER.test(text) || (followsDigit && /^[.:]$/.test(gap))) return null;
  const isRange =
    NUMBER.test(before) &&
    RANGE_GAP.test(gap) &&
    parseInt(before) <= parseInt(text) &&
    !labelsPart(terms, index - 1);
  return readHouseNumber(isRange ? `${before}-${text}` : text);
}

function readingAt(all: Term[], index: number): AddressReading[] {
  const number = numberAt(all, index);
  const terms = all.slice(index + 1, index + 1 + LONGEST_STREET_AND_SUBURB);
  const isWord = ({ text }: Term): boolean =>
    /^\D/.test(text) || ORDINAL.test(text);
  if (!number || terms.length === 0 || !isWord(terms[0])) return [];
  const isPart = labelsPart(all, index);
  if (isPart && terms[0].opensPhrase) return [];
  const stop = terms.findIndex(
    (term, at) =>
      at > 0 && (isStreetType(term.text) || term.opensPhrase || !isWord(term))
  );
  const hasType =
    stop > 0 && stop < LONGEST_STREET && isStreetType(terms[stop].text);
  const isNumberedPart = isPart && NUMBERED_PART.test(all[index - 1].text);
  return [
    {
      number,
      terms,
      streetLength: hasType ? stop + 1 : 0,
      part: isNumberedPart ? all[index - 1].text : null,
      isAside: isPart || all[index].isAside || terms[0].opensPhrase,
    },
  ];
}

/** Those with a street type are the likeliest, so they are never the ones cut. */
function addressesIn(terms: Term[]): AddressReading[] {
  const all = terms.flatMap((_, index) => readingAt(terms, index));
  const kept = all
    .toSorted((a, b) => Math.sign(b.streetLength) - Math.sign(a.streetLength))
    .slice(0, MOST_ADDRESSES);
  return all.filter(reading => kept.includes(reading));
}

function cornerIn(terms: Term[]): Query['corner'] {
  const join = terms.findIndex(
    (term, at) => at > 0 && CORNER_GAP.test(term.gap)
  );
  if (join < 0) return null;
  const start = terms.findLastIndex(
    (term, at) => at < join && term.opensPhrase
  );
  return [
    terms.slice(Math.max(start, join - LONGEST_STREET), join),
    terms.slice(join, join + LONGEST_STREET_AND_SUBURB),
  ];
}

/** A docket `isFinished`; in a search the last word may be half typed. */
export function readQuery(typed: string, isFinished = false): Query {
  const text = REWRITES.reduce(
    (sofar, [pattern, replacement]) => sofar.replace(pattern, replacement),
    typed
  );
  const terms = termsOf(text, isFinished);
  return {
    text,
    terms,
    addresses: addressesIn(terms),
    corner: cornerIn(terms),
  };
}

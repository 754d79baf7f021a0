// Reads an address written on one line, by a person or in a file.
import { isStreetType } from '@sydney-transit/shared';

/** "12", "12A" or "264-278". */
export interface HouseNumber {
  label: string;
  first: number;
  last: number;
}

export interface AddressLine {
  /** Whatever stands before the number, such as a business. */
  lead: string;
  number: HouseNumber | null;
  /** The street and all that follows it. */
  rest: string;
  /** A flat, shop or level was named, and left out. */
  isPart: boolean;
}

const NUMBER = String.raw`(\d{1,5})(?!\d|(?:st|nd|rd|th)\b)([a-z]\b)?`;
const NUMBER_OR_RANGE = String.raw`${NUMBER}(?:\s?[-–—]\s?${NUMBER})?`;
const ANY_NUMBER = new RegExp(NUMBER_OR_RANGE, 'i');
const NUMBER_BEFORE_STREET = new RegExp(
  String.raw`(?<![\p{L}\d])${NUMBER_OR_RANGE}[\s,]*(?=\p{L}{2}|(?<=\s)\p{L}|\d+(?:st|nd|rd|th)\b)`,
  'giu'
);
const PARTS_OF_BUILDING =
  /\b(?:(?:unit|apartment|apt|flat|shop|suite|ste|office|kiosk|tenancy|level|lvl|lv|floor|lot|u|l)\.? ?[a-z]{0,2}\d[\w.]*(?:-\d+(?!\d|[a-z]? [a-z]))? ?\/?|(?:ground|\d+(?:st|nd|rd|th)) (?:floor|level)\b|[a-z]{0,2}\d[\w.]{0,5} ?\/ ?(?=\d))/gi;

/** Also the first word of many street names, as in "Cedar Grove Road". */
const RARER_STREET_TYPES = new Set(
  'grove court terrace square arcade walk mews loop circle chase rise track trail glen row ridge knoll gardens mall glade promenade parkway broadway'.split(
    ' '
  )
);

function houseNumberOf(match: RegExpMatchArray): HouseNumber {
  const [, from, fromLetter = '', to, toLetter = ''] = match;
  const first = Number(from);
  const end = to ? `-${to}${toLetter}` : '';
  return {
    label: `${first}${fromLetter}${end}`.toUpperCase(),
    first,
    last: Math.max(first, Number(to ?? from)),
  };
}

/** For a cell that holds only the number, perhaps after a flat's: "5/200". */
export function readHouseNumber(text: string): HouseNumber | null {
  const match = ANY_NUMBER.exec(text.slice(text.lastIndexOf('/') + 1));
  return match && houseNumberOf(match);
}

export function readAddressLine(line: string): AddressLine {
  const tidy = line.replace(/\s+/g, ' ');
  const text = tidy.replace(PARTS_OF_BUILDING, ',');
  const isPart = text !== tidy;
  const matches = [...text.matchAll(NUMBER_BEFORE_STREET)];
  // In "7 Eleven, 200 George St" the house number is the one nearest the street.
  const streetAt = [...text.matchAll(/(?<=\p{L} )\p{L}+/gu)].find(([word]) =>
    isStreetType(word.toLowerCase())
  )?.index;
  const match =
    matches.findLast(({ index }) => index < (streetAt ?? 0)) ?? matches.at(0);
  if (!match)
    return { lead: '', number: null, rest: text.replace(/^[ ,]+/, ''), isPart };
  return {
    lead: text.slice(0, match.index),
    number: houseNumberOf(match),
    rest: text.slice(match.index + match[0].length),
    isPart,
  };
}

function streetLength(words: string[]): number {
  const lower = words.map(word => word.toLowerCase().replace('.', ''));
  const endingAt = (isType: (word: string) => boolean): number =>
    lower.findIndex((word, index) => index > 0 && isType(word)) + 1;
  return (
    endingAt(word => isStreetType(word) && !RARER_STREET_TYPES.has(word)) ||
    endingAt(word => RARER_STREET_TYPES.has(word)) ||
    (lower[0] === 'the' ? 2 : Math.max(1, words.length - 1))
  );
}

/** Splits "BARDIA PARADE HOLSWORTHY NSW 2173", with or without commas. */
export function splitStreetLine(line: string): {
  street: string;
  suburb: string;
  postcode: string;
} {
  const [tail, postcode = ''] =
    /(?:[ ,]+(?:NSW|ACT))?(?:[ ,]+(\d{4}))?(?:[ ,]+Australia)?$/i.exec(
      line
    ) ?? [''];
  const text = line.slice(0, line.length - tail.length);
  const [street, suburb] = text.split(',');
  if (suburb !== undefined) return { street, suburb, postcode };
  const words = text.split(' ');
  const length = streetLength(words);
  return {
    street: words.slice(0, length).join(' '),
    suburb: words.slice(length).join(' '),
    postcode,
  };
}

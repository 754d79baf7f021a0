// Finds the places that a longer text mentions, among names and instructions.
import { boundsAround, distanceMetres } from '@sydney-transit/shared';
import { closestPair } from './geometry';
import { isBuildingPart, type Query } from './query';
import { doubted, resultOf, type Result } from './result';
import type { Search } from './search';
import { withSuburbChecked } from './suburbCheck';
import { isContactWord, type Term } from './terms';

interface Mention extends Result {
  /** Its position in the query's terms. */
  start: number;
  /** Whole and exact, or all that stands between two commas. */
  isClear: boolean;
  /** Another mention bears it out. */
  isLocated?: boolean;
}

const MOST_STARTS = 12;
const MOST_MISSPELT_STARTS = 3;
const LONGEST_MENTION = 8;
/** A shop is known by the street or the landmark this close to it. */
const BESIDE_METRES = { street: 70, landmark: 250 };
const POINTS = {
  /** Part of the text ranks below a typo in the whole. */
  mention: -60,
  perWord: 10,
  perEarlierWord: -0.5,
  wholePhrase: 15,
  aside: -40,
  suburb: -30,
  beside: 12,
  onOtherStreet: -40,
};

const endOf = ({ start, length }: Mention): number => start + length;

function canStart({ text, isOptional }: Term, previous?: Term): boolean {
  const isLabel = isBuildingPart(previous?.text ?? '') && /\d/.test(text);
  if (isLabel || isBuildingPart(text)) return false;
  return !isOptional || text === 'sydney' || text === 'australia';
}

function mentionsAt(
  all: Term[],
  start: number,
  isStrict: boolean,
  search: Search
): Mention[] {
  const terms = all.slice(start, start + LONGEST_MENTION);
  const [{ opensPhrase, isAside }] = terms;
  const fillsPhrase = (length: number): boolean =>
    opensPhrase && (all[start + length]?.opensPhrase ?? true);
  const results = search
    .hits(terms, { leading: 1, isStrict })
    .filter(hit => !hit.lacksStreetType)
    .filter(hit => hit.nameLength > 1 || /\D/.test(terms[0].text))
    .map(hit => {
      const { entry, length } = hit;
      const words = terms.slice(0, length).filter(term => !term.isOptional);
      const points =
        POINTS.mention +
        POINTS.perEarlierWord * start +
        (entry.kind === 'street' ? 0 : POINTS.perWord * words.length) +
        (fillsPhrase(length) ? POINTS.wholePhrase : 0) +
        (isAside ? POINTS.aside : 0) +
        (entry.kind === 'suburb' ? POINTS.suburb : 0);
      return resultOf(hit, points);
    });
  const isClear = ({ isWhole, isExact, length }: Result): boolean =>
    (isWhole && isExact) || fillsPhrase(length);
  return [
    ...withSuburbChecked(results.filter(isClear), terms, search),
    ...results.filter(
      result => !isClear(result) && result.isExact && opensPhrase
    ),
  ].map(result => ({ ...result, start, isClear: isClear(result) }));
}

/** "Four Seasons" does not mention Seasons, nor "George St" the George Hotel. */
function isWithin(inner: Mention, outer: Mention): boolean {
  return (
    outer.isWhole &&
    outer.isExact &&
    inner.start >= outer.start &&
    inner.start + inner.nameLength <= outer.start + outer.nameLength &&
    (inner.nameLength < outer.nameLength || !inner.isExact)
  );
}

/** From 1 at the other place down to 0, and below that when not beside it. */
function closeness({ place }: Mention, { entry, gazetteer }: Mention): number {
  if (entry.kind !== 'street')
    return 1 - distanceMetres(place, entry) / BESIDE_METRES.landmark;
  const doors = gazetteer.addressesWithin(
    entry,
    boundsAround(place, BESIDE_METRES.street)
  );
  return (
    1 - (closestPair([place], doors)?.metres ?? Infinity) / BESIDE_METRES.street
  );
}

/** "Starbucks Wynyard" is the Starbucks beside Wynyard, and neither alone. */
function located(mention: Mention, areas: Mention[]): Mention[] {
  const { entry, start, isClear, isExact, score } = mention;
  if (entry.kind !== 'landmark' || !isExact) return isClear ? [mention] : [];
  const others = areas.filter(other =>
    isClear
      ? other.start >= endOf(mention) || endOf(other) <= start
      : other.start === endOf(mention)
  );
  const scores = others
    .filter(
      other =>
        other.entry.kind === 'street' ||
        other.entry.prominence > entry.prominence
    )
    .map(other => ({
      base: Math.max(score, other.score),
      share: closeness(mention, other),
    }))
    .filter(({ share }) => share > 0)
    .map(({ base, share }) => base + POINTS.beside * share);
  if (scores.length > 0)
    return [{ ...mention, score: Math.max(...scores), isLocated: true }];
  if (!isClear) return [];
  const street = others.find(
    other => other.entry.kind === 'street' && other.start === endOf(mention)
  );
  if (!street) return [mention];
  const note = `Not on ${street.entry.name}`;
  return [{ ...mention, ...doubted(mention, note, POINTS.onOtherStreet) }];
}

/** No word beside it may be more of some other name, as in "Sheraton Grand". */
function standsAlone(mention: Mention, terms: Term[]): boolean {
  const isNoise = (term?: Term): boolean =>
    !term || term.isAside || isBuildingPart(term.text) || /\d/.test(term.text);
  const [first, next] = [terms[mention.start], terms.at(endOf(mention))];
  return (
    (first.opensPhrase || isNoise(terms[mention.start - 1])) &&
    (next?.opensPhrase || isNoise(next) || isContactWord(next?.text ?? ''))
  );
}

/** Says what was passed over, unless the mention is plainly the place meant. */
function explained(mention: Mention, { text, terms }: Query): Result {
  const { place, nameLength, isLocated } = mention;
  const { kind, approximate } = place;
  const isDistinctive =
    kind === 'corner' || (kind === 'landmark' && (nameLength > 1 || isLocated));
  const isArea = kind === 'street' || kind === 'suburb';
  if (approximate || isDistinctive || (!isArea && standsAlone(mention, terms)))
    return mention;
  const lead = text.slice(0, terms[mention.start].at).replace(/^\W+|\W+$/g, '');
  return lead && kind !== 'landmark'
    ? doubted(mention, `${lead} not found; showing the ${kind}`)
    : { ...mention, isWhole: false };
}

/** `taken` are the terms that are already known to be a street's. */
export function mentionedPlaces(
  query: Query,
  search: Search,
  taken: Term[] = []
): Result[] {
  const { terms } = query;
  const starts = [...terms.keys()]
    .filter(
      at => canStart(terms[at], terms[at - 1]) && !taken.includes(terms[at])
    )
    .slice(0, MOST_STARTS);
  const lenient = starts
    .filter(at => terms[at].opensPhrase)
    .slice(0, MOST_MISSPELT_STARTS);
  const all = starts.flatMap(at =>
    mentionsAt(terms, at, !lenient.includes(at), search)
  );
  const mentions = all.filter(
    inner => !all.some(outer => isWithin(inner, outer))
  );
  const areas = mentions.filter(
    ({ isWhole, isExact, entry, start }) =>
      isWhole && isExact && entry.kind !== 'suburb' && !terms[start].isAside
  );
  return mentions
    .flatMap(mention => located(mention, areas))
    .map(mention => explained(mention, query));
}

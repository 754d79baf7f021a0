// Splits one panel's wording into known phrases. One unknown word fails it.
import { MINUTES_PER_DAY } from '../../time/sydney';
import {
  EVERY_DAY,
  HOLIDAYS,
  WEEKDAYS,
  WEEKEND,
  type Hours,
} from '../../model/zones';
import { TIME_RANGE, readTimeRange } from './timeRange';

export interface Heading {
  type: 'heading';
  kind: 'loading' | 'prohibition' | 'parking';
  label: string;
  /** The time that a parking heading allows. */
  minutes?: number;
}

export type Token =
  | Heading
  | { type: 'hours'; hours: Hours }
  /** `isAddition`: "including public holidays". */
  | { type: 'days'; days: number; isAddition?: boolean }
  | { type: 'limit'; minutes: number }
  | { type: 'otherTimes' | 'notHolidays' | 'holidaysExcepted' }
  /** Narrows who or how. A plate may be typed as a panel of its own. */
  | { type: 'condition'; isPlate?: boolean }
  | { type: 'joiner' | 'filler' };

export const ALL_DAY: Hours = { from: 0, to: MINUTES_PER_DAY };

export const isAllDay = ({ from, to }: Hours): boolean =>
  to - from === MINUTES_PER_DAY;

const DAY_STEMS = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
const DAY =
  '(?:(?:mon|tue|tues|wed|weds|wednes|thu|thur|thurs|fri|sat|satur|sun)(?:days?)?|mo|tu|we|th|fr|sa|su)';
const HOLIDAY = '(?:pub(?:lic)?\\.? ?hol(?:iday)?s?|p/?h)';
const DURATION = '(\\d{1,3}) ?-?(min(?:ute)?|hour|hr)s?';
const LIMIT = '(?:max(?:imum)?(?: stay)?|(?:time )?limit)';
const EXCEPTED = `excepted(?: (?:area|bay) (?!${DAY}\\b)[a-z\\d]{1,3})?`;
/** An exemption must not swallow a day, another panel, or goods vehicles. */
const EXEMPT_WORD = `(?!${DAY}\\b|week|school|holiday|load|zone|no |truck|goods|deliver|commercial|clearway|tow)[a-z&']+`;

const PROHIBITIONS = [
  ['no[ -]?(?:stopping|standing)', 'No Stopping'],
  ['no[ -]?parking', 'No Parking'],
  ['(?:tow[ -]?away )?clear ?way', 'Clearway'],
  ['bus (?:zone|stop|layover)', 'Bus Zone'],
  ['bus(?:es)? (?:only )?lane', 'Bus Lane'],
  ['taxi (?:zone|rank)', 'Taxi Zone'],
  ['works? zone', 'Works Zone'],
  ['mail zone', 'Mail Zone'],
  ['coach zone', 'Coach Zone'],
  ['(?:t[23] )?transit lane', 'Transit Lane'],
  ['kiss (?:and|&) ride', 'No Parking'],
  [
    '(?:p )?motor ?(?:bike|cycle)s? (?:parking(?: only)?|only)',
    'motorbike parking',
  ],
  ['(?:\\d?p )?(?:mobility|disabled) parking(?: only)?', 'mobility parking'],
];

/** Whether a panel's label keeps a van off the kerb, as timed parking does not. */
export const isProhibition = (label: string): boolean =>
  PROHIBITIONS.some(([, name]) => name === label);

const PAYMENTS: Record<string, string> = { ticket: 'Ticket', meter: 'Meter' };

function dayRange(first: string, last: string): number {
  const end = DAY_STEMS.indexOf(last.slice(0, 2));
  let day = DAY_STEMS.indexOf(first.slice(0, 2));
  let days = 1 << day;
  while (day !== end) days |= 1 << (day = (day + 1) % 7);
  return days;
}

const minutesOf = (count: string, unit: string): number =>
  Number(count) * (unit.startsWith('h') ? 60 : 1);

function parking(label: string, minutes?: number): Heading {
  return { type: 'heading', kind: 'parking', label, minutes };
}

const timedParking = (count: string, unit: string): Heading =>
  parking('timed parking', minutesOf(count, unit));

type Phrase = [pattern: string, read: (...groups: string[]) => Token | null];

/** Tried in order at each position. */
const PHRASES: Phrase[] = [
  [
    'loading[ -]?z ?o ?n ?es?|lz',
    () => ({ type: 'heading', kind: 'loading', label: 'Loading Zone' }),
  ],
  ...PROHIBITIONS.map(([pattern, label]): Phrase => [
    pattern,
    () => ({ type: 'heading', kind: 'prohibition', label }),
  ]),
  [
    '(?:at )?all times|all day|24 ?h(?:ou)?r?s?(?: a day)?|24/7',
    () => ({ type: 'hours', hours: ALL_DAY }),
  ],
  [
    TIME_RANGE,
    (first, second) => {
      const hours = readTimeRange(first, second);
      return hours && { type: 'hours', hours };
    },
  ],
  [
    '(1/[24]|\\d{1,2}) ?p(?: (?:ticketless )?(ticket|meter)(?: meter| ticketless)?| free)?(?: parking)?',
    (hours, payment) =>
      parking(
        `${hours}P ${PAYMENTS[payment] ?? 'parking'}`,
        hours.includes('/') ? 60 / Number(hours[2]) : Number(hours) * 60
      ),
  ],
  [`p ?${DURATION}`, timedParking],
  // NSW signs give minutes after the P, and hours before it.
  [
    'p ?(5|10|15|20|30)(?![.:]\\d| ?(?:-|to|[ap]m))',
    count => parking('timed parking', Number(count)),
  ],
  ['p (?:ticket|meter)', () => parking('paid parking')],
  [
    '(1/[24]) ?(?:hour|hr)(?: limit)?',
    part => ({ type: 'limit', minutes: 60 / Number(part[2]) }),
  ],
  [`${DURATION} parking`, timedParking],
  ['\\d\\d ?(?:deg(?:ree)?s?|°) angle parking', () => parking('angle parking')],
  [
    `(?:${LIMIT}[.:]? )?${DURATION}(?: ${LIMIT}| only)?`,
    (count, unit) => ({ type: 'limit', minutes: minutesOf(count, unit) }),
  ],
  [
    '(?:at )?(?:all )?other times|otherwise|outside th[eo]se (?:hours|times)',
    () => ({ type: 'otherTimes' }),
  ],
  [
    `(?:except|excluding|excl\\.?|not)(?: on)? ${HOLIDAY}`,
    () => ({ type: 'notHolidays' }),
  ],
  [
    `${HOLIDAY} (?:excepted(?! area)|excluded)`,
    () => ({ type: 'holidaysExcepted' }),
  ],
  [
    `(including |incl?\\.? )?${HOLIDAY}( included)?`,
    (before, after) => ({
      type: 'days',
      days: HOLIDAYS,
      isAddition: Boolean(before || after),
    }),
  ],
  [
    `(${DAY})(?:\\.? ?(?:-|to|thru|through) ?(${DAY}))?(?! ?- ?${DAY})`,
    (first, last = first) => ({ type: 'days', days: dayRange(first, last) }),
  ],
  ['week ?days|m ?- ?f', () => ({ type: 'days', days: WEEKDAYS })],
  ['weekends?', () => ({ type: 'days', days: WEEKEND })],
  [
    'every ?day|daily|all days|(?:7|seven) days(?: a week)?',
    () => ({ type: 'days', days: EVERY_DAY }),
  ],
  [
    '(?:free )?ticket(?:less|ed| required)?|meter(?:ed)?|pay by phone|inclusive',
    () => ({ type: 'filler' }),
  ],
  ['and|[,&+;/]', () => ({ type: 'joiner' })],
  [
    `permit holders ${EXCEPTED}|tow[ -]?away(?: area| zone)?`,
    () => ({ type: 'condition', isPlate: true }),
  ],
  [`(?:${EXEMPT_WORD} ){0,8}?${EXCEPTED}`, () => ({ type: 'condition' })],
  [
    '(?:rear|front) to kerb|vehicles under \\d+ ?m(?:etres)? only',
    () => ({ type: 'condition' }),
  ],
  [`on(?= (?:${DAY}|week))|from(?= ${DAY} to )`, () => ({ type: 'filler' })],
  [`[-.:()·•"“”'‘’←→↔]`, () => ({ type: 'filler' })],
];

// A phrase that ends in a letter or digit must not stop inside a word or number.
const MATCHERS = PHRASES.map(([pattern, read]) => ({
  regex: new RegExp(`^(?:${pattern})(?:\\b|(?![a-z\\d]))`),
  read,
}));

function normalise(text: string): string {
  return text
    .toLowerCase()
    .replace(/[-\u2010-\u2015\u2212]+/g, '-')
    .replace(/¼/g, '1/4')
    .replace(/½/g, '1/2')
    .replace(/([ap])\.m\b\.?/g, '$1m')
    .replace(/\s+/g, ' ')
    .replace(/\b(\d\d?) (?=(?:15|30|45) ?[ap]m)/g, '$1.')
    .replace(/\bbetween ([\d.: apm]+) and /g, '$1-')
    .replace(/(\d{4}|:\d\d) ?(?:hrs|hours)\b/g, '$1')
    .replace(new RegExp(`\\b(${DAY}|weekdays|weekends) only\\b`, 'g'), '$1')
    .trim();
}

function firstPhrase(text: string): [Token | null, length: number] {
  for (const { regex, read } of MATCHERS) {
    const match = regex.exec(text);
    if (match) return [read(...match.slice(1)), match[0].length];
  }
  return [null, 0];
}

export function tokenise(wording: string): Token[] | null {
  const tokens: Token[] = [];
  for (let rest = normalise(wording); rest !== '';) {
    const [token, length] = firstPhrase(rest);
    if (!token) return null;
    if (token.type !== 'filler') tokens.push(token);
    rest = rest.slice(length).trimStart();
  }
  return tokens;
}

// Reads the times on a docket: "by 10:30", "after 9am", "9-11am", "20 min".
import { opensWithAddress } from './lines';

export interface DocketTimes {
  /** Minutes since midnight, Sydney time. */
  earliest: number | null;
  latest: number | null;
  /** Time at the door. */
  minutes: number | null;
}

const NOON = 12 * 60;
/** A bare hour is taken to be in the working day, which starts here. */
const FIRST_BARE_HOUR = 6;

const CLOCK = String.raw`(?:12 ?)?(?:noon|midday|midnight)\b|\d{1,2}(?:[:.h]?\d\d(?::\d\d)?)?(?: ?(?:[ap]\.?m\b\.?|hrs\b|h\b|o['’]?clock\b))?(?![\d/a-z]|[:.]\d)`;
const DENIAL = String.raw`(?:\b(not?|never|closed|don['’]?t)(?: (?:deliver\w*|access|arrive|entry|one|in|there|open))* )?`;
const pattern = (source: string): RegExp => new RegExp(source, 'gi');

const RANGE = pattern(
  String.raw`(\b(?:closed|lunch|not|avoid|no deliver\w+)(?: for lunch)?:? )?(\b(?:between|btwn?|from|window|open|time):? )?(?<![\w/:.-])(${CLOCK}) ?(?:[-–—]|to|till?|until|and|&) ?(${CLOCK})`
);
const LATEST = pattern(
  String.raw`${DENIAL}\b(?:(?:due |deliver )?(?:by|before)|b4|pre|until|till?|due|deadline|(?:no|not) later than|nlt|latest|closes(?: at)?)[: -]*(${CLOCK})`
);
const EARLIEST = pattern(
  String.raw`${DENIAL}\b(?:after|from|(?:no|not) earlier than|earliest|opens(?: at)?)[: ]*(${CLOCK})`
);
/** "at 10:30", or a time that stands alone, is when the docket is due. */
const APPOINTMENT = pattern(
  String.raw`(?:\bat |@ ?|\beta:? |^|[,;|(] ?| [-–] )(${CLOCK})(?= ?(?:$|[,;|)]|[-–] |sharp|\d+[a-z]? [a-z]))`
);
const DURATION = pattern(
  String.raw`(\b(?:call|ring|phone|text|sms)\b[^,;]{0,20}?)?(?<![\w.:])(?:\d+ ?- ?)?(?:([1-4](?:\.\d+)?) ?(?:h|hrs?|hours?)\b(?: ?(\d\d?) ?min\w*)?|(\d{1,3})[ -]?min(?:ute)?s?\b|(half an hour))( (?:before|prior|ahead|out|away|early|notice|walk|drive|parking|zone|limit)\b(?! \d))?`
);
/** What shows that a bare number counts something: "by 2 people", "by 13 Jan". */
const COUNTED =
  /^ (?!pls|thanks)(?:[a-z]+s|people|person|men|man|[Jj]an|[Ff]eb|[Mm]ar|[Aa]pr|May|[Jj]u[nl]|[Aa]ug|[Ss]ep|[Oo]ct|[Nn]ov|[Dd]ec)\b/;

interface Clock {
  minute: number;
  /** It could be either morning or afternoon. */
  isOpen: boolean;
  /** Nothing but digits, so it could be a house's number. */
  isBare: boolean;
}

function clockOf(text: string): Clock | null {
  const word = /noon|midday|(midnight)/i.exec(text);
  if (word) return { minute: word[1] ? 0 : NOON, isOpen: false, isBare: false };
  const parts = /^(\d\d??)(?:[:.h]?(\d\d))?(?!\d)(?::\d\d)? ?([ap])?/i.exec(
    text
  );
  if (!parts) return null;
  const [, hourText, minuteText = '0', half] = parts;
  const [hour, minutes] = [Number(hourText), Number(minuteText)];
  if (minutes > 59 || hour * 60 + minutes > 2 * NOON) return null;
  const isOpen = !half && hour >= 1 && hour < 12 && !hourText.startsWith('0');
  const isAfternoon = half ? /p/i.test(half) : isOpen && hour < FIRST_BARE_HOUR;
  const onDial = half && hour <= 12 ? hour % 12 : hour % 24;
  const shift = isAfternoon && onDial < 12 ? NOON : 0;
  return {
    minute: onDial * 60 + minutes + shift,
    isOpen,
    isBare: /^\d+$/.test(text),
  };
}

/** A time typed on its own, as minutes since midnight. */
export function readClock(text: string): number | null {
  const isClock = new RegExp(`^(?:${CLOCK})$`, 'i').test(text.trim());
  return isClock ? (clockOf(text.trim())?.minute ?? null) : null;
}

/** An open end takes whichever half of the day makes the range shorter. */
function rangeOf(from: Clock, to: Clock): [number, number] {
  const length = (to.minute - from.minute + 2 * NOON) % (2 * NOON);
  const flip = (minute: number): number => (minute + NOON) % (2 * NOON);
  const isForwards = to.minute > from.minute;
  if (length <= NOON || (isForwards && from.minute >= NOON))
    return [from.minute, to.minute];
  if (to.isOpen && !isForwards) return [from.minute, flip(to.minute)];
  return [from.isOpen ? flip(from.minute) : from.minute, to.minute];
}

interface TimesRead extends DocketTimes {
  /** When the door is shut, which no plan takes into account. */
  closures: [from: number, to: number][];
  /** The words that are left without the times. */
  rest: string;
}

export function readTimes(text: string): TimesRead {
  const times: DocketTimes = { earliest: null, latest: null, minutes: null };
  const closures: TimesRead['closures'] = [];
  let rest = text;
  const take = (
    wanted: RegExp,
    read: (groups: string[], after: string) => boolean
  ): void => {
    for (const match of [...rest.matchAll(wanted)]) {
      const [from, to] = [match.index, match.index + match[0].length];
      if (read(match.slice(1), rest.slice(to)))
        rest = rest.slice(0, from) + ','.padEnd(to - from) + rest.slice(to);
    }
  };
  const isNumberOnly = (clock: Clock, written: string, after: string) =>
    clock.isBare && (opensWithAddress(written + after) || COUNTED.test(after));
  const takeLimit = (wanted: RegExp, isLatest: boolean): void =>
    take(wanted, ([denial, written], after) => {
      const clock = clockOf(written);
      if (!clock || isNumberOnly(clock, written, after)) return false;
      times[isLatest === !denial ? 'latest' : 'earliest'] ??= clock.minute;
      return true;
    });

  take(DURATION, ([call, hours, extra = '0', minutes, half, aside]) => {
    if (call || aside) return false;
    const total = half ? 30 : Number(minutes ?? Number(hours) * 60 + +extra);
    times.minutes ??= Math.round(total);
    return true;
  });
  take(RANGE, ([closed, keyword, first, second], after) => {
    const [from, to] = [clockOf(first), clockOf(second)];
    if (!from || !to || isNumberOnly(to, second, after)) return false;
    if (closed) closures.push(rangeOf(from, to));
    const isMilitary =
      /^([012]\d[0-5][05]){2}$/.test(first + second) && first < second;
    const isMarked = /[:a-z]/i.test(first + second);
    if (!keyword && !isMilitary && !isMarked) return false;
    // "Dock 2 - 10:30" is a dock and a time.
    if (!keyword && from.isBare && /^[^a-z]*$/i.test(second) && !isMilitary)
      if (!rest.includes(`${first}-${second}`)) return false;
    if (!closed && times.latest === null)
      [times.earliest, times.latest] = rangeOf(from, to);
    return true;
  });
  takeLimit(LATEST, true);
  takeLimit(EARLIEST, false);
  take(APPOINTMENT, ([written]) => {
    const clock = /[:a-z]/i.test(written) ? clockOf(written) : null;
    if (clock) times.latest ??= clock.minute;
    return clock !== null;
  });

  const words = rest
    .replace(/\([ ,]*\)|(?<=, +)\)/g, ',')
    .replace(/(?:[ ;|]|[-–] )*,(?:[ ,;|]|[-–] )*/g, ', ')
    .replace(/^[ ,]+|[ ,.]+$/g, '');
  return { ...times, closures, rest: words };
}

// Reads dockets written one to a line, or in blocks between blank lines.
import {
  hasAddress,
  isFollowOn,
  isHeading,
  isLeadIn,
  isSignOff,
  opensWithAddress,
} from './lines';
import { joinParts, splitRows, type Entries } from './table';
import { readTimes } from './times';

interface Line {
  text: string;
  /** It had a bullet or a number, so a docket starts here. */
  isMarked: boolean;
}

const MARK =
  /^(?:(?:[-–—*•·◦▪‣●○■□☐✓✔>→]|\p{Extended_Pictographic}\uFE0F?|\[[ x]?\]|\(?\d{1,3}[.)](?!\d)|\d{1,3}[.)](?=\d+ \D)|\(?[a-z]\) |#\d{1,3}[.:]? (?=.*\d)|(?:drop|job|stop|docket|delivery) #?\d{1,3} ?[:.)–-] ),? *)+/iu;
const COUNT = /^(\d{1,3})(?:, ?|(?: [-–]|:)? )(.*)/;

/** Without a heading, only tabs and quotes show that text came from a spreadsheet. */
function rowsOf(text: string): string[] {
  const delimiter = text.includes('\t') ? '\t' : /";|;"/.test(text) ? ';' : ',';
  const isTable = delimiter === '\t' || text.includes('"');
  const rows = isTable
    ? splitRows(text, delimiter)
    : text.split('\n').map(line => [line]);
  return rows.map(cells => {
    // A house's number may have a cell of its own.
    const row = joinParts(cells).replace(
      /^(\d+[a-z]?), (?=\D+(?:,|$))/i,
      '$1 '
    );
    return /[\p{L}\d]/u.test(row) ? row : '';
  });
}

/** "1 200 George St, 2 50 Pitt St" are numbered; "1 Bligh St, 2 Park St" are not. */
function withoutCounting(lines: Line[]): void {
  const counted = lines.flatMap(line => {
    const [, number, rest] = COUNT.exec(line.text) ?? [];
    return number ? [{ line, number: Number(number), rest }] : [];
  });
  const isCounting =
    counted.length > 1 &&
    counted.every(({ number }, index) => number === index + 1) &&
    counted.some(({ rest }) => hasAddress(rest));
  if (!isCounting) return;
  for (const { line, rest } of counted)
    Object.assign(line, { text: rest, isMarked: true });
}

const continues = (text: string): boolean =>
  readTimes(text).rest === '' ||
  (isFollowOn(text) &&
    (!hasAddress(text) || /\b(?:via|enter|entry|use)\b/i.test(text)));
const isDoor = ({ text }: Line): boolean =>
  hasAddress(text) && !continues(text);
const isFragment = ({ text }: Line): boolean =>
  continues(text) || isLeadIn(text);

/** Several addresses that were written on one line. */
function apart(row: string): string[] {
  const clauses = row.split(/; ?/);
  if (
    clauses.every(text => hasAddress(text) && !continues(text)) &&
    clauses.length > 1
  )
    return clauses;
  const parts = row.split(/, ?/);
  return parts.every(opensWithAddress) ? parts : [row];
}

/** Each line is a docket, unless it plainly belongs with its neighbour. */
function byLine(lines: Line[]): Line[][] {
  const dockets: Line[][] = [];
  const takesTurns =
    lines.length >= 6 &&
    lines.length % 2 === 0 &&
    lines.every((line, index) => isDoor(line) === (index % 2 === 1));
  const lastDoor = lines.map(isDoor).lastIndexOf(true);
  let isLeading = false;
  for (const [index, line] of lines.entries()) {
    const last = dockets.at(-1);
    const leads =
      isLeadIn(line.text) && (!last || isLeading || !lines[0].isMarked);
    const hasDoorBelow = index < lastDoor;
    const isUnderMark =
      last?.[0].isMarked && !(isDoor(line) && last.some(isDoor));
    const belongs = line.isMarked
      ? isFragment(line)
      : isLeading ||
        isUnderMark ||
        (takesTurns && index % 2 === 1) ||
        (isFragment(line) &&
          !(leads && hasDoorBelow && isLeadIn(lines[0].text)));
    if (last && belongs) last.push(line);
    else dockets.push([line]);
    isLeading = (isLeading || dockets.at(-1) !== last) && isLeadIn(line.text);
  }
  return dockets;
}

/** One address with other lines around it, as on a label. */
const isBlock = (lines: Line[]): boolean =>
  lines.filter(isDoor).length <= 1 &&
  lines.filter(line => line.isMarked && !isFragment(line)).length <= 1;

/** A name, then an address, and nothing else but fragments. */
function isLabel([first, ...rest]: Line[]): boolean {
  const whole = rest.filter(line => !isFragment(line));
  return (
    whole.length === 1 && isDoor(whole[0]) && [first, ...rest].some(isFragment)
  );
}

export function readList(text: string): Entries {
  const headings: string[] = [];
  const paragraphs: Line[][] = [[]];
  let isAtTop = true;
  const rows = rowsOf(text.trimEnd()).flatMap(apart);
  for (const [index, row] of rows.entries()) {
    const words = row.replace(MARK, '');
    const isMarked = words !== row;
    const isSignature =
      index === rows.length - 1 &&
      isSignOff(rows[index - 1] ?? '') &&
      !hasAddress(row);
    if (words === '') paragraphs.push([]);
    else if (isSignature || isHeading(words, isAtTop && !isMarked))
      headings.push(words);
    else {
      paragraphs[paragraphs.length - 1].push({ text: words, isMarked });
      isAtTop = false;
    }
  }
  withoutCounting(paragraphs.flat());

  // Blank rows in a plain list must not turn its pieces into blocks.
  const filled = paragraphs.filter(lines => lines.length > 0);
  const long = filled.filter(lines => lines.length > 1);
  const areBlocks = long.filter(isBlock).length > Math.max(1, long.length / 2);
  const dockets = filled.flatMap(lines =>
    isBlock(lines) && (areBlocks || isLabel(lines)) ? [lines] : byLine(lines)
  );
  const entries = dockets.map(lines => ({
    text: joinParts(lines.map(line => line.text)),
  }));
  return { entries, headings };
}

// Catches a heading that was meant for a column but would be passed over.
import { distance } from 'fastest-levenshtein';
import { headingKey, type TableColumns, type TableHeader } from './tableHeader';

const LETTERS_PER_EDIT = 4;
const MOST_EDITS = 2;

const wordsOf = (heading: string): string =>
  ` ${heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .match(/[a-z0-9]+/g)
    ?.join(' ')} `;

function isMisspelling(heading: string, known: string): boolean {
  const key = headingKey(known);
  const edits = Math.min(MOST_EDITS, Math.floor(key.length / LETTERS_PER_EDIT));
  return distance(headingKey(heading), key) <= edits;
}

/** Says which heading to rename, or null when none is in doubt. */
export function nearHeadingFault<Column extends string>(
  { cells, positions }: TableHeader<Column>,
  { columns }: TableColumns<Column>,
  mayShareWords: boolean
): string | null {
  const used = new Set(Object.values(positions));
  const unused = cells.filter((_, position) => !used.has(position));
  for (const column of Object.keys(columns) as Column[]) {
    if (positions[column] !== undefined) continue;
    for (const known of columns[column]) {
      const near = unused.find(
        heading =>
          isMisspelling(heading, known) ||
          (!mayShareWords && wordsOf(heading).includes(wordsOf(known)))
      );
      if (near)
        return `the heading "${near.trim()}" is nearly "${known}"; rename it so, or remove the column`;
    }
  }
  return null;
}

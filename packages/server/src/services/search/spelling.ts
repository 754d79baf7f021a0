// What counts as a typo: doubled letters got wrong, and one slip besides.

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const SHORTEST_CORRECTED = 3;
const LONGEST_CORRECTED = 24;

/** An unfinished word shorter than this resembles too many others. */
export const SHORTEST_CORRECTED_START = 5;

/** "woolloomooloo" and "wooloomoloo" share one skeleton. */
export function skeletonOf(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

/** The word's skeleton, with and without a letter added, lost, changed or swapped. */
export function slipsOf(word: string): Set<string> {
  const slips = new Set<string>();
  const skeleton = skeletonOf(word);
  if (skeleton.length < SHORTEST_CORRECTED || word.length > LONGEST_CORRECTED)
    return slips;
  if (/[^a-z]/.test(word)) return slips;
  for (let cut = 0; cut <= skeleton.length; cut++) {
    const head = skeleton.slice(0, cut);
    const tail = skeleton.slice(cut);
    const rest = tail.slice(1);
    if (skeleton.length > SHORTEST_CORRECTED)
      slips.add(skeletonOf(head + rest));
    slips.add(
      skeletonOf(head + rest.charAt(0) + tail.charAt(0) + rest.slice(1))
    );
    for (const letter of LETTERS)
      slips.add(head + letter + tail).add(head + letter + rest);
  }
  return slips;
}

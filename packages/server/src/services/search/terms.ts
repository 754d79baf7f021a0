// Splits what someone typed into terms, and marks what each one is doing there.
import { JOINING_WORDS, typedFormsOf, wordsOf } from '@sydney-transit/shared';
import { editsAllowed, normalisedKey, type TypedWord } from './spelling';

export interface Term extends TypedWord {
  /** Where it starts in the text. */
  at: number;
  /** The punctuation and joining words since the term before. */
  gap: string;
  opensPhrase: boolean;
  /** A postcode, a platform or the like, which a right answer may lack. */
  isOptional: boolean;
  /** Part of an instruction ("enter via King St") or a contact's name. */
  isAside: boolean;
  /** Run together with the term before or after, as in "darling hurst". */
  joins: string[];
}

const TOKEN = /[\p{L}\p{N}\p{M}'’`]+/gu;
const PHRASE_BREAK = /[,;:()[\]|\n\t*•]| [-–—]|[-–—] /;
const OPTIONAL = /^(sydney|cbd|nsw|act|australia|aus?|\d{4})$/i;
const PART_OF_STATION = /^(platform|plat|stand|wharf|bay|side) (\d\d?|[a-z])$/;
const DIRECTIONS =
  /^(via|enter|entry|entrance|access|opposite|opp|near|behind|next|not|from|off|dock (at|on|in|is))\b/;
const CONTACT = /^(attn?|attention|contact|call|ring|for|mr|mrs|ms|dr)$/;
const WORDS_IN_CONTACT = 2;

export const isContactWord = (word: string): boolean => CONTACT.test(word);

function markAsides(terms: Term[]): void {
  let wordsLeft = 0;
  terms.forEach((term, index) => {
    const previous = terms[index - 1]?.text ?? '';
    const isContact = isContactWord(previous);
    if (term.opensPhrase) wordsLeft = 0;
    if (isContact && !term.gap.includes(',')) wordsLeft = WORDS_IN_CONTACT;
    // A house number ends a contact's name, but not directions.
    if (wordsLeft <= WORDS_IN_CONTACT && /^\d/.test(term.text)) wordsLeft = 0;
    if (DIRECTIONS.test(`${term.text} ${terms[index + 1]?.text}`))
      wordsLeft = Infinity;
    term.isAside = wordsLeft-- > 0;
  });
}

/** Folds "the", "of", "and" and "at" into the gaps. */
function withoutJoiningWords(terms: Term[]): Term[] {
  return terms.filter((term, index) => {
    const next = terms[index + 1];
    // At the end it may be the start of a longer word.
    if (!JOINING_WORDS.has(term.text) || !next) return true;
    next.gap = `${term.gap}${term.text}${next.gap}`;
    next.opensPhrase ||= term.opensPhrase;
    return false;
  });
}

export function termsOf(text: string, isFinished = false): Term[] {
  let end = 0;
  const all = [...text.matchAll(TOKEN)].flatMap(({ 0: token, index: at }) => {
    const gap = text.slice(end, at);
    const opensPhrase = end === 0 || PHRASE_BREAK.test(gap);
    end = at + token.length;
    return wordsOf(token).map((word, index): Term => ({
      text: word,
      forms: typedFormsOf(word),
      key: normalisedKey(word),
      edits: editsAllowed(word),
      isUnfinished: !isFinished && end === text.length,
      at,
      gap: index === 0 ? gap : ' ',
      opensPhrase: opensPhrase && index === 0,
      isOptional: OPTIONAL.test(token) || JOINING_WORDS.has(word),
      isAside: false,
      joins: [],
    }));
  });
  markAsides(all);
  const terms = withoutJoiningWords(all);
  terms.slice(1).forEach((term, index) => {
    const previous = terms[index];
    // Here Sydney is part of the name.
    if (
      term.text === 'sydney' &&
      /(^north|\bof) $/.test(previous.text + term.gap)
    )
      term.isOptional = false;
    for (const one of [previous, term]) {
      one.joins.push(previous.text + term.text);
      one.isOptional ||= PART_OF_STATION.test(`${previous.text} ${term.text}`);
    }
  });
  return terms;
}

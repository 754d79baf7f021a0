// TfNSW words an alert about single trips as a fragment, and never names them.
import { gistOf } from './classify';
import type { NamedTrip } from './notice';

/** "Cancelled" and "Now ending at" run on into the body; a headline does not. */
const MOST_FRAGMENT_WORDS = 3;
const MOST_LISTED = 60;

interface Wording {
  title: string;
  body: string;
}

export function wordingForTrips(
  { title, body }: Wording,
  trips: NamedTrip[]
): Wording {
  const inOrder = [...trips].sort((a, b) => a.start - b.start);
  const names = [...new Set(inOrder.map(({ name }) => name))];
  const isFragment = title.split(' ').length <= MOST_FRAGMENT_WORDS;
  const sentence = isFragment ? `${title} ${body}`.trim() : body;
  const more = (shown: number): string[] =>
    names.length > shown ? [`and ${names.length - shown} more`] : [];
  const list =
    names.length > 1
      ? names.slice(0, MOST_LISTED).map(name => `• ${name}`)
      : [];
  return {
    title: `${[names[0], ...more(1)].join(' ')}: ${isFragment ? gistOf(sentence) : title}`,
    body: [sentence, '', ...list, ...more(MOST_LISTED)].join('\n').trim(),
  };
}

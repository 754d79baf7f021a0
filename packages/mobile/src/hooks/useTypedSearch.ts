// Loads the results for a search field as its text changes.
import { useState } from 'react';
import type { Resource } from '../services/resource';
import { WHILE_CHANGING, useResource, type ResourceState } from './useResource';

/** More than this many letters at once is a paste, not typing. */
const MOST_LETTERS_TYPED = 8;

/** The last results stay while the text is typed on, but never for other text. */
export function useTypedSearch<Data>(
  text: string,
  resourceFor: (query: string) => Resource<Data>
): ResourceState<Data> {
  const query = text.trim();
  const [answered, setAnswered] = useState('');
  const isTypedOn =
    (query.startsWith(answered) || answered.startsWith(query)) &&
    Math.abs(query.length - answered.length) <= MOST_LETTERS_TYPED;
  const state = useResource(query ? resourceFor(query) : null, {
    ...WHILE_CHANGING,
    keepPrevious: isTypedOn,
  });
  if (query && !state.loading && answered !== query) setAnswered(query);
  return state;
}

// Turns names and queries into words, and knows the short forms of those words.

const STREET_TYPE_FORMS = [
  'street st str streets sts',
  'road rd roads rds',
  'avenue ave av',
  'drive dr drv',
  'place pl',
  'lane ln la',
  'crescent cres cr',
  'close cl',
  'court ct',
  'circuit cct',
  'parade pde',
  'highway hwy',
  'boulevard boulevarde blvd bvd',
  'terrace tce',
  'way wy',
  'esplanade esp',
  'square sq',
  'grove gr',
  'parkway pkwy',
  'motorway mwy',
  'arcade arc',
].map(forms => forms.split(' '));

const OTHER_FORMS = [
  'saint st',
  'mount mt',
  'point pt',
  'north nth n',
  'south sth s',
  'east e',
  'west w',
  'junction jct jnc jn',
  'heights hts',
  'station stn',
  'centre center ctr',
  'harbour harbor',
  'building bldg',
  'university uni',
  'garden gardens gdns',
  'sydney cbd',
  'first 1st',
  'second 2nd',
  'third 3rd',
  'fourth 4th',
  'fifth 5th',
].map(forms => forms.split(' '));

const SYNONYMS = new Map<string, string[]>();
for (const forms of [...STREET_TYPE_FORMS, ...OTHER_FORMS])
  for (const form of forms)
    SYNONYMS.set(form, [...(SYNONYMS.get(form) ?? []), ...forms]);

const STREET_TYPES = new Map(
  STREET_TYPE_FORMS.flatMap(forms => forms.map(form => [form, forms[0]]))
);

/** Words that join others and name nothing. */
export const JOINING_WORDS = new Set(['the', 'of', 'and', 'at']);

/** In lower case, with no accents or punctuation: "O'Connell" is one word. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/['’`\p{M}]/gu, '')
      .replace(/\bnsw\b/g, 'new south wales')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** The word and every other way to write it. */
export function synonymsOf(word: string): string[] {
  return SYNONYMS.get(word) ?? [word];
}

/** Words that people say for another, which are not spellings of it. */
const SAID_FOR = new Map([
  ['key', ['quay']],
  ['railway', ['train']],
  ['rail', ['railway', 'train']],
  ['train', ['railway']],
]);

export function typedFormsOf(word: string): string[] {
  return [...synonymsOf(word), ...(SAID_FOR.get(word) ?? [])];
}

export function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word);
}

/** The same for every spelling of one name. */
export function nameKey(name: string): string {
  return wordsOf(name)
    .map(word => synonymsOf(word)[0])
    .join(' ');
}

const KEPT_IN_CAPITALS =
  /^(nsw|act|rsl|slsc|ses|tafe|unsw|uts|pcyc|ymca|cbd|slr|gpo|qvb)$/;

/** Tidies spacing, and gives capitals to a name that is all in one case. */
export function displayName(text: string): string {
  const name = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const lower = name.toLowerCase();
  if (name !== lower && name !== name.toUpperCase()) return name;
  return lower.replace(/[\p{L}\p{N}'’]+/gu, (word, offset: number) => {
    if (KEPT_IN_CAPITALS.test(word)) return word.toUpperCase();
    if (offset > 0 && JOINING_WORDS.has(word)) return word;
    return word
      .replace(/(?<=^(mc|[od]['’]))\p{L}/u, letter => letter.toUpperCase())
      .replace(/^\p{L}/u, letter => letter.toUpperCase());
  });
}

/** "PITT ST" becomes "Pitt Street". */
export function streetName(text: string): string {
  return displayName(text).replace(/(?<= )(\w+)\.?$/, (whole, last: string) => {
    const type = last.length <= 4 && STREET_TYPES.get(last.toLowerCase());
    return type ? displayName(type) : whole;
  });
}

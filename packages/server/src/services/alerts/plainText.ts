// A provider's wording as plain text, whether or not it came as HTML.
import { compile } from 'html-to-text';

const MAX_INPUT_LENGTH = 50_000;
const MAX_TEXT_LENGTH = 5000;
const PROVIDER_SITE = 'https://transportnsw.info';
const MARKUP = /<\/?[a-z][^<>]*>|&#?\w+;/i;
const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    {
      selector: 'a',
      options: {
        baseUrl: PROVIDER_SITE,
        linkBrackets: ['(', ')'],
        hideLinkHrefIfSameAsText: true,
      },
    },
    { selector: 'img', format: 'skip' },
    { selector: 'script', format: 'skip' },
    { selector: 'style', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block' },
    ...['td', 'th'].map(selector => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
    ...HEADINGS.map(selector => ({ selector, options: { uppercase: false } })),
  ],
});

export function plainText(wording: string): string {
  const input = wording.slice(0, MAX_INPUT_LENGTH);
  const text = (MARKUP.test(input) ? htmlToText(input) : input)
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  return text.length > MAX_TEXT_LENGTH
    ? `${text.slice(0, MAX_TEXT_LENGTH)}…`
    : text;
}

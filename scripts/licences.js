// Gathers the licence of each library that went into a bundle.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LIBRARY_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const NOTICE_FILE = /^(licen[cs]e|copying|notice)/i;

function noticeOf(folder) {
  const read = file => readFileSync(path.join(folder, file), 'utf8').trim();
  const { name, version, license } = JSON.parse(read('package.json'));
  const named = pattern =>
    readdirSync(folder).filter(file => pattern.test(file));
  const notices = named(NOTICE_FILE);
  // A few libraries keep their licence at the end of the README.
  const texts = notices.length > 0 ? notices : named(/^readme/i);
  const heading = `## ${name} ${version}${license ? ` (${license})` : ''}`;
  return [heading, ...texts.map(read)].join('\n\n');
}

/** `inputs` are the paths of the bundled files. Returns Markdown. */
export function licencesOf(inputs) {
  const folders = new Set(
    inputs.flatMap(file => LIBRARY_FOLDER.exec(file)?.[0] ?? [])
  );
  const notices = [...folders].sort().map(noticeOf);
  return `# Libraries in this program\n\n${notices.join('\n\n')}\n`;
}

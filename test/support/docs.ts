import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../../dev/paths';

/** The code blocks of one language under a heading of a page in docs/. */
export const blocksIn = (page, heading, language) => {
  const section = readFileSync(path.join(ROOT, 'docs', page), 'utf8')
    .split(/^##+ /m)
    .find(part => part.startsWith(`${heading}\n`));
  return [...section.matchAll(/^```(\w+)\n(.*?)^```/gms)]
    .filter(block => block[1] === language)
    .map(block => block[2]);
};

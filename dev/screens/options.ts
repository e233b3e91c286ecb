import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { languageSchema } from '../../contract/languages';
import { ROOT } from '../paths';

const { values: flags } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    languages: { type: 'string', default: 'en,ar' },
    themes: { type: 'string', default: 'light,dark' },
    width: { type: 'string', default: '390' },
    'large-text': { type: 'boolean' },
    axe: { type: 'boolean' },
    fit: { type: 'boolean' },
  },
});

export const OPTIONS = {
  prefixes: flags.only.split(','),
  languages: z.array(languageSchema).parse(flags.languages.split(',')),
  themes: z.array(z.enum(['light', 'dark'])).parse(flags.themes.split(',')),
  width: z.coerce.number().int().positive().parse(flags.width),
  fontScale: flags['large-text'] ? 1.3 : 1,
  axe: flags.axe,
  fit: flags.fit,
  folder: path.resolve(process.env.SCREENS_DIR ?? path.join(ROOT, 'screens')),
};

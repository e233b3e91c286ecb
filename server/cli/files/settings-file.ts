import { parseEnv } from 'node:util';
import type { Environment } from '../../libs/settings';
import { NOT_UNICODE, UNDECODED, readText, refuseFile } from './text-file';

const MAX_MEGABYTES = 1;
const SETTING =
  /^(export )?\w+ *= *("[^"]*"|'[^']*'|[^\s#"'`“‘][^#]*)?( +#.*)?$/;

/** Each line is checked and parsed alone: Node cuts a value at any `#`, and lets a faulty line swallow the next. */
export const readSettingsFile = async (file: string): Promise<Environment> => {
  const lines = (await readText(file, MAX_MEGABYTES))
    .split('\n')
    .map((text, index) => ({ text: text.trim(), line: index + 1 }))
    .filter(({ text }) => /^[^#]/.test(text));
  const faults = lines.flatMap(({ text, line }) => {
    if (UNDECODED.test(text)) {
      return { line, message: NOT_UNICODE };
    }
    const message = 'Write NAME=value, or NAME="value" if the value holds a #';
    return SETTING.test(text) ? [] : { line, message };
  });
  if (faults.length > 0) {
    throw refuseFile(file, faults);
  }
  return Object.fromEntries(
    lines
      .flatMap(({ text }) => Object.entries(parseEnv(text)))
      .filter(([, value]) => value),
  );
};

import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Problem, problemsIn } from '../../libs/problem';

const MEGABYTE = 1024 * 1024;

/** What is left of bytes in another encoding. */
export const UNDECODED = /[\0\ufffd]/;
export const NOT_UNICODE = 'Not UTF-8 text; save the file again as UTF-8';

export interface Fault {
  line: number;
  message: string;
}

export const refuseFile = (file: string, faults: Fault[]): Problem =>
  problemsIn(
    `${file} was refused, and nothing has changed:`,
    faults
      .toSorted((a, b) => a.line - b.line)
      .map(({ line, message }) => `line ${line}: ${message}`),
  );

/** UTF-8, or what a byte-order mark says, with `\n` for every line end. */
export const readText = async (
  file: string,
  maxMegabytes: number,
): Promise<string> => {
  const limit = maxMegabytes * MEGABYTE;
  const bytes = await buffer(createReadStream(file, { end: limit })).catch(
    (error: Error) => {
      throw new Problem(`Cannot read ${file}: ${error.message}`);
    },
  );
  if (bytes.length > limit) {
    throw new Problem(`${file} is over the limit of ${maxMegabytes} MB.`);
  }
  return legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
};

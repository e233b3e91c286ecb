import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { Problem } from '../../libs/problem';

const MEGABYTE = 1024 * 1024;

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
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Problem(`${file} is not UTF-8 text. Save it again as UTF-8.`);
  }
};

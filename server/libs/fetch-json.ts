import { setImmediate as nextTurn } from 'node:timers/promises';
import { JSONParser } from '@streamparser/json';
import axios from 'axios';

export interface FetchOptions {
  params?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  timeoutMs?: number;
  maxBytes?: number;
}

const BYTES_PER_TURN = 64 * 1024;

/** One `JSON.parse` of a large feed would hold up every request. */
const parseInSlices = async (body: Buffer): Promise<unknown> => {
  const parser = new JSONParser({ paths: ['$'] });
  // The parser's own decoding would refuse a whole feed for one stray byte.
  const decoder = new TextDecoder();
  let whole: unknown;
  parser.onValue = ({ value }) => (whole = value);
  for (let at = 0; at < body.length && !parser.isEnded; at += BYTES_PER_TURN) {
    parser.write(
      decoder.decode(body.subarray(at, at + BYTES_PER_TURN), {
        stream: true,
      }),
    );
    await nextTurn();
  }
  if (!parser.isEnded) {
    parser.end();
  }
  return whole;
};

/** Rejects on a status outside 2xx, and past the time or size limit. The error never holds the URL or headers. */
export const fetchJson = async (
  url: string,
  { timeoutMs = 20_000, maxBytes = 1024 * 1024, ...request }: FetchOptions = {},
): Promise<unknown> => {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await axios.get<Buffer>(url, {
      ...request,
      signal,
      maxContentLength: maxBytes,
      responseType: 'arraybuffer',
      proxy: false,
    });
    return await parseInSlices(response.data);
  } catch (error) {
    throw new Error(
      signal.aborted
        ? `No answer within ${timeoutMs} ms`
        : (error as Error).message || 'Unreachable',
    );
  }
};

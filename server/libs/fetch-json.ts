import axios from 'axios';

export interface FetchOptions {
  params?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  timeoutMs?: number;
  maxBytes?: number;
}

/** Rejects on a status outside 2xx, and past the time or size limit. The error never holds the URL or headers. */
export const fetchJson = async (
  url: string,
  { timeoutMs = 20_000, maxBytes = 1024 * 1024, ...request }: FetchOptions = {},
): Promise<unknown> => {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await axios.get<unknown>(url, {
      ...request,
      signal,
      maxContentLength: maxBytes,
      responseType: 'json',
      transitional: { silentJSONParsing: false },
      proxy: false,
    });
    return response.data;
  } catch (error) {
    throw new Error(
      signal.aborted
        ? `No answer within ${timeoutMs} ms`
        : (error as Error).message || 'Unreachable',
    );
  }
};

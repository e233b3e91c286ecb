import type { RawCall } from '../partners/partner-call';

const TOKEN_MARK = '{token}';

/** The token goes from the headers too, since a proxy may copy the path into one. */
export const toStored = (call: RawCall, token: string): string =>
  JSON.stringify(call).replaceAll(token, TOKEN_MARK);

export const fromStored = (
  raw: string,
  token: string = TOKEN_MARK,
): RawCall => {
  const call = JSON.parse(raw) as RawCall;
  return { ...call, url: call.url.replace(TOKEN_MARK, token) };
};

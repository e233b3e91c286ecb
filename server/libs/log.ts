import pino, { type DestinationStream, type Logger } from 'pino';

const PRIVATE_KEYS = [
  'authorization',
  'token',
  'secret',
  'email',
  'destination',
  'pin',
];

/** Libraries hang whole requests and table rows on their errors, so only these parts are kept. */
const describeError = (error: unknown): object => {
  const { name, message, code, stack }: Partial<NodeJS.ErrnoException> =
    Object(error);
  return { type: name, message, code, stack };
};

export const createLog = (
  level: string,
  destination?: DestinationStream,
): Logger =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: describeError },
      redact: PRIVATE_KEYS.flatMap(key => [key, `*.${key}`]),
    },
    destination,
  );

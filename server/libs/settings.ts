import { z } from 'zod';
import {
  NEEDS_HTTPS,
  addressRangeSchema,
  isLoopback,
  isPlainRemoteUrl,
} from './addresses';
import { Problem, problemsIn } from './problem';

const secret = z.string().min(32, 'Needs 32 random characters or more');
const port = z.coerce.number('Give a port number').int().min(0).max(65_535);
const webUrl = z
  .url({ protocol: /^https?$/, error: 'Write it like https://example.com' })
  .refine(url => !isPlainRemoteUrl(url), NEEDS_HTTPS);
// After one of these signs, a part of the password would be taken for the host.
const loginUrl = z.string().refine(url => !/\/\/[^/?#]+[/?#].*@/.test(url), {
  abort: true,
  error:
    'In a name or password, write / as %2F, ? as %3F, # as %23 and @ as %40',
});
const email = z.email('Write a bare address, like hello@example.com');
const list = z
  .string()
  .default('')
  .transform(text => text.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z
  .object({
    DATABASE_URL: loginUrl.regex(
      /^postgres(ql)?:\/\//,
      'Must start with postgres://',
    ),
    DATABASE_POOL_SIZE: z.coerce
      .number('Give a number, 2 or more')
      .int()
      .min(2)
      .default(10),
    PUBLIC_URL: webUrl.transform(url => url.replace(/\/+$/, '')),
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(4000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: list.pipe(z.array(addressRangeSchema)),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: port.optional(),
    TOKEN_SECRET: secret,
    DATA_KEY: secret,
    SMTP_URL: loginUrl.pipe(
      z.url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'Write it like smtps://user:password@mail.example.com',
      }),
    ),
    MAIL_FROM: email,
    SUPPORT_EMAIL: email,
    PRIVACY_URL: webUrl,
    TERMS_URL: webUrl,
    APPLE_APP_IDS: list.pipe(
      z.array(
        z
          .string()
          .regex(
            /^[A-Z\d]{10}\.[\w.-]+$/,
            'Write the team id first, like AB12CD34EF.com.sayworth',
          ),
      ),
    ),
    ANDROID_PACKAGE: z.string().default('com.sayworth'),
    ANDROID_CERT_SHA256: list.pipe(
      z.array(
        z
          .string()
          .regex(
            /^([\da-f]{2}:?){32}$/i,
            'Needs a SHA-256 fingerprint: 32 bytes in hex',
          ),
      ),
    ),
    RATES_URL: webUrl.optional(),
    JOB_SCHEDULES: z.stringbool().default(true),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'])
      .default('info'),
  })
  .refine(given => !given.TLS_CERT_FILE === !given.TLS_KEY_FILE, {
    path: ['TLS_KEY_FILE'],
    error: 'Set it together with TLS_CERT_FILE',
  })
  .refine(
    given =>
      given.TLS_CERT_FILE ||
      given.TRUSTED_PROXIES.length > 0 ||
      (isLoopback(given.HOST) && !given.PUBLIC_URL.startsWith('https:')),
    {
      path: ['TRUSTED_PROXIES'],
      error:
        'Name the proxy that ends TLS, or set TLS_CERT_FILE and TLS_KEY_FILE',
    },
  );

export const isSettingName = (name: string): boolean =>
  name in settingsSchema.shape;

export type Environment = Record<string, string | undefined>;

export type Settings = z.output<typeof settingsSchema> & {
  /** Looks up a secret that the operator's configuration names. */
  secretNamed(name: string): string;
};

export const readSettings = (env: Environment): Settings => {
  const parsed = settingsSchema.safeParse(
    // A blank line in a settings file means "not set".
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    throw problemsIn(
      'Check these settings:',
      parsed.error.issues.map(({ code, path, message }) => {
        const name = String(path[0]);
        const isUnset = code === 'invalid_type' && !env[name];
        return `${name}: ${isUnset ? 'Not set' : message}`;
      }),
    );
  }
  return {
    ...parsed.data,
    secretNamed: name => {
      const value = env[name];
      if (!value) {
        throw new Problem(`The environment variable ${name} is not set`);
      }
      return value;
    },
  };
};

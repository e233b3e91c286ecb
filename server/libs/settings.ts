import { z } from 'zod';

const secret = z.string().min(32);
const webUrl = z.url({ protocol: /^https?$/ });
const list = z
  .string()
  .default('')
  .transform(text => text.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z.object({
  DATABASE_URL: z.string().min(1),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: webUrl.transform(url => url.replace(/\/+$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TOKEN_SECRET: secret,
  DATA_KEY: secret,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  SUPPORT_EMAIL: z.email(),
  PRIVACY_URL: webUrl,
  TERMS_URL: webUrl,
  APPLE_APP_IDS: list,
  ANDROID_PACKAGE: z.string().default('com.sayworth'),
  ANDROID_CERT_SHA256: list,
  RATES_URL: webUrl.optional(),
  JOB_SCHEDULES: z.stringbool().default(true),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

export type Environment = Record<string, string | undefined>;

export type Settings = z.output<typeof settingsSchema> & {
  /** Looks up a secret that the operator's configuration names. */
  secretNamed(name: string): string;
};

export const readSettings = (env: Environment): Settings => {
  const parsed = settingsSchema.safeParse(env, {
    error: issue => (issue.input === undefined ? 'Not set' : undefined),
  });
  if (!parsed.success) {
    throw new Error(`Check these settings:\n${z.prettifyError(parsed.error)}`);
  }
  return {
    ...parsed.data,
    secretNamed: name => {
      const value = env[name];
      if (!value) {
        throw new Error(`The environment variable ${name} is not set`);
      }
      return value;
    },
  };
};

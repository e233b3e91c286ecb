import type { Environment } from '../server/libs/settings';

export const STAND_IN_TOKEN = 'stand-in-path-token-for-loopback';
export const STAND_IN_SECRET = `whsec_${btoa('stand-in-secret-for-loopback-only')}`;

/** Settings for a server on loopback. It reads none of the real environment's. */
export const devEnvironment = (
  url: string,
  databaseUrl: string,
  smtpUrl: string,
): Environment => ({
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: url,
  SMTP_URL: smtpUrl,
  TOKEN_SECRET: 'development-token-secret-for-loopback-only',
  DATA_KEY: 'development-data-key-for-loopback-only',
  MAIL_FROM: 'hello@sayworth.test',
  SUPPORT_EMAIL: 'support@sayworth.test',
  PRIVACY_URL: `${url}/dev/legal/privacy`,
  TERMS_URL: `${url}/dev/legal/terms`,
  RATES_URL: `${url}/dev/rates`,
  LOG_LEVEL: 'error',
  STAND_IN_TOKEN,
  STAND_IN_SECRET,
});

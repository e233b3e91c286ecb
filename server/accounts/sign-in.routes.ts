import { accountRoutes } from '../../contract/accounts/routes';
import type { Core } from '../libs/core';
import { handle, type Handler } from '../libs/handler';
import { limitsSection } from '../libs/limits';
import { sendCode } from './codes.service';
import { countriesIn, countryAt } from './countries';
import type { Sessions } from './sessions.service';
import { signIn, signUp } from './sign-in.service';

export const signInHandlers = (core: Core, sessions: Sessions): Handler[] => [
  handle(accountRoutes.about, () => ({
    supportEmail: core.settings.SUPPORT_EMAIL,
    privacyUrl: core.settings.PRIVACY_URL,
    termsUrl: core.settings.TERMS_URL,
  })),
  handle(accountRoutes.countries, ({ query }) => ({
    items: countriesIn(query.language),
    nextCursor: null,
  })),
  handle(accountRoutes.locate, ({ body }) => ({
    country: countryAt(body.latitude, body.longitude),
  })),
  handle(
    accountRoutes.sendCode,
    async ({ body }) => {
      await sendCode(core, body.email, body.language);
      return {};
    },
    ({ body, client }) => {
      const limits = core.config.get(limitsSection);
      return [
        { name: 'codes-ip', key: client.ip, max: limits.codesPerIpPerHour },
        { name: 'codes', key: body.email, max: limits.codesPerAddressPerHour },
      ].map(limit => ({ ...limit, seconds: 3600 }));
    },
  ),
  handle(accountRoutes.signIn, ({ body, client }) =>
    signIn(core, sessions, body, client),
  ),
  handle(accountRoutes.signUp, async ({ body, client }) => ({
    token: await signUp(core, sessions, body, client),
  })),
  handle(accountRoutes.renewToken, async ({ tx, caller }) => ({
    token: await sessions.renew(tx, caller),
  })),
  handle(accountRoutes.signOut, async ({ tx, caller }) => {
    await sessions.end(tx, caller.id, caller.sessionId);
    return {};
  }),
];

import { NEEDS_HTTPS, isPlainRemoteUrl } from '../../libs/addresses';
import type { Config } from '../../libs/config';
import { isSettingName, type Environment } from '../../libs/settings';
import { isWebhookSecret } from '../../partners/own-dialect';
import { partnersSection, type Partner } from '../../partners/partners.config';
import { CURRENCIES, currencyOf } from '../../payouts/currencies';
import {
  giftCardsSection,
  payoutMethodsSection,
} from '../../payouts/payouts.config';

export interface Finding {
  path: PropertyKey[];
  message: string;
}

const PATH_TOKEN = /^[\w-]{20,}$/;

/** Every text in a value, with the key that it is kept under. */
const textsIn = (
  value: unknown,
  path: PropertyKey[],
  key: string = '',
): { path: PropertyKey[]; key: string; text: string }[] =>
  typeof value === 'string'
    ? [{ path, key, text: value }]
    : Object.entries(value ?? {}).flatMap(([step, inner]) =>
        Array.isArray(value)
          ? textsIn(inner, [...path, Number(step)], key)
          : textsIn(inner, [...path, step], step),
      );

const faultOfSecret = (
  name: string,
  secret: string | undefined,
  use: { inPath: boolean; signsWebhooks: boolean },
): string | false => {
  if (isSettingName(name)) {
    return `${name} is one of the service's own settings; give the partner a secret of its own`;
  }
  if (!secret) {
    return `The environment variable ${name} is not set`;
  }
  if (use.inPath && !PATH_TOKEN.test(secret)) {
    return `${name} must be 20 or more random letters, digits, "-" or "_"`;
  }
  return (
    use.signsWebhooks &&
    !isWebhookSecret(secret) &&
    `${name} must be base64 of 24 bytes or more, with or without "whsec_" before it`
  );
};

/** Whether each secret that the partners name is set, and fit for its use. */
export const checkSecrets = (
  partners: Partner[],
  env: Environment,
): Finding[] =>
  textsIn(partners, ['partners'])
    .filter(({ key }) => /Envs?$/.test(key))
    .flatMap(({ path, key, text: name }) => {
      const [, index, part] = path;
      const speaksOurs =
        part === 'payouts' || !partners[Number(index)]?.callbacks?.endpoints;
      const message = faultOfSecret(name, env[name], {
        inPath: key === 'tokenEnv' && part === 'callbacks',
        signsWebhooks: key === 'secretEnvs' && speaksOurs,
      });
      return message ? { path, message } : [];
    });

const checkUrls = (partners: Partner[]): Finding[] =>
  textsIn(partners, ['partners'])
    .filter(({ key, text }) => key === 'url' && isPlainRemoteUrl(text))
    .map(({ path }) => ({ path, message: NEEDS_HTTPS }));

const checkFeedsCanPay = (partners: Partner[]): Finding[] =>
  partners.flatMap(({ surveys, offers, callbacks }, index) =>
    (surveys || offers) && !callbacks
      ? {
          path: ['partners', index],
          message: 'Has a feed but no "callbacks", so nobody would be paid',
        }
      : [],
  );

/** A call that finds no attempt or click leaves it to be claimed, and so paid twice. */
const checkCallsFindTheirWork = (partners: Partner[]): Finding[] =>
  partners.flatMap((partner, index) =>
    Object.entries(partner.callbacks?.endpoints ?? {})
      .filter(([, { fields }]) => !fields.attempt && !fields.item)
      .filter(([, endpoint]) =>
        endpoint.rules.some(
          ({ status, kind = endpoint.kind }) =>
            status === 'confirmed' && partner[`${kind}s`],
        ),
      )
      .map(([name]) => ({
        path: ['partners', index, 'callbacks', 'endpoints', name, 'fields'],
        message:
          'Needs "attempt" or "item", to know what in the feed is paid for',
      })),
  );

const checkProviders = (get: Config['get']): Finding[] =>
  [payoutMethodsSection, giftCardsSection].flatMap(section =>
    get<typeof section.schema>(section).flatMap(({ provider }, index) =>
      provider &&
      !get(partnersSection).some(
        ({ id, payouts }) => id === provider && payouts,
      )
        ? {
            path: [section.name, index, 'provider'],
            message: `No partner "${provider}" has "payouts"`,
          }
        : [],
    ),
  );

/** A slip such as UK for GB would offer a method or card to nobody. */
const checkMarkets = (get: Config['get']): Finding[] =>
  [payoutMethodsSection, giftCardsSection]
    .flatMap(section =>
      textsIn(get<typeof section.schema>(section), [section.name]),
    )
    .flatMap(({ path, key, text }) => {
      if (key === 'countries' && !currencyOf(text)) {
        return { path, message: `No country has the ISO code ${text}` };
      }
      return key === 'currency' && !CURRENCIES.has(text)
        ? { path, message: `No country uses the currency ${text}` }
        : [];
    });

/** The faults that no single section's schema can see. */
export const checkAcrossSections = (
  get: Config['get'],
  env: Environment,
): Finding[] => {
  const partners = get(partnersSection);
  return [
    ...checkSecrets(partners, env),
    ...checkUrls(partners),
    ...checkFeedsCanPay(partners),
    ...checkCallsFindTheirWork(partners),
    ...checkProviders(get),
    ...checkMarkets(get),
  ];
};

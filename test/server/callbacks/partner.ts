import { createHash, createHmac, randomUUID } from 'node:crypto';
import { parse } from 'yaml';
import { aliasOf } from '../../../server/partners/member-alias';
import { partnersSection } from '../../../server/partners/partners.config';
import { blocksIn } from '../../support/docs';
import { balanceOf } from '../../support/server';

export const PANEL_ENV = {
  PANEL_TOKEN: 'path-token-of-the-panel',
  PANEL_REVERSAL_TOKEN: 'path-token-for-reversals',
  PANEL_SECRET: 'tangerine-$&-secret',
  PANEL_OLD_SECRET: 'the-secret-of-last-year',
};

export const md5 = text => createHash('md5').update(text).digest('hex');

export const hmac = (algorithm, text, encoding = 'hex') =>
  createHmac(algorithm, PANEL_ENV.PANEL_SECRET).update(text).digest(encoding);

export const recipe = heading =>
  parse(blocksIn('callback-recipes.md', heading, 'yaml')[0]);

/** Configures a partner by a recipe of the docs, and gives it one member. */
export const addPartner = async (server, heading, callbacks = {}) => {
  const id = `panel-${randomUUID().slice(0, 8)}`;
  const configure = more =>
    server.configure(partnersSection, [
      {
        id,
        name: 'Panel',
        kind: 'survey',
        brandColor: '#336699',
        callbacks: {
          tokenEnv: 'PANEL_TOKEN',
          secretEnvs: ['PANEL_OLD_SECRET', 'PANEL_SECRET'],
          ...recipe(heading),
          ...more,
        },
      },
    ]);
  await configure(callbacks);
  const member = await server.signIn();
  const path = `/callbacks/${id}/${PANEL_ENV.PANEL_TOKEN}/reward`;

  return {
    id,
    path,
    member,
    configure,
    user: aliasOf(server.core.vault, id, member.id),
    /** Resolves to the status and body of the answer. */
    send: async (query, { to = path, ...init } = {}) => {
      const response = await fetch(`${server.url}${to}?${query}`, init);
      return `${response.status} ${await response.text()}`;
    },
    coins: async () => (await balanceOf(member)).confirmed,
    calls: () =>
      server.core.db.rows(
        'SELECT * FROM partner_calls WHERE partner_id = $1 ORDER BY id',
        [id],
      ),
  };
};

export const verdictsOf = async partner =>
  (await partner.calls()).map(call => call.verdict);

export const HASHED_ID = 'Hash of the transaction id';

/** A query in that recipe's shape. */
export const hashedIdQuery = (
  user,
  tx,
  rest,
  secret = PANEL_ENV.PANEL_SECRET,
) => `user=${user}&tx=${tx}&${rest}&hash=${md5(`${tx}-${secret}`)}`;

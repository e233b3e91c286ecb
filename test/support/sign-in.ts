import { expect } from 'vitest';
import { accountRoutes } from '../../contract/accounts/routes';

/** The code in the mail that `ask` causes. */
export const codeAfter = async (server, email, ask) => {
  const earlier = server.mailTo(email).length;
  await ask();
  await expect.poll(() => server.mailTo(email).length).toBeGreaterThan(earlier);
  return server.mailTo(email).at(-1).text.match(/\d{6}/)[0];
};

export const askForCode = (server, email) =>
  codeAfter(server, email, () =>
    server.call(accountRoutes.sendCode, { body: { email } }),
  );

export const otherThan = code => (code === '000000' ? '000001' : '000000');

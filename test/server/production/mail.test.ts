import { expect, test, vi } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { withServer } from '../../support/server';

// Makes the local mailbox, which offers no TLS, count as a server elsewhere.
vi.mock('../../../server/libs/addresses', async original => ({
  ...(await original()),
  isLoopback: () => false,
}));

const server = withServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });

test('mail waits, and is not sent in the clear', async () => {
  const warn = vi.spyOn(server.core.log, 'warn');
  await server.call(accountRoutes.sendCode, {
    body: { email: 'ida@example.com' },
  });

  await expect
    .poll(() => warn.mock.calls[0])
    .toEqual([
      expect.objectContaining({ code: 'ETLS' }),
      expect.stringContaining('Mail not sent'),
    ]);
  expect(server.mailbox.received).toEqual([]);
  expect(await server.core.mail.countWaiting()).toBe(1);
});

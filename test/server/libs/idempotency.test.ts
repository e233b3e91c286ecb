import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { withServer } from '../../support/server';

const server = withServer();

const rename = (member, displayName, key) =>
  member.call(
    accountRoutes.updateMe,
    { body: { displayName } },
    { 'Idempotency-Key': key },
  );

test('a repeat returns the first result and does nothing', async () => {
  const member = await server.signIn();
  const first = await rename(member, 'First', 'a');
  await rename(member, 'Second', 'b');
  expect(await rename(member, 'First', 'a')).toEqual(first);
  expect((await member.call(accountRoutes.me)).displayName).toBe('Second');
});

test('the same key with another body is refused', async () => {
  const member = await server.signIn();
  await rename(member, 'First', 'a');
  await expect(rename(member, 'Other', 'a')).rejects.toMatchObject({
    status: 422,
    code: 'key_reused',
  });
});

test('keys belong to one member', async () => {
  const [one, other] = [await server.signIn(), await server.signIn()];
  await rename(one, 'Same', 'a');
  expect((await rename(other, 'Same', 'a')).id).toBe(other.id);
});

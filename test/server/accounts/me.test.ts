import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { withServer } from '../../support/server';

const server = withServer();

test('members who ask at once each get their own account', async () => {
  const members = await Promise.all(
    Array.from({ length: 5 }, () => server.signIn()),
  );
  const askers = [...members, ...members.toReversed()];

  const answers = await Promise.all(
    askers.map(member => member.call(accountRoutes.me)),
  );

  expect(answers.map(({ id }) => id)).toEqual(askers.map(({ id }) => id));
});

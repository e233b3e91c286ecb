import { expect, test } from 'vitest';
import { achievementsSection } from '../../../server/compete/compete.config';
import { payoutMethodsSection } from '../../../server/payouts/payouts.config';
import { savedRepliesSection } from '../../../server/support/saved-replies';
import { EMAIL_METHOD } from '../../support/payouts';

test.each([
  { ...savedRepliesSection, item: { title: 'Thanks', body: 'Thank you.' } },
  { ...payoutMethodsSection, item: EMAIL_METHOD },
  {
    ...achievementsSection,
    item: { metric: 'surveys', threshold: 1, rewardCoins: 10 },
  },
])('$name refuses a repeated id, and points at it', ({ schema, item }) => {
  const items = ['one', 'two', 'one'].map(id => ({ ...item, id }));

  expect(schema.safeParse(items).error.issues).toMatchObject([
    { path: [2, 'id'], message: '"one" is used twice' },
  ]);
});

import { expect, test } from 'vitest';
import { tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';
import { publish, survey } from '../support/surveys';

const server = withServer();
const openPhone = withPhones(server);

test('Survey ranking: 100 coins for 5 minutes rated 5 is listed above 300 for 30 rated 3', async () => {
  await publish(
    server,
    survey('1', { title: 'Survey B', coins: 300, minutes: 30, rating: 3 }),
    survey('2', { title: 'Survey A', coins: 100, minutes: 5, rating: 5 }),
  );
  const page = await openPhone(await server.signIn());
  await tap(page, /^Earn$/i);
  await page.getByRole('tab', { name: 'Surveys' }).click();

  const cards = page.getByRole('button', { name: /^Survey [AB] / });
  await expect
    .poll(() => cards.allTextContents())
    .toEqual([
      expect.stringMatching(/Survey A.*100.*5 min.*20\/min.*5\.0/),
      expect.stringMatching(/Survey B.*300.*30 min.*10\/min.*3\.0/),
    ]);
});

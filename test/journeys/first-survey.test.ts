import { test } from 'vitest';
import { see, tap, withPhones } from '../support/phone';
import { withServer } from '../support/server';
import { answerPanel, publish, survey } from '../support/surveys';
import { chooseBirthDate, signInByEmail } from '../support/welcome';

// As under `npm start`, the panel calls back by itself.
const server = withServer({ lively: true });
const openPhone = withPhones(server);

test('a newcomer signs up, finishes a survey and watches the balance confirm', async () => {
  await publish(server, survey('Tea time', { coins: 620 }));
  const page = await openPhone();
  await signInByEmail(server, page, 'first-timer@example.com');
  await page.getByRole('checkbox').click();
  await chooseBirthDate(page, '1990-05-17');
  await tap(page, 'Create account');
  await tap(page, 'Not now');

  await tap(page, 'Tea time');
  await answerPanel(page, 'No, nobody', 'Most days', 'Satisfied');
  await see(page, 'Survey confirmed');
  await tap(page, 'Back');
  await see(page, 'No surveys for you right now');
  await see(page, /^620$/);
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await see(page, 'Tea time');
});

import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { orNotFound } from '../../../server/libs/refusal';
import type { SignedIn } from '../../api-client';
import type { Scene, Take } from '../scene';
import { answerWith, goTo, goToTab, press, waitForText } from '../steps';
import { agentScenes, uncappedAgent } from './agent.scenes';
import { memberOwedCoins, owedSurveyTitle } from './member-owed-coins';

const openSupport = async ({ tap }: Take): Promise<void> => {
  await tap('common.tabs.More');
  await tap('accounts.more.support');
};

const shootClaim = async (take: Take): Promise<void> => {
  const { page, t, shoot } = take;
  await goTo(take, 'MySurveys');
  await press(take, 'surveys.attempt.claim');
  await waitForText(page, t('support.form.sendClaim'));
  await shoot('new-ticket-claim');
};

const writeTicket = async (take: Take): Promise<void> => {
  const { page, t, tap, shoot } = take;
  await press(take, 'support.newTicket');
  await shoot('new-ticket');
  await press(take, 'support.form.send');
  await shoot('new-ticket-errors');
  await press(take, 'support.form.attachSurvey');
  await shoot('new-ticket-attach');
  await page.getByRole('button', { name: owedSurveyTitle(take) }).click();
  await tap('support.categories.missing_coins');
  await page.getByRole('textbox', { name: t('support.form.subject') }).fill(
    t('support.form.subjectAbout', {
      topic: t('support.categories.missing_coins'),
      title: owedSurveyTitle(take),
    }),
  );
  await page
    .getByRole('textbox', { name: t('support.form.message') })
    .fill(t('support.claims.survey'));
  await shoot('new-ticket-filled');
  await press(take, 'support.form.send');
  await waitForText(page, t('support.next.reply'));
};

const settle = async (take: Take, member: SignedIn): Promise<void> => {
  const agent = await uncappedAgent(take);
  const params = orNotFound((await member.call(supportRoutes.list)).items[0]);
  const { messages } = await member.call(supportRoutes.ticket, { params });
  await agent.call(agentRoutes.credit, {
    params,
    body: { coins: 1100 },
  });
  const { body } = orNotFound(
    (await agent.call(agentRoutes.savedReplies, { params })).items[0],
  );
  await agent.call(agentRoutes.reply, {
    params,
    body: { body, lastSeenMessageId: messages.at(-1)?.id },
  });
  await waitForText(take.page, body);
};

const sendImage = async (take: Take): Promise<void> => {
  const { page, t, shoot } = take;
  const buffer = await page.screenshot();
  const choosing = page.waitForEvent('filechooser');
  await press(take, 'support.images.add');
  await (
    await choosing
  ).setFiles({ name: 'screenshot.png', mimeType: 'image/png', buffer });
  await page
    .getByRole('button', { name: t('support.images.remove') })
    .waitFor();
  await shoot('ticket-image-draft');
  await press(take, 'common.send');
  await waitForText(page, t('support.events.reopened'));
  await page
    .locator('img[src^="data:image/jpeg"]')
    .waitFor({ state: 'attached' });
  await shoot('ticket-reopened');
  await press(take, 'support.images.one');
  await shoot('ticket-image');
  await press(take, 'common.close');
};

const ticketScene = (): Scene => {
  let member: SignedIn;
  return {
    name: 'support-ticket',
    who: async setting => (member = await memberOwedCoins(setting)),
    play: async take => {
      const { page, t, shoot } = take;
      await shootClaim(take);
      await goToTab(take, 'More');
      await openSupport(take);
      await writeTicket(take);
      await settle(take, member);
      await shoot('ticket');
      await press(take, 'support.solved');
      await press(take, 'common.starsOfFive', { stars: 5 });
      await shoot('ticket-rating');
      await press(take, 'support.rating.send');
      await sendImage(take);
      await press(take, 'common.options');
      await shoot('ticket-menu');
      await press(take, 'support.closeTicket');
      await waitForText(page, t('support.next.reopens'));
    },
  };
};

export const supportScenes: Scene[] = [
  {
    name: 'support-list',
    play: async take => {
      const { page, t, shoot } = take;
      // The ticket stays unread for the next take.
      await page.route(/\/read$/, answerWith(take, {}));
      await openSupport(take);
      await shoot('tickets');
      await page
        .getByRole('button', { name: 'Why was I screened out?' })
        .click();
      await page.getByRole('textbox').fill('That helps, thank you!');
      await page.context().setOffline(true);
      await press(take, 'common.send');
      await waitForText(page, t('support.unsent.waiting'));
      await shoot('ticket-unsent');
    },
  },
  ...agentScenes,
  ticketScene(),
];

import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { limitsSection } from '../../../server/libs/limits';
import type { SignedIn } from '../../api-client';
import type { Scene, Setting, Take } from '../scene';
import { openTab, press, waitForText } from '../steps';
import { memberOwedCoins, owedSurveyTitle } from './member-owed-coins';

/** Every take credits a claim, which over all languages would pass the daily cap. */
export const uncappedAgent = async ({
  stage: { core },
  cast,
}: Setting): Promise<SignedIn> => {
  await core.db.transaction(tx =>
    core.config.set(tx, limitsSection, {
      ...core.config.get(limitsSection),
      agentCreditCoinsPerDay: 100_000,
    }),
  );
  return cast.agent;
};

const openQueue = async ({ tap }: Take): Promise<void> => {
  await tap('common.tabs.More');
  await tap('accounts.more.agentQueue');
};

const openRow = ({ page }: Take, name: string): Promise<void> =>
  page.getByRole('button', { name }).first().click();

const shootTasks = async (take: Take): Promise<void> => {
  const tasks = {
    'hand-over': 'agent.menu.handOver',
    status: 'agent.menu.status',
    wait: 'agent.wait.title',
  };
  for (const [screen, key] of Object.entries(tasks)) {
    await press(take, 'common.options');
    await press(take, key);
    await take.shoot(`agent-${screen}`);
    await take.page.keyboard.press('Escape');
  }
  await press(take, 'common.options');
  await take.shoot('agent-menu');
  await take.page.keyboard.press('Escape');
};

const browseQueue = async (take: Take): Promise<void> => {
  const { page, t, tap, shoot } = take;
  await openQueue(take);
  await waitForText(page, 'Fehlende Münzen');
  await shoot('agent-queue');

  await openRow(take, 'I reached the thank-you page');
  await waitForText(page, t('agent.evidence.noCall'));
  await shoot('agent-ticket');
  await shootTasks(take);
  await openTab(take, 'agent.composer.note');
  await shoot('agent-note');
  await openTab(take, 'agent.tabs.member');
  await shoot('agent-member');
  await tap('agent.member.country');
  await page.getByRole('radio', { checked: false }).first().click();
  await shoot('agent-country');
  await press(take, 'common.cancel');
  await press(take, 'common.back');

  await openRow(take, 'Recompensa anulada');
  await waitForText(page, t('wallet.changes.reversed'));
  await shoot('agent-dispute');
  await press(take, 'common.back');

  await openRow(take, t('agent.events.held'));
  await waitForText(page, t('agent.evidence.shared.destination'));
  await shoot('agent-hold');
  await press(take, 'agent.decline.action');
  await shoot('agent-decline');
  await press(take, 'common.cancel');
  await press(take, 'common.back');

  await press(take, 'wallet.filter');
  await openTab(take, 'support.statuses.waiting');
  await shoot('agent-queue-filter');
  await press(take, 'common.done');
  await openTab(take, 'agent.queue.mine');
  await shoot('agent-queue-empty');
};

const settleClaim = async (take: Take): Promise<void> => {
  const { page, t, shoot, cast } = take;
  const member = await memberOwedCoins(take);
  const ticket = await member.call(supportRoutes.open, {
    body: {
      subject: t('support.categories.missing_coins'),
      category: 'missing_coins',
      message: t('support.claims.survey'),
      attemptId: member.attemptId,
    },
  });
  await cast.agent.call(agentRoutes.assign, {
    params: ticket,
    body: { agentId: cast.agent.id },
  });

  await openQueue(take);
  await press(take, 'agent.search.title');
  await shoot('agent-search-start');
  await page.getByRole('textbox').fill(owedSurveyTitle(take));
  await waitForText(page, String(ticket.number));
  await shoot('agent-search');

  await openRow(take, String(ticket.number));
  await press(take, 'agent.credit.amount', { coins: 1100 });
  await shoot('agent-credit');
  await press(take, 'agent.credit.confirm');
  await waitForText(page, t('agent.composer.sendAndClose'));
  await shoot('agent-credited');
  await press(take, 'agent.saved.title');
  await shoot('agent-saved-replies');
  await page.keyboard.press('Escape');
  await press(take, 'agent.composer.sendAndClose');
  await waitForText(page, t('agent.events.closed'));
  await shoot('agent-closed');
  await openTab(take, 'agent.tabs.history');
  await shoot('agent-history');
};

export const agentScenes: Scene[] = [
  {
    name: 'support-agent-queue',
    who: ({ cast }) => cast.agent,
    play: browseQueue,
  },
  { name: 'support-agent-claim', who: uncappedAgent, play: settleClaim },
];

import { randomUUID } from 'node:crypto';
import { chatRoutes } from '../../../contract/chat/routes';
import { signInAs, type SignedIn } from '../../api-client';
import { holdText } from '../hold';
import type { Scene, Setting, Take } from '../scene';
import { openTab } from '../steps';

const openChat = async ({ tap }: Take): Promise<void> => {
  await tap('common.tabs.More');
  await tap('accounts.more.chat');
};

const newcomer = ({ stage }: Setting): Promise<SignedIn> =>
  signInAs(stage.url, {
    email: `${randomUUID()}@sayworth.test`,
    displayName: 'MerryVole',
  });

/** Holds the newest message of another member, after sending one if the room has none. */
const holdMessage = async (take: Take): Promise<void> => {
  const { page, cast, language } = take;
  const params = { room: language };
  const { items } = await cast.member.call(chatRoutes.history, { params });
  const found = items.find(
    item =>
      item.body && !item.fromModerator && item.authorId !== cast.member.id,
  );
  const body = found?.body ?? '👋';
  if (!found) {
    await (
      await newcomer(take)
    ).call(chatRoutes.send, { params, body: { body } });
  }
  await holdText(page, body);
};

export const chatScenes: Scene[] = [
  {
    name: 'chat',
    play: async take => {
      const { page, tap, shoot } = take;
      await openChat(take);
      await shoot('chat');
      await holdMessage(take);
      await shoot('chat-message');
      await tap('chat.report');
      await page.getByRole('radio').first().click();
      await shoot('chat-report');
      await page.keyboard.press('Escape');
      await page.getByRole('textbox').fill('Ha '.repeat(170));
      await shoot('chat-too-long');
    },
  },
  {
    name: 'chat-moderator',
    who: ({ cast }) => cast.moderator,
    play: async take => {
      const { page, tap, shoot } = take;
      await openChat(take);
      await holdMessage(take);
      await shoot('chat-moderate');
      await tap('chat.mute');
      await page.getByRole('radio').nth(1).click();
      await shoot('chat-mute');
      await page.keyboard.press('Escape');
      await tap('chat.reportsWaiting');
      await shoot('chat-reports');
      await openTab(take, 'chat.segments.muted');
      await shoot('chat-mutes');
      await openTab(take, 'chat.segments.log');
      await shoot('chat-log');
    },
  },
  {
    name: 'chat-muted',
    who: async setting => {
      const { moderator, crowd } = setting.cast;
      const member = await newcomer(setting);
      await moderator.call(chatRoutes.mute, {
        params: member,
        body: { minutes: 45 },
      });
      await member.call(chatRoutes.block, { params: crowd[0] });
      return member;
    },
    play: async take => {
      await openChat(take);
      await take.shoot('chat-muted');
      await take.tap('chat.blocks');
      await take.shoot('chat-blocks');
    },
  },
];

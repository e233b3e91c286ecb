import { expect } from 'vitest';
import { chatRoutes } from '../../contract/chat/routes';

export const say = (member, body, room = 'en', headers = {}) =>
  member.call(chatRoutes.send, { params: { room }, body: { body } }, headers);

export const historyOf = async (member, room = 'en') =>
  (await member.call(chatRoutes.history, { params: { room } })).items;

/** Opens the member's socket, and resolves once it hears the room. */
export const enterRoom = async (server, member, room = 'en') => {
  const line = await server.listen(member);
  line.socket.send(JSON.stringify({ type: 'join', room }));
  await expect.poll(() => line.ofType('joined')).toHaveLength(1);
  return {
    ...line,
    bodies: () => line.ofType('message').map(event => event.message.body),
  };
};

export const openChat = async page => {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Community chat' }).click();
  return page;
};

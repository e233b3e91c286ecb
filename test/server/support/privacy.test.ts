import sharp from 'sharp';
import { expect, test } from 'vitest';
import { accountRoutes } from '../../../contract/accounts/routes';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { supportRoutes } from '../../../contract/support/routes';
import { MAX_IMAGE_BYTES } from '../../../contract/support/rules';
import { anonymiseMember } from '../../../server/accounts/deletion.queries';
import { testOnPostgres } from '../../support/database';
import { tablesHolding } from '../../support/search-database';
import { withServer } from '../../support/server';
import {
  act,
  bodiesOf,
  on,
  openTicket,
  queueOf,
  readTicket,
  replyTo,
  ticketStory,
  writeIn,
} from '../../support/tickets';

const server = withServer();
const picture = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });
const base64Of = async image => (await image.toBuffer()).toString('base64');
const ANY_BODY = {
  body: 'Text',
  seq: 1,
  stars: 5,
  coins: 1,
  status: 'closed',
  days: 1,
  agentId: null,
  country: 'DE',
  approve: true,
  presence: 'viewing',
};
const codesOf = (who, routes, ticket) =>
  Promise.all(
    routes.map(route =>
      on(who, route, ticket, route.body && ANY_BODY).then(
        () => 'allowed',
        error => error.code,
      ),
    ),
  ).then(codes => [...new Set(codes)]);
const ofOneTicket = routes =>
  Object.values(routes).filter(route => route.params);

test('a note is in no member response, preview, event or email', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const phone = await server.listen(member);
  const listBefore = await member.call(supportRoutes.list);

  const noted = await act(agent, agentRoutes.note, ticket, {
    body: 'Possibly a fraudster',
  });
  expect(noted.notes).toMatchObject([
    { body: 'Possibly a fraudster', agentName: 'KindRobin' },
  ]);
  expect(await member.call(supportRoutes.list)).toEqual(listBefore);
  await replyTo(agent, ticket);
  await expect.poll(() => server.mailTo(member.email)).toHaveLength(1);

  const raw = await Promise.all(
    ['/tickets', `/tickets/${ticket.id}`].map(async path =>
      (
        await fetch(server.url + path, {
          headers: { authorization: `Bearer ${member.token}` },
        })
      ).text(),
    ),
  );
  expect(phone.ofType('ticket')).toHaveLength(1);
  expect(
    JSON.stringify([raw, phone.events, server.mailTo(member.email)]),
  ).not.toMatch(/fraudster|assigned/);
});

test('nobody else reaches a ticket, by any route or event', async () => {
  const stranger = await server.signIn({ role: 'moderator' });
  const phone = await server.listen(stranger);
  const { member, agent, ticket } = await ticketStory(server);
  await replyTo(agent, ticket);

  expect(await codesOf(stranger, ofOneTicket(supportRoutes), ticket)).toEqual([
    'not_found',
  ]);
  expect(await codesOf(stranger, Object.values(agentRoutes), ticket)).toEqual([
    'forbidden',
  ]);
  expect(await codesOf(member, Object.values(agentRoutes), ticket)).toEqual([
    'forbidden',
  ]);
  expect(JSON.stringify(phone.events)).not.toContain(ticket.id);
});

test('agents cannot find, read, work or be handed their own tickets', async () => {
  const {
    member: owner,
    agent,
    ticket,
  } = await ticketStory(server, { role: 'agent' }, { subject: 'Zanzibar' });
  expect(await codesOf(owner, ofOneTicket(agentRoutes), ticket)).toEqual([
    'own_ticket',
  ]);
  for (const q of [undefined, 'zanzibar', owner.email, String(ticket.number)]) {
    expect((await queueOf(owner, { q })).map(({ id }) => id)).not.toContain(
      ticket.id,
    );
    expect((await queueOf(agent, { q })).map(({ id }) => id)).toContain(
      ticket.id,
    );
  }
  await expect(
    on(agent, agentRoutes.assign, ticket, { agentId: owner.id }),
  ).rejects.toMatchObject({ code: 'own_ticket' });
});

test('a connected agent who is made a member hears no more, and is refused', async () => {
  const { member, agent, ticket } = await ticketStory(server);
  const phone = await server.listen(agent);
  const colleague = await server.listen(await server.signIn({ role: 'agent' }));
  await writeIn(member, ticket, 'Before');
  await expect.poll(() => phone.ofType('queue')).toHaveLength(1);

  const demoted = await server.signIn({ email: agent.email, role: 'member' });
  await writeIn(member, ticket, 'After');
  await expect.poll(() => colleague.ofType('queue')).toHaveLength(2);
  expect(phone.ofType('queue')).toHaveLength(1);
  await expect(queueOf(agent)).rejects.toMatchObject({ status: 401 });
  await expect(queueOf(demoted)).rejects.toMatchObject({ status: 403 });
});

test('what people write stays text in the thread, the mail and its headers', async () => {
  const text =
    "<b>hi</b> $t(support.howToAnswer) {{number}} $& '; DROP TABLE tickets; --";
  const { member, agent, ticket } = await ticketStory(
    server,
    {},
    { subject: 'Hi\r\nBcc: other@example.com' },
  );
  await replyTo(agent, ticket, text);

  expect(bodiesOf(await readTicket(member, ticket))[1]).toBe(text);
  await expect
    .poll(() => server.mailTo(member.email))
    .toMatchObject([
      {
        subject: `Reply to ticket ${ticket.number}: Hi Bcc: other@example.com`,
        text: expect.stringContaining(text),
      },
    ]);
  expect(server.mailTo('other@example.com')).toEqual([]);
});

test('an image is stored upright and without metadata, for its member and agents alone', async () => {
  const photo = picture()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Somebody' } })
    .jpeg();
  const images = await Promise.all(
    [photo, picture().png(), picture().webp()].map(base64Of),
  );
  const { member, agent, ticket } = await ticketStory(server, {}, { images });
  expect(ticket.messages[0].imageIds).toHaveLength(3);
  const image = { id: ticket.messages[0].imageIds[0] };

  const { uri } = await on(member, supportRoutes.image, image);
  const stored = await sharp(
    Buffer.from(uri.split(',')[1], 'base64'),
  ).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([
    20,
    40,
    undefined,
  ]);
  expect(await on(agent, supportRoutes.image, image)).toEqual({
    uri,
    aspectRatio: 0.5,
  });
  await expect(
    on(await server.signIn({ role: 'moderator' }), supportRoutes.image, image),
  ).rejects.toMatchObject({ status: 404 });
});

test('a file that is no image, or too big, is refused by name and stores nothing', async () => {
  const { member, ticket } = await ticketStory(server);
  const png = await picture(400, 400).png().toBuffer();
  const padded = size => Buffer.concat([png], size);
  const send = (...files) =>
    writeIn(member, ticket, '', {
      images: files.map(file => Buffer.from(file).toString('base64')),
    });

  for (const file of [
    '',
    'plain text',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    png.subarray(0, 200),
  ]) {
    await expect(send(png, file)).rejects.toMatchObject({
      code: 'not_an_image',
    });
  }
  await expect(send(padded(MAX_IMAGE_BYTES + 1))).rejects.toMatchObject({
    code: 'image_too_large',
    details: { max: 5 },
  });
  await expect(
    send(await picture(8000, 7000).jpeg({ optimiseCoding: false }).toBuffer()),
  ).rejects.toMatchObject({ code: 'image_too_many_pixels' });
  await expect(send(png, png, png, png)).rejects.toMatchObject({
    details: { field: 'images' },
  });
  expect((await readTicket(member, ticket)).messages).toHaveLength(1);

  const largest = padded(MAX_IMAGE_BYTES);
  expect(
    (await send(largest, largest, largest)).messages[1].imageIds,
  ).toHaveLength(3);
});

test('erasure takes tickets with their messages, notes, images and search words', async () => {
  const { member, agent, ticket } = await ticketStory(
    server,
    {},
    { message: 'Quokka', images: [await base64Of(picture().png())] },
  );
  await act(agent, agentRoutes.note, ticket, { body: 'A note' });
  await member.call(accountRoutes.requestDeletion);
  await server.advance({ days: 31 });

  for (const trace of ['quokka', ticket.id]) {
    expect(await tablesHolding(server.core.db, trace)).toEqual([]);
  }
});

testOnPostgres(
  'a ticket sent at the very moment of erasure does not outlive it',
  async () => {
    const { db, clock } = server.core;
    const member = await server.signIn();
    let outcome;
    await db.transaction(async tx => {
      await anonymiseMember(tx, member.id, clock.now());
      outcome = openTicket(member, { message: 'Axolotl' }).catch(
        error => error.code,
      );
      await expect
        .poll(() =>
          db.rows(
            "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
          ),
        )
        .toHaveLength(1);
    });
    expect(await outcome).toBe('signed_out');
    expect(await tablesHolding(db, 'axolotl')).toEqual([]);
  },
);

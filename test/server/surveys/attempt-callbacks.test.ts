import { beforeEach, describe, expect, test } from 'vitest';
import { sendCallbackFor } from '../../../dev/partners/stand-in-partner';
import { balanceOf, withServer } from '../../support/server';
import {
  attemptOf,
  comeBack,
  outcomeFor,
  panelSays,
  publish,
  start,
  survey,
} from '../../support/surveys';

const server = withServer({ now: new Date('2030-03-04T09:00:00Z') });
let member;

beforeEach(async () => {
  member = await server.signIn();
  await publish(server, survey('tea'), survey('rice', { panel: 'harbor' }));
});

describe('an attempt', () => {
  test.each([
    ['screened_out', 10],
    ['quota_full', 10],
    ['rejected', 0],
  ])(
    'that ends %s pays %i, and the finish link does not undo it',
    async (status, paidCoins) => {
      const attempt = await start(member, 'tea');
      await panelSays(server, member, attempt, status, 0);
      await comeBack(attempt);
      expect(await attemptOf(member, attempt)).toMatchObject({
        status,
        paidCoins,
        finishedBy: 'link',
      });
    },
  );

  test.each([undefined, 'tea'])(
    'is paid as itself when its callback says "offer", with item %s',
    async itemId => {
      const attempt = await start(member, 'tea');
      await sendCallbackFor(server, {
        partnerId: 'northlight',
        memberId: member.id,
        kind: 'offer',
        attemptId: attempt.id,
        itemId,
        transactionId: `first-${attempt.id}`,
        status: 'confirmed',
        coins: 500,
      });
      await panelSays(server, member, attempt, 'confirmed', 500);

      expect(await outcomeFor(member, attempt)).toBe('confirmed');
      expect((await balanceOf(member)).confirmed).toBe(500);
    },
  );

  test('shows a reversal and a reinstatement', async () => {
    const attempt = await start(member, 'tea');
    await panelSays(server, member, attempt, 'confirmed');
    await panelSays(server, member, attempt, 'reversed');
    expect(await outcomeFor(member, attempt)).toBe('reversed');
    await panelSays(server, member, attempt, 'reinstated');
    expect(await outcomeFor(member, attempt)).toBe('confirmed');
  });

  test.each(['screened_out', 'quota_full'])(
    'is %s again once its reversed pay is reinstated',
    async status => {
      const attempt = await start(member, 'tea');
      await panelSays(server, member, attempt, status, 0);
      await panelSays(server, member, attempt, 'reversed');
      expect(await outcomeFor(member, attempt)).toBe('reversed');
      await panelSays(server, member, attempt, 'reinstated');
      expect(await outcomeFor(member, attempt)).toBe(status);
      expect(await attemptOf(member, attempt)).toMatchObject({ paidCoins: 10 });
    },
  );

  test('stays completed when another transaction is rejected', async () => {
    const attempt = await start(member, 'tea');
    await panelSays(server, member, attempt, 'confirmed');
    await panelSays(server, member, attempt, 'rejected', 0, {
      transactionId: 'second-entry',
    });
    expect(await outcomeFor(member, attempt)).toBe('confirmed');
  });

  test('follows the transaction that paid it, not a duplicate', async () => {
    const attempt = await start(member, 'tea');
    await panelSays(server, member, attempt, 'confirmed');
    await panelSays(server, member, attempt, 'confirmed', 500, {
      transactionId: 'duplicate',
    });
    await panelSays(server, member, attempt, 'reversed', 500, {
      transactionId: 'duplicate',
    });
    expect(await outcomeFor(member, attempt)).toBe('confirmed');
    await panelSays(server, member, attempt, 'reversed');
    expect(await outcomeFor(member, attempt)).toBe('reversed');
  });

  test('is pending once, though two transactions report it', async () => {
    const attempt = await start(member, 'tea');
    await panelSays(server, member, attempt, 'pending');
    await panelSays(server, member, attempt, 'pending', 500, {
      transactionId: 'again',
    });
    expect(await balanceOf(member)).toEqual({ confirmed: 0, pending: 500 });
    await panelSays(server, member, attempt, 'confirmed', 500, {
      transactionId: 'again',
    });
    expect(await balanceOf(member)).toEqual({ confirmed: 500, pending: 0 });
  });

  test('that is completed earns no screen-out coins from a second entry', async () => {
    const attempt = await start(member, 'tea');
    await panelSays(server, member, attempt, 'confirmed');
    await panelSays(server, member, attempt, 'screened_out', 0, {
      transactionId: 'turned-away',
    });
    expect(await balanceOf(member)).toEqual({ confirmed: 500, pending: 0 });
  });
});

describe('a callback', () => {
  test('without our attempt id is matched by member and item', async () => {
    const attempt = await start(member, 'harbor:rice');
    await server.earn(member, 500, {
      partnerId: 'harbor',
      itemId: 'rice',
      attemptId: 'not ours',
    });
    expect(await outcomeFor(member, attempt)).toBe('confirmed');
  });

  test('does not match the attempt of another partner or member', async () => {
    const attempt = await start(member, 'tea');
    await panelSays(server, member, attempt, 'confirmed', 500, {
      partnerId: 'harbor',
      itemId: 'tea',
    });
    await server.earn(await server.signIn(), 500, {
      attemptId: attempt.id,
      itemId: 'tea',
    });
    expect(await attemptOf(member, attempt)).toMatchObject({
      status: 'started',
      paidCoins: 0,
    });
  });
});

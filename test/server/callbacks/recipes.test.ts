import { expect, test } from 'vitest';
import { balanceOf, withServer } from '../../support/server';
import {
  HASHED_ID,
  PANEL_ENV,
  addPartner,
  hashedIdQuery,
  hmac,
  md5,
  verdictsOf,
} from './partner';

// The server is reached at another address than the one that partners sign.
const PUBLIC_URL = 'https://rewards.example.com/api';
const SECRET = PANEL_ENV.PANEL_SECRET;
const server = withServer({
  env: { ...PANEL_ENV, PUBLIC_URL, TRUSTED_PROXIES: '127.0.0.1' },
});

const expectOnce = async (partner, send, coins, replies = ['200 OK']) => {
  expect([await send(), await send()]).toEqual([replies[0], replies.at(-1)]);
  expect((await verdictsOf(partner)).slice(-2)).toEqual([
    'applied',
    'repeated',
  ]);
  expect(await partner.coins()).toBe(coins);
};

const recipeTest = (heading, body) =>
  test(heading, async () => body(await addPartner(server, heading)));

recipeTest(HASHED_ID, async partner => {
  const call = (tx, rest) => () =>
    partner.send(hashedIdQuery(partner.user, tx, rest));

  await expectOnce(partner, call('71', 'status=1&usd=1.50'), 1050);
  await expectOnce(partner, call('72', 'status=1&usd=0.999'), 1749);
  await expectOnce(partner, call('71', 'status=2&usd=1.50'), 699);
  await expectOnce(partner, call('72', 'status=-2'), 0);
});

recipeTest('Signed URL', async partner => {
  const call = rest => () => {
    const query = `uid=${partner.user}&name=Caf%c3%a9%20run&${rest}`;
    const hash = hmac('sha1', `${PUBLIC_URL}${partner.path}?${query}`);
    return partner.send(`${query}&hash=${hash}`);
  };

  await expectOnce(partner, call('tx=1&state=PENDING&val=400'), 0);
  expect((await balanceOf(partner.member)).pending).toBe(400);
  await expectOnce(partner, call('tx=1&state=COMPLETED&val=400'), 400);
  await expectOnce(partner, call('tx=2&ref=0&type=COMPLETE&val=250'), 650);
  await expectOnce(partner, call('tx=3&ref=0&type=COMPLETE&val=30'), 680);
  await expectOnce(partner, call('tx=1&state=RECONCILED&val=400'), 280);
  await expectOnce(partner, call('tx=4&ref=2&type=RECONCILIATION&val=-9'), 30);
  expect((await partner.calls())[0].event.kind).toBe('offer');
});

recipeTest('Signed URL in base64url', async partner => {
  const signed = reward => {
    const query = `user=${partner.user}&tx=a9&reward=${reward}`;
    const url = `${PUBLIC_URL}${partner.path}?${query}`;
    return `${query}&hash=${hmac('sha1', url, 'base64url')}`;
  };

  await expectOnce(partner, () => partner.send(signed('662.6500')), 662);
  expect(await partner.send(`${signed('662.6500')}&tx=b1`)).toBe('403 Refused');
  await expectOnce(partner, () => partner.send(signed('-662.6500')), 0);
});

recipeTest('Joined values, and a URL for reversals', async partner => {
  const { id, user } = partner;
  const signatureAt = time => hmac('sha1', `85:${user}:${time}:f3`, 'base64');
  // Picks a signature with a "+", which is then sent unescaped.
  const time = [...Array(200).keys()].find(n => signatureAt(n).includes('+'));
  const query = `cents=85&user=${user}&time=${time}&tx=f3&signature=${signatureAt(time)}`;
  const reverse = token =>
    partner.send(query, { to: `/callbacks/${id}/${token}/reversal` });

  await expectOnce(partner, () => partner.send(query), 850);
  expect(await reverse(PANEL_ENV.PANEL_TOKEN)).toMatch(/^404/);
  await expectOnce(partner, () => reverse(PANEL_ENV.PANEL_REVERSAL_TOKEN), 0);
});

recipeTest('JSON with a hash of its fields', async partner => {
  // A float cannot hold this id.
  const id = '90071992547409931';
  const call = (eventId, type) => () =>
    partner.send('', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"userId": "${partner.user}", "rewardId": ${id}, "eventId": ${eventId}, "type": "${type}",
        "reward": 120.50, "isTest": false, "details": {"reason": "Audit"},
        "sig": "${md5(partner.user + id + SECRET).toUpperCase()}"}`,
    });

  await expectOnce(partner, call(1, 'completed'), 120);
  await expectOnce(partner, call(2, 'reversed'), 0);
  await expectOnce(partner, call(3, 'restored'), 120);
  await call(2, 'reversed')();
  expect(await partner.coins()).toBe(120);
  await expectOnce(partner, call(4, 'reversed'), 0);
  expect((await partner.calls()).at(-1).event).toMatchObject({
    transactionId: id,
    reason: 'Audit',
  });
});

recipeTest('Decoded query', async partner => {
  const call = status => () => {
    const rest = `uid=${partner.user}&tid=t7&amount=300&status=${status}`;
    const sig = hmac('md5', `title=Salt & café&${rest}`);
    return partner.send(`title=Salt+%26%20caf%C3%A9&${rest}&sig=${sig}`);
  };

  await expectOnce(partner, call('Complete'), 300);
  await expectOnce(partner, call('Rejected'), 0);
});

recipeTest('Sorted query, signed in a header', async partner => {
  const call = (tx, payout) => () =>
    partner.send(`user=${partner.user}&tx=${tx}&payout=${payout}&name=5*%20~`, {
      headers: {
        'X-Security-Hash': hmac(
          'sha256',
          `name=5%2A+%7E&payout=${payout}&tx=${tx}&user=${partner.user}`,
        ),
      },
    });

  await expectOnce(partner, call('c41', '2.01'), 2010);
  await expectOnce(partner, call('r-c41', '-2.01'), 0);
});

recipeTest('Hash of the offer and the member', async partner => {
  const sig = md5(`88-${partner.user}-${SECRET}`);
  const call =
    (amount, offer = 88) =>
    () =>
      partner.send(
        `id=5&offer=${offer}&user=${partner.user}&amount=${amount}&sig=${sig}`,
      );

  await expectOnce(partner, call(900), 900, ['200 1']);
  await expectOnce(partner, call(-900), 0, ['200 1']);
  expect(await call(900, 89)()).toBe('403 0');
});

recipeTest('Sorted pairs, with no amount', async partner => {
  const signature = hmac('md5', `game=Tile Town,oid=007,sid=${partner.user}`);
  const query = `sid=${partner.user}&oid=007&game=Tile%20Town&hmac=${signature}`;

  await expectOnce(partner, () => partner.send(query), 15, [
    '200 1',
    '400 Duplicate',
  ]);
});

recipeTest('Values run together, with the id in the reply', async partner => {
  let time = 202603011200;
  // Each retry is signed afresh.
  const call = () =>
    partner.send(
      `time=${++time}&eventId=e55&user=${partner.user}&rewards=40` +
        `&signature=${md5(`${time}e55${partner.user}40${SECRET}`)}`,
    );

  await expectOnce(partner, call, 40, ['200 e55:OK']);
});

recipeTest('Signed form body', async partner => {
  const call = rest => () => {
    const body = `user=${partner.user}&tx=k%202&coins=75${rest}`;
    return partner.send('', {
      method: 'POST',
      headers: {
        'content-type': 'application/x-www-form-urlencoded; charset=utf-8',
        'x-signature': hmac('sha256', body),
      },
      body,
    });
  };

  await expectOnce(partner, call(''), 75);
  await expectOnce(partner, call('&chargeback=fraud'), 0);
  expect((await partner.calls())[0].event).toMatchObject({
    transactionId: 'k 2',
    step: 'install',
  });
});

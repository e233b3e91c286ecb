import { createServer } from 'node:http';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK, listenOnLoopback } from '../../../dev/loopback';
import { serverOptionsFor } from '../../../server/libs/server-options';

test('Express finds requests and responses with its prototypes already', async () => {
  const app = express().get('/', (request, response) =>
    response.json(request.query),
  );
  let kept;
  const server = createServer(serverOptionsFor(app), (...pair) => {
    const born = pair.map(Object.getPrototypeOf);
    app(...pair);
    kept = pair.map((one, at) => Object.getPrototypeOf(one) === born[at]);
  });
  onTestFinished(() => server.close());
  const port = await listenOnLoopback(server);

  const answer = await fetch(`http://${LOOPBACK}:${port}/?word=hello`);

  expect(await answer.json()).toEqual({ word: 'hello' });
  expect(kept).toEqual([true, true]);
});

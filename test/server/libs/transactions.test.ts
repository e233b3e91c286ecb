import { expect, test } from 'vitest';
import { withServer } from '../../support/server';

const server = withServer();

const INSERT = `INSERT INTO config_sections (name, value) VALUES ($1, '1')`;

test('a pipelined statement that fails takes its transaction with it, under its own error', async () => {
  const { db } = server.core;
  let announced = false;
  const insertAll = names =>
    db.transaction(async tx => {
      names.forEach(name => tx.pipeline(tx.run(INSERT, [name])));
      tx.pipeline(
        tx.run('SELECT $1::text', ['first prepared after the failure']),
      );
      tx.afterCommit(() => (announced = true));
    });

  await expect(insertAll(['a', 'a', 'b'])).rejects.toThrow('duplicate key');
  expect(announced).toBe(false);

  await insertAll(['a', 'b']);
  expect(announced).toBe(true);
});

test('work alongside commits with its transaction, or not at all', async () => {
  const { db } = server.core;
  const run = (name, { inTask = () => {}, inMain = () => {} }) =>
    db.transaction(async tx => {
      tx.alongside(
        tx
          .run('SELECT 1')
          .then(() => tx.run(INSERT, [name]))
          .then(inTask),
      );
      inMain();
    });
  const fail = () => {
    throw new Error('refused');
  };

  await run('side-kept', {});
  await expect(run('side-a', { inTask: fail })).rejects.toThrow('refused');
  await expect(run('side-b', { inMain: fail })).rejects.toThrow('refused');

  expect(
    await db.rows("SELECT name FROM config_sections WHERE name LIKE 'side-%'"),
  ).toEqual([{ name: 'side-kept' }]);
});

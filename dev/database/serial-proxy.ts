import { connect, createServer, type Server } from 'node:net';
import { LOOPBACK } from '../loopback';

// PostgreSQL's ReadyForQuery message, outside any transaction.
const READY_AND_IDLE = Buffer.from('Z\0\0\0\x05I');

/**
 * Lets one connection at a time talk to the database on `port`. pglite-socket
 * alone interleaves the messages of different connections' statements.
 */
export const createSerialProxy = (port: number): Server => {
  let lastInLine = Promise.resolve();

  return createServer({ noDelay: true }, client => {
    const database = connect({ host: LOOPBACK, port, noDelay: true });
    let myTurn: Promise<void> | undefined;
    let letNextIn = (): void => {};
    let tail = Buffer.alloc(0);

    const leave = (): void => {
      myTurn?.then(letNextIn);
      myTurn = undefined;
    };

    client.on('data', chunk => {
      if (!myTurn) {
        myTurn = lastInLine;
        lastInLine = new Promise(resolve => (letNextIn = resolve));
      }
      myTurn.then(() => database.write(chunk));
    });
    database.on('data', chunk => {
      tail = Buffer.concat([tail, chunk]).subarray(-READY_AND_IDLE.length);
      if (tail.equals(READY_AND_IDLE)) {
        leave();
      }
      client.write(chunk);
    });
    client.on('error', () => {}).on('close', () => database.end());
    database
      .on('error', () => {})
      .on('close', () => {
        client.destroy();
        leave();
      });
  });
};

import { HEARTBEAT_SECONDS } from '../../contract/socket';
import { keepSocketOpen } from '../../src/services/socket.service';

let sockets;
let link;

const newest = () => sockets.at(-1);

/** Drops the socket, and returns how long the app took to open another. */
const dropAndWait = () => {
  const droppedAt = Date.now();
  newest().onclose({});
  jest.advanceTimersToNextTimer();
  return newest().madeAt - droppedAt;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  sockets = [];
  globalThis.WebSocket = class {
    madeAt = Date.now();
    send = jest.fn();
    close = jest.fn();
    constructor() {
      sockets.push(this);
    }
  };
  link = keepSocketOpen('token', { open: jest.fn(), lost: jest.fn() });
});

afterEach(() => {
  link.close();
  jest.restoreAllMocks();
});

test('the wait between tries doubles, up to 20 seconds', () => {
  expect(Array.from({ length: 8 }, dropAndWait)).toEqual([
    500, 1000, 2000, 4000, 8000, 16_000, 20_000, 20_000,
  ]);
});

test('a socket that opens starts the waits afresh', () => {
  Array.from({ length: 4 }, dropAndWait);
  newest().onopen();

  expect(dropAndWait()).toBe(500);
});

test('phones that lost the server together come back at different times', () => {
  Math.random.mockReturnValue(0);
  const earliest = dropAndWait();
  newest().onopen();
  Math.random.mockReturnValue(1);

  expect([earliest, dropAndWait()]).toEqual([250, 750]);
});

test('a socket that misses its heartbeats is replaced', () => {
  const first = newest();
  first.onopen();
  for (let beat = 0; beat < 5; beat++) {
    jest.advanceTimersByTime(HEARTBEAT_SECONDS * 1000);
    first.onmessage({ data: '{"type":"heartbeat"}' });
  }
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(3 * HEARTBEAT_SECONDS * 1000);

  expect(first.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a closed link tries no more', () => {
  newest().onclose({});
  link.close();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});

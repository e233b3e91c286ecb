import { mergeMessages } from '../../src/screens/Chat/merge-messages';

const messages = (...ids) =>
  ids.map(id => ({ id, body: `Line ${id}`, deleted: false }));
const page = (nextCursor, ...ids) => ({ nextCursor, items: messages(...ids) });
const idsOf = merged => merged.map(message => message.id);

test('events that are late, repeated or already fetched each show once, in order', () => {
  expect(
    idsOf(mergeMessages([page(null, 4, 2, 1)], messages(6, 3, 5, 4, 6), [])),
  ).toEqual([6, 5, 4, 3, 2, 1]);
});

test('after a long time offline, what was heard before waits for the pages between', () => {
  const heard = messages(1, 2, 7);
  const newest = page('5', 6, 5);
  expect(idsOf(mergeMessages([newest], heard, []))).toEqual([7, 6, 5]);
  expect(
    idsOf(mergeMessages([newest, page(null, 4, 3, 2, 1)], heard, [])),
  ).toEqual([7, 6, 5, 4, 3, 2, 1]);
});

test('a deletion wins, whether it was heard or fetched', () => {
  const removed = id => ({ id, body: '', deleted: true });
  const pages = [{ nextCursor: null, items: [removed(2), ...messages(1)] }];
  expect(mergeMessages(pages, messages(2), [1])).toEqual([
    removed(2),
    removed(1),
  ]);
});

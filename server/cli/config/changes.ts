import { isDeepStrictEqual } from 'node:util';
import diff from 'microdiff';

const hasId = (item: unknown): item is { id: string } =>
  item instanceof Object && 'id' in item;

/** Keys lists by id, so that one added item does not show as a change to all that follow. */
const comparable = (value: unknown): object =>
  JSON.parse(JSON.stringify(value), (_key, inner: unknown) => {
    if (!Array.isArray(inner)) {
      return inner;
    }
    if (inner.every(hasId)) {
      return Object.fromEntries(inner.map(({ id, ...item }) => [id, item]));
    }
    return inner[0] instanceof Object ? inner : `[${inner.join(', ')}]`;
  });

const show = (value: unknown): string =>
  typeof value === 'string' && !value.includes('\n')
    ? value
    : JSON.stringify(value);

/** One line for each thing added, removed or changed in a section. */
export const describeChanges = (
  name: string,
  before: unknown,
  after: unknown,
): string[] => {
  const lines = diff(
    comparable({ [name]: before }),
    comparable({ [name]: after }),
  ).map(change => {
    const place = change.path.join('.');
    if (change.type === 'REMOVE') {
      return `- ${place}`;
    }
    if (change.type === 'CHANGE') {
      return `~ ${place}: ${show(change.oldValue)} -> ${show(change.value)}`;
    }
    return change.value instanceof Object
      ? `+ ${place}`
      : `+ ${place}: ${show(change.value)}`;
  });
  return lines.length === 0 && !isDeepStrictEqual(before, after)
    ? [`~ ${name}: reordered`]
    : lines;
};

import type { Page } from '../../../contract/common';

/** An update for a cached list, that swaps in a newer copy of one item. */
export const withItem =
  <Item extends { id: string }>(item: Item) =>
  <List extends Page<Item>>(list: List | undefined): List | undefined =>
    list && {
      ...list,
      items: list.items.map(other => (other.id === item.id ? item : other)),
    };

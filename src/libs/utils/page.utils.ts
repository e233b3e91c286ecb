import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '../../../contract/common';

/** An update for a cached list, that swaps in a newer copy of one item. */
export const withItem =
  <Item extends { id: string }>(item: Item) =>
  <List extends Page<Item>>(list: List | undefined): List | undefined =>
    list && {
      ...list,
      items: list.items.map(other => (other.id === item.id ? item : other)),
    };

export const withFirstPage = ({
  pages,
  pageParams,
}: InfiniteData<unknown>): InfiniteData<unknown> => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

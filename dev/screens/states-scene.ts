import type { Route } from 'playwright-core';
import { settle } from './checks';
import type { Scene, Take } from './scene';
import { answerWith } from './steps';

export interface Place {
  open(take: Take): Promise<unknown>;
  /** The addresses that it reads. Without them, it is photographed offline only. */
  reads?: RegExp;
  /** What they answer when there is nothing to show. */
  empty?: object;
}

/** Photographs a screen while its reads hang, fail and come back empty, and then offline with its real content. */
export const statesScene = (
  screen: string,
  { open, reads, empty }: Place,
  who: Scene['who'],
): Scene => {
  const hanging: Route[] = [];
  return {
    name: `${screen}-states`,
    who,
    prepare: page => reads && page.route(reads, route => hanging.push(route)),
    play: async take => {
      const { page, shoot } = take;
      const refetch = (): Promise<void> => page.evaluate('remote.refetch()');
      await open(take);
      if (reads) {
        await shoot(`${screen}-loading`);
        const fail = answerWith(take, {}, 500);
        await page.route(reads, fail);
        await Promise.all(hanging.splice(0).map(fail));
        await shoot(`${screen}-error`);
        if (empty) {
          await page.route(reads, answerWith(take, empty));
          await refetch();
          await shoot(`${screen}-empty`);
        }
        await page.unroute(reads);
      }
      await refetch();
      await settle(page);
      await page.context().setOffline(true);
      await refetch();
      await shoot(`${screen}-offline`);
    },
  };
};

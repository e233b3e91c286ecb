import { formatDistanceStrict, subDays } from 'date-fns';
import { partnersSection } from '../../partners/partners.config';
import type { Context } from '../context';
import { counted, print, printTable, shortTime, withProgress } from '../output';
import {
  findFeedHealth,
  findPartnerHealth,
  type FeedHealth,
  type PartnerHealth,
} from '../queries/health.queries';

export interface HealthFlags {
  days: number;
  json?: boolean;
}

const percent = (fraction: number): string => `${Math.round(fraction * 100)}%`;

const printPartners = (partners: PartnerHealth[]): void =>
  printTable(
    [
      'Partner',
      'Finish rate',
      'Time to confirm',
      'Confirmed',
      'Reversed',
      'Claims',
      'Held',
      'Refused',
    ],
    partners.map(({ finishRate, secondsToConfirm: seconds, ...health }) => [
      health.partner,
      finishRate === null ? null : percent(finishRate),
      seconds === null ? null : formatDistanceStrict(0, seconds * 1000),
      health.confirmed,
      health.reversed,
      health.claims,
      health.held,
      health.refused,
    ]),
  );

const printFeeds = (feeds: FeedHealth[]): void =>
  printTable(
    ['Partner', 'Feed', 'Last good poll', 'Items', 'Skipped', 'Trouble'],
    feeds.map(({ succeededAt, skipped, ...health }) => [
      health.partner,
      health.feed,
      succeededAt ? shortTime(succeededAt) : 'never',
      health.itemCount,
      health.skippedCount,
      health.error ??
        skipped?.map(({ item, problem }) => `${item}: ${problem}`)[0],
    ]),
  );

export const showHealth = async (
  { core: { config, db, clock } }: Context,
  { days, json }: HealthFlags,
): Promise<void> => {
  const configured = config.get(partnersSection);
  const catalogues = configured.flatMap(({ id: partner, surveys, offers }) => [
    ...(surveys?.kind === 'catalogue' ? [{ partner, feed: 'surveys' }] : []),
    ...(offers ? [{ partner, feed: 'offers' }] : []),
  ]);
  const [partners, feeds] = await withProgress('Counting', () =>
    Promise.all([
      findPartnerHealth(
        db,
        configured.flatMap(({ id, callbacks }) => (callbacks ? id : [])),
        subDays(clock.now(), days),
      ),
      findFeedHealth(db, catalogues),
    ]),
  );

  if (json) {
    return print(JSON.stringify({ partners, feeds }, null, 2));
  }
  if (partners.length === 0) {
    return print('No partner has "callbacks" yet.');
  }
  print(`The last ${counted(days, 'day')}:`);
  printPartners(partners);
  printFeeds(feeds);
};

import { formatInTimeZone } from 'date-fns-tz';
import type { EventOf } from '../../../contract/socket';
import { coinsPerMinute } from '../../../contract/surveys/ranking';
import type { AlertSettings } from '../../../contract/surveys/schemas';
import type { Core } from '../../libs/core';
import type { Connection } from '../../libs/hub';
import { findPartner } from '../../partners/partners.config';
import type { Respondent, Respondents } from '../profile/respondents.service';
import type { Survey } from '../supply/survey';
import { toCard, type Listing, type Match } from './listing';
import { Market } from './market';

/** Tells connected members of new surveys that match them. */
export interface Arrivals {
  /** Every process calls this for its own sockets. */
  announce(listings: Listing[]): Promise<void>;
  /** For surveys offered to one member, who has just asked for the list and so needs no alert. */
  announceTo(member: Respondent, listings: Listing[]): void;
}

const MAX_ANNOUNCED = 20;
const ALERT_GAP_MS = 10 * 60_000;

const isQuiet = (
  { quietHours }: AlertSettings,
  now: Date,
  timeZone: string,
): boolean => {
  if (!quietHours) {
    return false;
  }
  const { from, until } = quietHours;
  const hour = Number(formatInTimeZone(now, timeZone, 'H'));
  return from < until
    ? hour >= from && hour < until
    : hour >= from || hour < until;
};

const isWanted = (alerts: AlertSettings, survey: Survey): boolean =>
  alerts.enabled &&
  coinsPerMinute(survey) >= alerts.minCoinsPerMinute &&
  survey.minutes <= (alerts.maxMinutes ?? Infinity);

const eventOf = (matches: Match[]): EventOf<'surveys'> => ({
  type: 'surveys',
  arrivals: matches.map(({ listing: { id, survey } }) => ({
    id,
    devices: survey.devices,
  })),
  alert: null,
});

export const createArrivals = (
  { db, hub, clock, config, log }: Core,
  respondents: Respondents,
): Arrivals => {
  const alertedAt = new WeakMap<Connection, number>();

  const matchesIn = (
    market: Market,
    member: Respondent,
    extra?: Listing[],
  ): Match[] =>
    market.search(member, {
      order: 'best',
      limit: MAX_ANNOUNCED,
      now: clock.now().getTime(),
      extra,
    });

  const tell = async (
    connection: Connection,
    market: Market,
  ): Promise<void> => {
    const { caller } = connection;
    const member = await respondents.load(caller);
    const matches = matchesIn(market, member);
    const event = eventOf(matches);
    const now = clock.now();
    const wanted = matches.find(({ listing }) =>
      isWanted(member.alerts, listing.survey),
    );
    const partner =
      wanted && findPartner(config, wanted.listing.survey.partnerId);
    if (
      partner &&
      Math.abs(now.getTime() - (alertedAt.get(connection) ?? 0)) >=
        ALERT_GAP_MS &&
      !isQuiet(member.alerts, now, caller.timeZone)
    ) {
      event.alert = toCard(wanted, partner);
      alertedAt.set(connection, now.getTime());
    }
    if (matches.length > 0) {
      connection.send(JSON.stringify(event));
    }
  };

  return {
    announce: async listings => {
      const countries = new Set(
        listings.flatMap(({ survey }) => survey.countries),
      );
      const connections = hub
        .connectionsOf('everyone')
        .filter(({ caller }) => countries.has(caller.country));
      if (connections.length > 0) {
        const market = await Market.EMPTY.with(listings);
        for (const connection of connections) {
          await tell(connection, market);
        }
      }
    },
    announceTo: (member, listings) => {
      const matches = matchesIn(Market.EMPTY, member, listings);
      if (matches.length > 0) {
        db.transaction(async tx =>
          hub.publish(tx, `member:${member.id}`, eventOf(matches)),
        ).catch((err: unknown) =>
          log.warn({ err }, 'Could not announce surveys'),
        );
      }
    },
  };
};

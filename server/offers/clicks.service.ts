import { inLanguage, type Page } from '../../contract/common';
import { hasEnded } from '../../contract/offers/rules';
import type { OfferDetail, StartedOffer } from '../../contract/offers/schemas';
import { deviceIdOf } from '../accounts/devices.queries';
import type { Caller } from '../libs/caller';
import type { Core } from '../libs/core';
import type { Sql, Transaction } from '../libs/database';
import type { Client } from '../libs/handler';
import { seqBefore, toPage } from '../libs/paging';
import { Refusal } from '../libs/refusal';
import { entryLink } from '../partners/entry-link';
import { findPartner } from '../partners/partners.config';
import {
  findClickOnOffer,
  findClicksBefore,
  saveClick,
} from './clicks.queries';
import { listingOf, presentOffer, versionOf, type Listing } from './listing';
import { findOffer } from './offers.queries';
import { loadProgress } from './progress.service';

const findListing = async (
  { config, clock }: Core,
  sql: Sql,
  member: Caller,
  offerId: string,
): Promise<Listing | undefined> => {
  const offer = await findOffer(sql, member.country, offerId);
  return offer && listingOf(config, offer, clock.now());
};

export const describeOffer = async (
  core: Core,
  member: Caller,
  offerId: string,
): Promise<OfferDetail> => {
  const click = await findClickOnOffer(core.db, member.id, offerId);
  const listing = click ?? (await findListing(core, core.db, member, offerId));
  if (!listing) {
    throw new Refusal('offer_unavailable');
  }
  const { description } = listing.terms;
  return {
    ...presentOffer(listing, member.language),
    description: description && inLanguage(description, member.language),
    confirmsWithinHours: listing.partner.confirmsWithinHours,
    version: versionOf(listing),
    click: click ? (await loadProgress(core.db, [click]))(click) : null,
  };
};

interface Opening {
  member: Caller;
  client: Client;
  offerId: string;
  shownVersion: string | undefined;
}

/** A started offer stays open to its member after it has left the feed, until it ends. */
export const openOffer = async (
  core: Core,
  tx: Transaction,
  { member, client, offerId, shownVersion }: Opening,
): Promise<{ id: string; url: string }> => {
  const now = core.clock.now();
  const [current, click, deviceId] = await Promise.all([
    findListing(core, tx, member, offerId),
    findClickOnOffer(tx, member.id, offerId),
    deviceIdOf(tx, member.id, client),
  ]);
  const listing = click ?? current;
  const partner = listing && findPartner(core.config, listing.partner.id);
  if (!listing || !partner || hasEnded(listing.terms, now)) {
    throw new Refusal('offer_unavailable');
  }
  if (shownVersion && shownVersion !== versionOf(listing)) {
    throw new Refusal('offer_changed');
  }

  const { id } = await saveClick(tx, member, listing, now);
  const url = entryLink(core, partner, (current ?? listing).terms.url, {
    memberId: member.id,
    attemptId: id,
    country: member.country,
    deviceId,
  });
  return { id, url };
};

export const listStartedOffers = async (
  sql: Sql,
  member: Caller,
  cursor: string | undefined,
): Promise<Page<StartedOffer>> => {
  const clicks = await findClicksBefore(sql, member.id, seqBefore(cursor));
  const presentClick = await loadProgress(sql, clicks);
  return toPage(
    clicks,
    click => click.seq,
    click => ({
      click: presentClick(click),
      ...presentOffer(click, member.language),
    }),
  );
};

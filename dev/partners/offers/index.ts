import { addMonths, endOfMonth } from 'date-fns';
import { idSchema } from '../../../contract/common';
import { handle } from '../../../server/libs/handler';
import { orNotFound } from '../../../server/libs/refusal';
import { feedItemSchema } from '../../../server/offers/feed-item';
import type { Stage, StandIn } from '../../stage';
import { STAND_IN_SIGNING, sendCallback } from '../stand-in-partner';
import { createOfferPages } from './offer-pages';
import { WALL_PARTNER, WALL_TASKS, offerDevRoutes } from './routes.contract';
import { SAMPLE_PARTNERS } from './sample-feeds';

export const createOfferPartners = (stage: Stage): StandIn => {
  const home = (partnerId: string): string =>
    `${stage.url}/dev/offers/${partnerId}`;
  const replacedFeeds = new Map<string, unknown[]>();
  const feedOf = (partnerId: string): unknown[] | undefined =>
    replacedFeeds.get(partnerId) ??
    SAMPLE_PARTNERS.find(({ id }) => id === partnerId)?.feed.map(item => ({
      ...item,
      url: `${home(partnerId)}/pages/${item.id}`,
      expiresAt:
        item.type === 'level'
          ? endOfMonth(addMonths(stage.clock.now(), 2)).toISOString()
          : null,
    }));
  const { router, stop } = createOfferPages(stage, (partnerId, itemId) =>
    feedOf(partnerId)
      ?.map(item => feedItemSchema.safeParse(item).data)
      .find(item => item?.id === itemId),
  );

  return {
    stop,
    router: router.get('/offers/:partnerId/feed', ({ params }, response) => {
      response.json({ items: feedOf(params.partnerId) });
    }),
    partners: [
      ...SAMPLE_PARTNERS.map(({ id, name, brandColor }) => ({
        id,
        name,
        brandColor,
        offers: { url: `${home(id)}/feed` },
      })),
      WALL_PARTNER,
    ].map(partner => ({ ...partner, kind: 'offerwall', ...STAND_IN_SIGNING })),
    handlers: [
      handle(offerDevRoutes.setFeed, async ({ params, body }) => {
        orNotFound(feedOf(params.partnerId));
        replacedFeeds.set(params.partnerId, body);
        await stage.app.offers.sync();
        return {};
      }),
      handle(offerDevRoutes.doWallTask, ({ params, body }) => {
        const task = orNotFound(
          WALL_TASKS.find(({ id }) => id === params.taskId),
        );
        return sendCallback(stage.url, WALL_PARTNER.id, {
          kind: 'offer',
          transactionId: `${body.alias}-${task.id}`,
          status: 'confirmed',
          coins: task.coins,
          member: body.alias,
        });
      }),
    ],
    partnerOfAttempt: async attemptId => {
      const click = await stage.core.db.row<{ partnerId: string }>(
        "SELECT partner ->> 'id' AS partner_id FROM offer_clicks WHERE id = $1",
        [idSchema.safeParse(attemptId).data],
      );
      return click?.partnerId;
    },
  };
};

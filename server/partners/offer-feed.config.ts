import { feedSchema } from './feed.config';

/** Offers come and go more slowly than surveys. */
export const offerFeedSchema = feedSchema.extend({
  everyMinutes: feedSchema.shape.everyMinutes.unwrap().default(15),
});

import { idParams, instantSchema, pageOf } from '../common';
import type { Route } from '../route';
import { dailyBonusSchema, dropSchema, missionSchema } from './schemas';

export const bonusRoutes = {
  daily: {
    summary: 'Today’s bonus and the streak',
    method: 'GET',
    path: '/daily',
    access: 'member',
    response: dailyBonusSchema,
  },
  claimDaily: {
    summary: 'Claim today’s bonus',
    method: 'POST',
    path: '/daily/claim',
    access: 'member',
    response: dailyBonusSchema,
  },
  drops: {
    summary: 'List the coin drops that are running',
    method: 'GET',
    path: '/drops',
    access: 'member',
    response: pageOf(dropSchema).extend({
      nextStartsAt: instantSchema.nullable(),
    }),
  },
  claimDrop: {
    summary: 'Claim a coin drop',
    method: 'POST',
    path: '/drops/:id/claim',
    access: 'member',
    params: idParams,
    response: dropSchema,
  },
  missions: {
    summary: 'List the running missions, with the member’s progress',
    method: 'GET',
    path: '/missions',
    access: 'member',
    response: pageOf(missionSchema),
  },
} as const satisfies Record<string, Route>;

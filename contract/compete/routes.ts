import { z } from 'zod';
import { doneSchema, idParams, pageOf, slugSchema } from '../common';
import type { Route } from '../route';
import {
  achievementSchema,
  leaderboardSchema,
  periodSchema,
  raceSchema,
} from './schemas';

export const competeRoutes = {
  races: {
    summary: 'List active, upcoming and recent races, with their top three',
    method: 'GET',
    path: '/races',
    access: 'member',
    response: pageOf(raceSchema),
  },
  race: {
    summary: 'A race with its top 100',
    method: 'GET',
    path: '/races/:id',
    access: 'member',
    params: idParams,
    response: raceSchema,
  },
  joinRace: {
    summary: 'Join a race, for free',
    method: 'POST',
    path: '/races/:id/join',
    access: 'member',
    params: idParams,
    response: doneSchema,
  },
  leaderboard: {
    summary: 'The top 100 of a period, and the member’s own row',
    method: 'GET',
    path: '/leaderboards/:period',
    access: 'member',
    params: z.object({ period: periodSchema }),
    response: leaderboardSchema,
  },
  achievements: {
    summary: 'List achievements, with the member’s progress',
    method: 'GET',
    path: '/achievements',
    access: 'member',
    response: pageOf(achievementSchema),
  },
  claimAchievement: {
    summary: 'Claim an unlocked achievement’s reward',
    method: 'POST',
    path: '/achievements/:id/claim',
    access: 'member',
    params: z.object({ id: slugSchema }),
    response: achievementSchema,
  },
} as const satisfies Record<string, Route>;

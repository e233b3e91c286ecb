import { z } from 'zod';
import { doneSchema, slugSchema, typedText } from '../../../contract/common';
import type { Route } from '../../../contract/route';

export const WALL_PARTNER = {
  id: 'wallflower',
  name: 'Wallflower',
  brandColor: '#5F3DC4',
};

export const WALL_TASKS = [
  { id: 'bubbles', title: 'Bubble Bay', type: 'game', coins: 150 },
  { id: 'postcard', title: 'Postcard', type: 'signup', coins: 90 },
  { id: 'quiz', title: 'Quizlight', type: 'task', coins: 40 },
] as const;
export type WallTask = (typeof WALL_TASKS)[number];

export const offerDevRoutes = {
  setFeed: {
    summary: "Replace a stand-in partner's offer feed, and sync",
    method: 'PUT',
    path: '/dev/offers/:partnerId',
    access: 'public',
    params: z.object({ partnerId: slugSchema }),
    body: z.array(z.unknown()),
    maxBodyBytes: 20 * 1024 * 1024,
    response: doneSchema,
  },
  doWallTask: {
    summary: 'Have the stand-in offerwall confirm one of its tasks',
    method: 'POST',
    path: '/dev/offerwall/:taskId',
    access: 'public',
    params: z.object({ taskId: slugSchema }),
    body: z.object({ alias: typedText(64) }),
    response: z.object({ verdict: z.string() }),
  },
} as const satisfies Record<string, Route>;

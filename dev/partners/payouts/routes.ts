import { z } from 'zod';
import { idParams } from '../../../contract/common';
import type { Route } from '../../../contract/route';

export const devPayoutRoutes = {
  report: {
    summary: 'Have the stand-in provider report on a request',
    method: 'POST',
    path: '/dev/payouts/:id',
    access: 'public',
    params: idParams,
    body: z.object({ status: z.enum(['paid', 'failed', 'returned']) }),
    response: z.object({ verdict: z.string() }),
  },
} as const satisfies Record<string, Route>;

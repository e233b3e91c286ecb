import type { Route } from '../route';

export const payoutRoutes = {} as const satisfies Record<string, Route>;

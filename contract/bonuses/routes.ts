import type { Route } from '../route';

export const bonusRoutes = {} as const satisfies Record<string, Route>;

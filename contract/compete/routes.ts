import type { Route } from '../route';

export const competeRoutes = {} as const satisfies Record<string, Route>;

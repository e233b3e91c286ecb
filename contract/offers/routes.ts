import type { Route } from '../route';

export const offerRoutes = {} as const satisfies Record<string, Route>;

import type { Route } from '../route';

export const supportRoutes = {} as const satisfies Record<string, Route>;

import type { Route } from '../route';

export const agentRoutes = {} as const satisfies Record<string, Route>;

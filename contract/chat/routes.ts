import type { Route } from '../route';

export const chatRoutes = {} as const satisfies Record<string, Route>;

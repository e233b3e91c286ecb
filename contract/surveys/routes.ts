import type { Route } from '../route';

export const surveyRoutes = {} as const satisfies Record<string, Route>;

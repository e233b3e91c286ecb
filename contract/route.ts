import type { z } from 'zod';

/** `member` means anyone signed in, staff included. */
export type Access = 'public' | 'member' | 'agent' | 'moderator';

/** One description gives the server's validation, the app's typed call and the OpenAPI entry. */
export interface Route {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each key of `params`. */
  path: string;
  access: Access;
  /** Also open to an account that is locked for deletion. */
  whileLocked?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  maxBodyBytes?: number;
  response: z.ZodType;
}

export const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<R extends Route> = {
  [P in keyof R & Part]: z.input<R[P]>;
};

/** What a handler receives, once validated. */
export type RouteRequest<R extends Route> = {
  [P in keyof R & Part]: z.output<R[P]>;
};

export type RouteResponse<R extends Route> = z.output<R['response']>;

/** Any route's input, for code that only passes it on. */
export type LooseInput = Partial<Record<Part, unknown>>;

export const fillPath = (route: Route, params: unknown): string =>
  route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );

import axios from 'axios';
import type { RefusalBody } from '../contract/refusal';
import {
  fillPath,
  type LooseInput,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '../contract/route';
import { devRoutes, type TestLogin } from './routes.contract';

/** Rejects with the refusal's `status`, `code` and `details` on the error. */
export type Call = <R extends Route>(
  route: R,
  input?: Partial<RouteInput<R>>,
  headers?: Record<string, string>,
) => Promise<RouteResponse<R>>;

export interface SignedIn {
  id: string;
  email: string;
  token: string;
  call: Call;
}

/** Calls the API as the app does, and checks each answer against the contract. */
export const apiClient =
  (url: string, token?: string): Call =>
  async <R extends Route>(
    route: R,
    input: LooseInput = {},
    headers: Record<string, string> = {},
  ) => {
    const { status, data } = await axios.request<unknown>({
      method: route.method,
      url: url + fillPath(route, input.params),
      params: input.query,
      data: input.body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      proxy: false,
      validateStatus: null,
    });
    if (status >= 400) {
      throw Object.assign(
        new Error(`${route.method} ${route.path}`),
        data as RefusalBody,
        { status },
      );
    }
    return route.response.parse(data) as RouteResponse<R>;
  };

export const signInAs = async (
  url: string,
  login: TestLogin,
): Promise<SignedIn> => {
  const { id, token } = await apiClient(url)(devRoutes.testLogin, {
    body: login,
  });
  return { id, token, email: login.email, call: apiClient(url, token) };
};

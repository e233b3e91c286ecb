import axios, {
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { nanoid } from 'nanoid/non-secure';
import Config from 'react-native-config';
import { getUniqueId, isTablet } from 'react-native-device-info';
import {
  DEVICE_ID_HEADER,
  DEVICE_KIND_HEADER,
  IDEMPOTENCY_HEADER,
  SERVER_TIME_HEADER,
} from '../../contract/headers';
import { refusalSchema } from '../../contract/refusal';
import {
  fillPath,
  type LooseInput,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '../../contract/route';
import { useConnectionStore } from '../libs/stores/connection.store';
import { useSessionStore } from '../libs/stores/session.store';
import { ApiError, type ApiErrorCode } from '../libs/utils/api-error.utils';
import { noteServerTime } from '../libs/utils/server-time.utils';

export const API_URL = Config.API_URL ?? '';

const TIMEOUT_MS = 15_000;

const http = axios.create({ baseURL: API_URL, validateStatus: null });

http.interceptors.response.use(
  response => {
    // Without our header, the answer came from a proxy or a captive portal.
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    useConnectionStore.setState({ apiAnswers: serverTime > 0 });
    if (!serverTime) {
      throw new ApiError('unreachable');
    }
    noteServerTime(serverTime);
    return response;
  },
  (error: unknown) => {
    if (isCancel(error)) {
      throw new ApiError('timeout');
    }
    useConnectionStore.setState({ apiAnswers: false });
    throw new ApiError('unreachable');
  },
);

// Android reports axios's own timeout as a lost network.
const sendInTime = (
  request: AxiosRequestConfig,
  timeoutMs: number = TIMEOUT_MS,
): Promise<AxiosResponse> => {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  return http
    .request({ ...request, signal: deadline.signal })
    .finally(() => clearTimeout(timer));
};

/** Asks whether the API answers. The connection store hears the result. */
export const probeApi = (): Promise<unknown> =>
  sendInTime({ url: '/health' }).catch(() =>
    useConnectionStore.setState({ apiAnswers: false }),
  );

// A write keeps its key until the server has answered, so no retry or double tap acts twice.
const unansweredWrites = new Map<
  string,
  { body: string; key: string; at: number }
>();
// After this long the same write is a new wish, such as the next day's claim.
const RETRY_WINDOW_MS = 10 * 60_000;
useSessionStore.subscribe(({ token }) => token || unansweredWrites.clear());

const keyFor = (target: string, body: string): string => {
  const earlier = unansweredWrites.get(target);
  const at = Date.now();
  const isRetry =
    earlier && earlier.body === body && at - earlier.at < RETRY_WINDOW_MS;
  const key = isRetry ? earlier.key : nanoid();
  unansweredWrites.set(target, { body, key, at });
  return key;
};

/** For a write that is seen to have acted, though its answer never came. The same write is then a new wish. */
export const markAnswered = (route: Route, { params }: LooseInput): void => {
  unansweredWrites.delete(`${route.method} ${fillPath(route, params)}`);
};

const errorOf = ({ status, data }: AxiosResponse): ApiError => {
  const refusal = status < 500 ? refusalSchema.safeParse(data).data : undefined;
  return refusal
    ? new ApiError(refusal.code as ApiErrorCode, refusal.details)
    : new ApiError('server_error');
};

interface CallOptions {
  /** For a write that must stay the same write across restarts. */
  idempotencyKey?: string;
  token?: string;
  /** For uploads, which may need longer than other calls. */
  timeoutMs?: number;
}

/** Rejects with an `ApiError`. */
export const callApi = async <R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: CallOptions = {},
): Promise<RouteResponse<R>> => {
  const { params, query, body }: LooseInput = input;
  const token = options.token ?? useSessionStore.getState().token;
  const url = fillPath(route, params);
  const target = `${route.method} ${url}`;

  const request = {
    method: route.method,
    url,
    params: query,
    data: body,
    headers: {
      authorization: token && `Bearer ${token}`,
      [DEVICE_ID_HEADER]: await getUniqueId(),
      [DEVICE_KIND_HEADER]: isTablet() ? 'tablet' : 'phone',
      [IDEMPOTENCY_HEADER]:
        route.method === 'GET'
          ? null
          : (options.idempotencyKey ?? keyFor(target, JSON.stringify(body))),
    },
  };
  const response = await sendInTime(request, options.timeoutMs);

  if (response.status < 500) {
    unansweredWrites.delete(target);
  }
  if (response.status < 300) {
    return route.response.parse(response.data) as RouteResponse<R>;
  }
  const error = errorOf(response);
  if (
    error.code === 'signed_out' &&
    token === useSessionStore.getState().token
  ) {
    useSessionStore.setState({ token: null });
  }
  throw error;
};

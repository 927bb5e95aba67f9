import { create, isAxiosError, type AxiosInstance, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { serverAddress } from '@/platform/address';
import { appVersion, deviceNow } from '@/platform/device';
import { createSignal } from '@/utils/signal';
import { ApiError, isFromOurServer, toApiError } from './errors';

const TIMEOUT_MS = 15_000;

interface Credentials {
  token: string | null;
  /** Aborted when the token changes, so no answer to one account is ever handed to another. */
  requests: AbortController;
}

let credentials: Credentials = { token: null, requests: new AbortController() };
const sentAt = new WeakMap<InternalAxiosRequestConfig, number>();

/** The server no longer accepts the token. Its epoch tells whether it has been restored from a backup. */
export const tokenRejected = createSignal<[refusal: ApiError, epoch: string]>();
/** A request ended, with whether the server answered it. */
export const requestEnded = createSignal<[answered: boolean]>();
/** The server's clock showed `serverTime` between two readings of the device's. */
export const serverTimeSeen = createSignal<[serverTime: number, sentAt: number, receivedAt: number]>();

export function setToken(token: string | null): void {
  credentials.requests.abort();
  credentials = { token, requests: new AbortController() };
}

export const currentToken = (): string | null => credentials.token;

export const apiUrl = (path: string): string => serverAddress() + path;

export const authHeaders = (): Record<string, string> =>
  credentials.token ? { Authorization: `Bearer ${credentials.token}` } : {};

function signRequest(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  request.baseURL = serverAddress();
  request.headers.set({ ...authHeaders(), 'x-app-version': appVersion() }, false);
  // A caller that brings its own signal fires it when the account closes.
  request.signal ??= credentials.requests.signal;
  sentAt.set(request, deviceNow());
  return request;
}

function acceptAnswer(response: AxiosResponse): AxiosResponse {
  const { headers, config } = response;
  // A captive portal answers 200 to anything. Taking that for an acknowledgement would drop a waiting write.
  if (!isFromOurServer(response)) throw toApiError(undefined);
  const cacheable = /max-age=[1-9]/.test(String(headers['cache-control']));
  const began = sentAt.get(config);
  if (began && !cacheable) serverTimeSeen.emit(Number(headers['x-server-time']), began, deviceNow());
  requestEnded.emit(true);
  return response;
}

function explainFailure(failure: unknown): never {
  const { config: request, response } = isAxiosError(failure) ? failure : {};
  if (request?.signal?.aborted) throw new ApiError('signed_out', 'You were signed out. Sign in and try again.');
  const error = toApiError(failure);
  requestEnded.emit(error.status !== undefined);
  if (error.status === 401 && request?.headers.Authorization === `Bearer ${credentials.token}`)
    tokenRejected.emit(error, String(response?.headers['x-server-epoch']));
  throw error;
}

function createClient(): AxiosInstance {
  const client = create({ timeout: TIMEOUT_MS });
  // The token is the one in force at the call, not a tick later.
  client.interceptors.request.use(signRequest, null, { synchronous: true });
  client.interceptors.response.use(acceptAnswer, explainFailure);
  return client;
}

export const http = createClient();

/** A removal that finds nothing to remove has what it wanted, as when its first answer was lost. */
export async function remove(path: string): Promise<void> {
  try {
    await http.delete(path);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 404) throw error;
  }
}

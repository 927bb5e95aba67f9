import { refusalSchema } from '@mens-social/core/wire';
import { isAxiosError, type AxiosResponse } from 'axios';
import { logError } from '@/platform/log';

/** A failure with a sentence that is fit to show. */
export class ExplainedError extends Error {}

/** A request that failed. With no `status`, no answer came, and the server may or may not have acted on it. */
export class ApiError extends ExplainedError {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    /** Whatever the refusal carried beside its code and message. */
    readonly details: Readonly<Record<string, unknown>> = {},
  ) {
    super(message);
  }

  /** Whether the same request could succeed later. A 401 can: its work is sent again after the next sign-in. */
  get retryable(): boolean {
    return this.status === undefined || this.status >= 500 || [401, 408, 429].includes(this.status);
  }
}

/** Every answer of our server has this header, refusals too. */
export const isFromOurServer = ({ headers }: AxiosResponse): boolean => Boolean(headers['x-server-time']);

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response?.status) {
    return isAxiosError(error) && error.code === 'ECONNABORTED'
      ? new ApiError('slow', 'The server is taking too long to answer. Please try again.')
      : new ApiError('unreachable', 'The server is out of reach. Check your connection and try again.');
  }
  const refusal = refusalSchema.loose().safeParse(response.data);
  if (refusal.success && isFromOurServer(response))
    return new ApiError(refusal.data.code, refusal.data.message, response.status, refusal.data);
  // A photo over a proxy's size limit would never get through, and he can post without it.
  if (response.status === 413 && response.config.url === '/media')
    return new ApiError('too_large', 'That is too large to send.', 413);
  // A proxy or a captive portal answered. With no status, the request is retried and nobody is signed out.
  return new ApiError('garbled', 'The server is not answering properly. Try again in a moment.');
}

const APP_FAULT = 'Something went wrong in the app. Please try again.';

/** A sentence for him. A failure that has none of its own is a fault in the app, and is logged. */
export function describeError(error: unknown, doing = 'acting on a tap'): string {
  if (error instanceof ExplainedError) return error.message;
  logError(doing, error);
  return APP_FAULT;
}

export const OFFLINE = 'Offline';

/** Why work in the background is held up. It is "Offline" only when nothing answered. */
export const causeOf = (doing: string, error: unknown): string =>
  error instanceof ApiError && error.code === 'unreachable' ? OFFLINE : describeError(error, doing);

/** Awaits work whose failure loses nothing, so he need not be told. A fault in the app is still logged. */
export async function tolerate(doing: string, work: Promise<unknown> | undefined): Promise<void> {
  await work?.catch((error: unknown) => describeError(error, doing));
}

import { refusalSchema } from '@mens-social/core/wire';
import { isAxiosError } from 'axios';

/** A failure with a sentence that is fit to show. */
export class ExplainedError extends Error {}

/** A request that failed. With no `status`, no answer came, and the server may or may not have acted on it. */
export class ApiError extends ExplainedError {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }

  /** Whether the same request could succeed later. A 401 can: its work is sent again after the next sign-in. */
  get retryable(): boolean {
    return this.status === undefined || this.status >= 500 || [401, 408, 429].includes(this.status);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response?.status) {
    return isAxiosError(error) && error.code === 'ECONNABORTED'
      ? new ApiError('slow', 'The server is taking too long to answer. Please try again.')
      : new ApiError('unreachable', 'The server is out of reach. Check your connection and try again.');
  }
  const refusal = refusalSchema.safeParse(response.data);
  if (refusal.success) return new ApiError(refusal.data.code, refusal.data.message, response.status);
  if (response.status === 413) return new ApiError('too_large', 'That is too large to send.', 413);
  // Not our server's words: a proxy or a captive portal answered, so this is no verdict on the request.
  return new ApiError('unreachable', 'The server is not answering properly. Try again in a moment.');
}

export function describeError(error: unknown): string {
  return error instanceof ExplainedError ? error.message : 'Something went wrong. Please try again.';
}

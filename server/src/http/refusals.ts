import type { FastifyReply, FastifyRequest } from 'fastify';
import { errorCode, invalid, RefusalError } from '../errors';
import { isDiskFull } from '../full-disk';

const UNREACHABLE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|SQLITE_(BUSY|IOERR).*|(08|53|57)...|25P03)$/;
/** pg gives these no code. */
const CONNECTION_LOST =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded|Query read timeout)/;
const PARENT_ROW_GONE = /^(SQLITE_CONSTRAINT_FOREIGNKEY|23503)$/;

/** What a member is told about any error. Nothing of an unexpected error's own message gets out. */
export function refusalFor(error: unknown): RefusalError {
  if (error instanceof RefusalError) return error;
  const code = errorCode(error);
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;

  if (status === 413) return new RefusalError(413, 'too_large', 'That is too large to send. Try a smaller one.');
  if (status === 415)
    return new RefusalError(415, 'unsupported_type', 'The server does not take that kind of content.');
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY') return invalid('The request is not valid JSON.');
  if (status >= 400 && status < 500) return invalid('The server could not read that request.');
  if (isDiskFull(error))
    return new RefusalError(
      503,
      'storage_full',
      'The server is out of storage, so that was not saved. Try again later.',
    );
  if (UNREACHABLE.test(code) || (error instanceof Error && CONNECTION_LOST.test(error.message)))
    return new RefusalError(503, 'unavailable', 'The server cannot reach its storage right now. Try again shortly.');
  if (PARENT_ROW_GONE.test(code)) return new RefusalError(409, 'gone', 'That was removed a moment ago.');
  return new RefusalError(500, 'server_error', 'Something went wrong on the server. Try again shortly.');
}

export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = refusalFor(error);
  const entry = { method: request.method, route: request.routeOptions.url, status, code };
  if (status >= 500 || (code === 'gone' && !(error instanceof RefusalError)))
    request.log.error({ ...entry, err: error }, 'Request failed');
  else request.log.info(entry, 'Request refused');
  const { retryAfter, ...fields } = details;
  if (retryAfter) reply.header('retry-after', retryAfter);
  // Sent as text, so that a route's own content type and response schema do not apply.
  void reply
    .status(status)
    .type('application/json')
    .send(JSON.stringify({ code, message, ...fields }));
}

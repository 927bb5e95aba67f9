import type { FastifyReply } from 'fastify';

/** One JSON value in pieces, so that a piece that many answers share is written only once. */
export type JsonParts = (Buffer | string)[];

/** An object with at least one field, written up to the value of one more, `last`. The caller adds that and the `}`. */
export const openJson = (fields: object, last: string): string => `${JSON.stringify(fields).slice(0, -1)},"${last}":`;

export function sendJson(reply: FastifyReply, parts: JsonParts): FastifyReply {
  const bytes = Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part)));
  return reply.type('application/json; charset=utf-8').send(bytes);
}

import type { FastifyReply, FastifyRequest } from 'fastify';
import { refusalFor, sendRefusal } from '../http/refusals';
import { HTML, publicPage } from './page';

const PAGE = publicPage(
  'Page not found',
  '<p>There is nothing at this address. Check it for a typing mistake.</p><p><a href="/">Open the app</a></p>',
);

/** Whether a browser has opened the address as a page. The app and other API clients do not ask for HTML. */
const asksForPage = ({ method, headers }: FastifyRequest): boolean =>
  method === 'GET' && !headers.authorization && Boolean(headers.accept?.includes('text/html'));

/** A mistyped address may be unknown (404), unreadable (400) or one of the API's, such as /groups (401). */
export function sendRefusalOrPage(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  if (asksForPage(request) && refusalFor(error).status <= 404) void reply.status(404).type(HTML).send(PAGE);
  else sendRefusal(error, request, reply);
}

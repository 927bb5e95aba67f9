import type { FastifyReply, FastifyRequest } from 'fastify';
import { HTML, publicPage } from '../legal/page';

const PAGE = publicPage(
  'Page not found',
  '<p>There is nothing at this address. Check it for a typing mistake.</p><p><a href="/">Open the app</a></p>',
);

/** Whether a browser has opened the address as a page. The app and other API clients do not ask for HTML. */
export const asksForPage = ({ method, headers }: FastifyRequest): boolean =>
  method === 'GET' && !headers.authorization && Boolean(headers.accept?.includes('text/html'));

export const sendMissingPage = (reply: FastifyReply): void => void reply.status(404).type(HTML).send(PAGE);

import { aboutSchema } from '@mens-social/core/accounts/about';
import type { Context } from '../context';
import type { App } from '../http/app-type';
import { offersEmail } from '../user-settings/mailbox';
import { childSafetyPage } from './child-safety-page';
import { HTML } from './page';
import { privacyPage } from './privacy-page';
import { termsPage } from './terms-page';

const PAGES = { '/privacy': privacyPage, '/terms': termsPage, '/child-safety': childSafetyPage };

export function legalRoutes(app: App, { settings }: Context): void {
  for (const [path, page] of Object.entries(PAGES))
    app.get(path, { schema: { hide: true } }, (_, reply) => reply.type(HTML).send(page(settings)));

  const { operatorContact: contact = null, minimumAge, reportResponseHours } = settings;
  app.get(
    '/about',
    {
      schema: {
        summary: "The operator's contact, the minimum age, how soon a report is answered, and whether email is offered",
        response: { 200: aboutSchema },
      },
    },
    () => ({ contact, minimumAge, reportResponseHours, offersEmail: offersEmail(settings) }),
  );
}

import swagger from '@fastify/swagger';
import { refusalSchema } from '@mens-social/core/wire';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };
import type { App } from './app-type';
import { isPublic } from './guard';

/** Register before the routes that it is to describe. */
export async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: "Christian Men's Social", version: manifest.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      const successes = route.schema?.response as object | undefined;
      const schema = {
        ...route.schema,
        security: isPublic(route.url) ? [] : [{ token: [] }],
        response: { ...successes, '4xx': refusalSchema },
      };
      return jsonSchemaTransform({ ...route, schema });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

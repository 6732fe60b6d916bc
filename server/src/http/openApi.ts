import { errorReplySchema } from '@exams/core';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../../../package.json';

/** Describes the routes that are added after it, from their schemas. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Public-Service Exams', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(entry) {
      const { schema = {}, route } = entry;
      const response = { ...(schema.response as object), default: errorReplySchema };
      const security = route.config?.access ? [] : [{ session: [] }];
      return jsonSchemaTransform({ ...entry, schema: { ...schema, response, security } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}

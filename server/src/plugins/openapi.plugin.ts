import { fastifySwagger } from '@fastify/swagger';
import { fastifyPlugin } from 'fastify-plugin';
import { errorSchema } from '../schemas/common.schema.ts';

export const openApiPlugin = fastifyPlugin(async app => {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Waylight API', version: '1.0.0' },
      components: {
        securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ url, schema }) => ({
      url,
      schema: {
        ...schema,
        response: { ...(schema?.response ?? {}), default: errorSchema },
      },
    }),
  });
});

import { fastifyPlugin } from 'fastify-plugin';

/** Reads an empty JSON body as `{}`, so that a bare `POST …/alert` raises the alert. */
export const jsonBodyPlugin = fastifyPlugin(async app => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
});

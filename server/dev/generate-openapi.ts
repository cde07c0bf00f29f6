import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app.ts';
import { systemClock } from '../src/clock.ts';
import { createConfig } from '../src/config.ts';
import { createServerContext } from '../src/context.ts';
import type { ProviderSettings } from '../src/modules/messaging/provider-settings.schema.ts';
import { createServices } from '../src/services.ts';
import { createFakeMessageSender } from '../test/support/fake-message-sender.ts';
import { createFakeRoutePlanner } from '../test/support/fake-route-planner.ts';
import { createFakePushGateway } from './fake-push-gateway.ts';

/** Moves each schema that has a `title` into `components`, and returns `value` with references to them. */
function extractComponents(
  value: unknown,
  components: Record<string, unknown>,
): unknown {
  if (Array.isArray(value)) {
    return value.map(item => extractComponents(item, components));
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const schema = Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      key,
      extractComponents(child, components),
    ]),
  );
  if (typeof schema.title !== 'string') {
    return schema;
  }
  components[schema.title] = schema;
  return { $ref: `#/components/schemas/${schema.title}` };
}

// No request is served, so neither the database nor a provider setting is used.
const context = createServerContext(createConfig({}), systemClock);
const services = createServices(context, {
  messageSender: createFakeMessageSender(),
  pushGateway: createFakePushGateway(context.logger),
  routePlanner: createFakeRoutePlanner(),
});
const app = await buildApp(services, {} as ProviderSettings);
await app.ready();

const document = app.swagger();
const schemas = {};
const paths = extractComponents(document.paths, schemas);
const components = {
  ...('components' in document && document.components),
  schemas,
};
await writeFile(
  'openapi.json',
  `${JSON.stringify({ ...document, components, paths }, null, 2)}\n`,
);
await app.close();

import { readFileSync } from 'node:fs';
import type { InjectOptions } from 'fastify';

/** The inputs of a request, under OpenAPI's names for their locations. */
export interface RequestInputs {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  header?: Record<string, unknown>;
  body?: unknown;
}

export interface Field {
  /** The keys that lead to the field within `RequestInputs`. */
  keys: string[];
  schema: Record<string, unknown>;
}

export interface Operation {
  id: string;
  method: InjectOptions['method'];
  pathTemplate: string;
  isPrivate: boolean;
  mediaType?: string;
  fields: Field[];
}

const document = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

function listFields(schema, keys: string[]): Field[] {
  if (schema.$ref) {
    return listFields(
      document.components.schemas[schema.$ref.split('/').at(-1)],
      keys,
    );
  }
  if (schema.anyOf) {
    return listFields(schema.anyOf[0], keys);
  }
  const properties = schema.properties && {
    ...schema.properties,
    undeclaredField: { enum: ['\0', '\ud800'] },
  };
  const children = schema.items ? { 0: schema.items } : (properties ?? {});
  return [
    { keys, schema },
    ...Object.entries(children).flatMap(([key, child]) =>
      listFields(child, [...keys, key]),
    ),
  ];
}

function parseOperation(
  pathTemplate,
  method,
  { operationId, security, parameters = [], requestBody },
): Operation {
  const [mediaType] = Object.keys(requestBody?.content ?? {});
  return {
    id: operationId,
    method,
    pathTemplate,
    isPrivate: security !== undefined,
    mediaType,
    fields: [
      ...parameters.flatMap(parameter =>
        listFields(parameter.schema, [parameter.in, parameter.name]),
      ),
      ...(mediaType
        ? listFields(requestBody.content[mediaType].schema, ['body'])
        : []),
    ],
  };
}

/** Every operation of openapi.json. */
export const OPERATIONS = Object.entries(document.paths).flatMap(
  ([pathTemplate, operations]) =>
    Object.entries(operations).map(([method, operation]) =>
      parseOperation(pathTemplate, method, operation),
    ),
);

function formatValue(value: unknown) {
  return typeof value === 'string'
    ? value.toWellFormed()
    : (JSON.stringify(value) ?? '');
}

function formatValues(values: Record<string, unknown> = {}) {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, formatValue(value)]),
  );
}

async function encodeBody(mediaType: string | undefined, body: unknown) {
  if (body instanceof FormData) {
    const response = new Response(body);
    return {
      contentType: response.headers.get('content-type'),
      payload: Buffer.from(await response.arrayBuffer()),
    };
  }
  const text = mediaType === 'application/json' ? JSON.stringify(body) : body;
  return { contentType: mediaType, payload: Buffer.from(formatValue(text)) };
}

export type EncodedRequest = Awaited<ReturnType<typeof encodeRequest>>;

export async function encodeRequest(
  { method, pathTemplate, mediaType }: Operation,
  { path, query, header, body }: RequestInputs,
) {
  const { contentType, payload } = await encodeBody(mediaType, body);
  return {
    method,
    url: pathTemplate.replace(/\{(\w+)\}/g, (_match, name) =>
      encodeURIComponent(formatValue(path[name])),
    ),
    query: formatValues(query),
    headers: formatValues({ ...header, 'content-type': contentType }),
    payload,
  };
}

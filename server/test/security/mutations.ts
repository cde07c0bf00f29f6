import fc from 'fast-check';
import {
  type EncodedRequest,
  encodeRequest,
  type Field,
  type Operation,
  type RequestInputs,
} from './operations.ts';

// prettier-ignore
const UNUSUAL_TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\n', '\u202e', '\u200b', '\uffff', '👩‍👩‍👧', '\ufdfa'.repeat(12),
  "'", '"', '\\', '\\u0000', '%', '_', '$1', '{{1}}', '{name}', '<b>', 'a:* & !(b', '__proto__', 'constructor',
  'null', '-1', '1.5', '1e999', '99999999999', '+', '+0', '+999123456789', '٠٠٤٤٧٧٠٠٩٠٠١٢٣', '91, 181', 'x'.repeat(5000),
  '00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', 'x'.repeat(32),
];

const UNUSUAL_TIMES = [
  '0000-01-01T00:00:00Z',
  '1000-01-01T00:00:00+23:59',
  '1970-01-01T00:00:00Z',
  '2016-12-31T23:59:60Z',
  '2027-01-07T24:00:00Z',
  '2027-01-07T22:00:00',
  '2027-01-07T22:00:00.999999999Z',
  '2027-01-08T21:59:00+23:59',
  '2027-01-07T22:00:00+99:99',
  '2027-02-30T00:00:00Z',
  '2999-12-31T23:59:59Z',
  '+275760-09-13T00:00:00Z',
];

const UNUSUAL_NUMBERS = [
  0,
  -1,
  0.5,
  1e-60,
  Number.MIN_VALUE,
  2 ** 31,
  2 ** 53,
  1e21,
  Number.MAX_VALUE,
  -Number.MAX_VALUE,
];

const VALUES_OF_EACH_TYPE = [
  undefined,
  null,
  true,
  false,
  1,
  '1',
  [],
  [null],
  {},
  { toString: 1 },
];

/** The values at and next to each limit that `schema` states. */
function listBoundaryValues({
  minimum,
  maximum,
  maxLength,
  enum: members = [],
}) {
  const numbers = [minimum, maximum]
    .filter(limit => limit !== undefined)
    .flatMap(limit => [
      limit,
      limit - 1,
      limit + 1,
      limit - 1e-9,
      limit + 1e-9,
    ]);
  const texts = maxLength
    ? ['x', '😀'].flatMap(character => [
        character.repeat(maxLength),
        character.repeat(maxLength + 1),
      ])
    : [];
  return [...numbers, ...texts, ...members];
}

function createValueArbitrary(schema) {
  const valueLists = [
    VALUES_OF_EACH_TYPE,
    listBoundaryValues(schema),
    schema.type === 'string' ? UNUSUAL_TEXTS : [],
    schema.format === 'date-time' ? UNUSUAL_TIMES : [],
    ['number', 'integer'].includes(schema.type) ? UNUSUAL_NUMBERS : [],
  ];
  return fc.oneof(
    schema.type === 'string'
      ? fc.string({ unit: 'binary' })
      : fc.jsonValue({ maxDepth: 2 }),
    ...valueLists
      .filter(values => values.length > 0)
      .map(values => ({ arbitrary: fc.constantFrom(...values), weight: 3 })),
  );
}

/** A field gets either another `value`, or `itemCount` copies of its first item. */
function createFieldMutationArbitrary({ keys, schema }: Field) {
  const valueMutation = createValueArbitrary(schema).map(value => ({
    keys,
    value,
  }));
  const { maxItems = 50 } = schema;
  return schema.type === 'array'
    ? fc.oneof(
        valueMutation,
        fc
          .constantFrom(2, maxItems, maxItems + 1)
          .map(itemCount => ({ keys, itemCount })),
      )
    : valueMutation;
}

function mutateField(
  parent,
  { keys: [key, ...remainingKeys], value, itemCount },
) {
  if (key === undefined) {
    return itemCount ? Array(itemCount).fill(parent[0]) : value;
  }
  const child = mutateField(parent?.[key], {
    keys: remainingKeys,
    value,
    itemCount,
  });
  return Array.isArray(parent)
    ? parent.with(key, child)
    : { ...parent, [key]: child };
}

const replaceHeader =
  (name, value) =>
  ({ headers }) => ({ headers: { ...headers, [name]: value } });

const replaceInPayload =
  (pattern, replacement) =>
  ({ payload }) => ({
    payload: Buffer.from(
      payload.toString('latin1').replace(pattern, replacement),
      'latin1',
    ),
  });

const CORRUPTIONS: Record<
  string,
  (request: EncodedRequest) => Partial<EncodedRequest>
> = {
  emptyBody: () => ({ payload: Buffer.alloc(0) }),
  truncatedBody: ({ payload }) => ({
    payload: payload.subarray(0, payload.length / 2),
  }),
  oversizedBody: () => ({ payload: Buffer.alloc(4 * 1024 * 1024, ' ') }),
  deeplyNestedBody: () => ({
    payload: Buffer.from('['.repeat(50_000) + ']'.repeat(50_000)),
  }),
  invalidUtf8: replaceInPayload(/[a-z]"/g, '\xff\xfe"'),
  infiniteNumbers: replaceInPayload(/":-?[\d.]+/g, '":1e999'),
  prototypeKey: replaceInPayload('{', '{"__proto__":{"id":1},'),
  damagedImage: replaceInPayload(/\xff\xdb.{40}/s, '\xff\xdb'),
  fieldInsteadOfFile: replaceInPayload(/; filename=.*/, ''),
  textContentType: replaceHeader('content-type', 'text/plain'),
  jsonContentType: replaceHeader(
    'content-type',
    'application/json; charset=utf-16',
  ),
  multipartWithoutBoundary: replaceHeader(
    'content-type',
    'multipart/form-data',
  ),
  malformedContentType: replaceHeader('content-type', ';;/'),
  wrongContentLength: replaceHeader('content-length', '1'),
  emptyBearerToken: replaceHeader('authorization', 'Bearer '),
  longBearerToken: replaceHeader('authorization', `Bearer ${'é'.repeat(8000)}`),
  malformedUrl: ({ url }) => ({ url: `${url}%zz` }),
  repeatedQuery: ({ query }) => ({
    query: Object.fromEntries(
      Object.entries(query).map(([name, value]) => [name, [value, value]]),
    ),
  }),
  otherMethod: () => ({ method: 'OPTIONS' }),
};

/** One change to a valid request: a corruption of its encoding, or a mutation of one field. */
export function createMutationArbitrary({ fields }: Operation) {
  return fc.oneof(
    fc.record({ corruption: fc.constantFrom(...Object.keys(CORRUPTIONS)) }),
    ...fields.map(createFieldMutationArbitrary),
  );
}

export async function buildMutatedRequest(
  operation: Operation,
  inputs: RequestInputs,
  mutation,
) {
  if (!mutation.corruption) {
    return encodeRequest(operation, mutateField(inputs, mutation));
  }
  const request = await encodeRequest(operation, inputs);
  return { ...request, ...CORRUPTIONS[mutation.corruption](request) };
}

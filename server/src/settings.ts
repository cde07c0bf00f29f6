import { envSchema } from 'env-schema';
import { type Static, type TObject, type TSchemaOptions, Type } from 'typebox';

/** One entry of the `errors` that env-schema attaches to its exception. */
interface SchemaError {
  instancePath: string;
  message: string;
  params: { missingProperty?: string };
}

export const originSettingSchema = Type.String({
  pattern: '^https?://[^\\s/?#@]+/?$',
  description: 'an origin with no path, such as https://example.org',
});

/** Reads the environment and `.env`. A variable with an empty value counts as unset. */
export function readVariables(): Record<string, string> {
  const variables = envSchema<Record<string, string>>({
    schema: Type.Record(Type.String(), Type.String()),
    dotenv: true,
  });
  return Object.fromEntries(
    Object.entries(variables).filter(([, value]) => value !== ''),
  );
}

/** Names the settings and never their values, which can be secrets. */
function describeErrors(schema: TObject, errors: SchemaError[]): string {
  const missingNames = errors.flatMap(
    error => error.params.missingProperty ?? [],
  );
  const sentences = errors
    .filter(error => !error.params.missingProperty)
    .map(({ instancePath, message }) => {
      const name = instancePath.slice(1);
      const { description } = schema.properties[name] as TSchemaOptions;
      return `${name} ${description ? `must be ${description}` : message}.`;
    });
  if (missingNames.length > 0) {
    sentences.push(`Missing settings: ${missingNames.join(', ')}.`);
  }
  return [...sentences, 'See .env.example.'].join(' ');
}

/** Applies the defaults of `schema`. Throws one error that names every missing or invalid setting. */
export function readSettings<Schema extends TObject>(
  schema: Schema,
  variables: Record<string, unknown> = readVariables(),
): Static<Schema> {
  try {
    return envSchema<Static<Schema>>({ schema, data: variables, env: false });
  } catch (error) {
    const { errors } = error as { errors: SchemaError[] };
    throw new Error(describeErrors(schema, errors), { cause: error });
  }
}

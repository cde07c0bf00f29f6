import { TypeBoxValidatorCompiler } from '@fastify/type-provider-typebox';
import { Compile } from 'typebox/compile';

/** Skips the conversion of input that is already valid, since TypeBox interprets the schema to convert. */
export const compileValidator: typeof TypeBoxValidatorCompiler = route => {
  const validator = Compile(route.schema);
  const convertAndValidate = TypeBoxValidatorCompiler(route);
  return value => validator.Check(value) || convertAndValidate(value);
};

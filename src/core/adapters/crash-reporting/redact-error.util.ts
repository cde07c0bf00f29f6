import { redactSensitiveText } from '../../domain';

const STACK_FRAME = /^\s+at .*$/gm;

/**
 * Copies only the name, the redacted message and the stack frames of `thrown`.
 * Frames are not redacted, because their bytecode offsets look like phone numbers.
 */
export function redactError(thrown: unknown): Error {
  const {
    name,
    message,
    stack = '',
  } = thrown instanceof Error ? thrown : new Error(String(thrown));
  const frames = stack.replace(message, '').match(STACK_FRAME) ?? [];
  const error = new Error(redactSensitiveText(String(message)));
  error.name = name;
  error.stack = [String(error), ...frames].join('\n');
  return error;
}

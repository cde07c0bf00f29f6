import type { SendFailure } from '../message-sender.ts';

type ErrorClass = SendFailure['errorClass'];

/** Service and rate-limit errors. */
const TRANSIENT_ERROR_CODES = new Set([
  1, 2, 131000, 131016, 131057, 133004, 4, 80007, 130429, 131056,
]);
/** The recipient is not on WhatsApp, or cannot be messaged there now. */
const RECIPIENT_ERROR_CODES = new Set([
  131021, 131026, 131047, 131049, 131050, 130472, 130497,
]);
/** The business account or a template needs repair. */
const OPERATOR_ERROR_CODES = new Set([
  368, 131031, 131042, 131048, 133010, 132000, 132001, 132005, 132007, 132012,
  132015, 132016, 132018,
]);

function findErrorClass(code: number): ErrorClass | undefined {
  if (TRANSIENT_ERROR_CODES.has(code)) {
    return 'transient';
  }
  if (RECIPIENT_ERROR_CODES.has(code)) {
    return 'recipient';
  }
  return OPERATOR_ERROR_CODES.has(code) ? 'operator' : undefined;
}

/** A `code` that is not listed gets `defaultErrorClass`. */
export function classifyWhatsAppError(
  code: number,
  defaultErrorClass: ErrorClass,
): SendFailure {
  return {
    status: 'failed',
    error: `whatsapp:${code}`,
    errorClass: findErrorClass(code) ?? defaultErrorClass,
  };
}

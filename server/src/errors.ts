/** Each error code with its HTTP status and the message that the app shows. */
const API_ERRORS = {
  invalidRequest: [400, "That request wasn't valid."],
  invalidPhoneNumber: [400, "That doesn't look like a phone number."],
  invalidName: [400, 'Enter a name.'],
  ownPhoneNumber: [400, "That's your own number. Add someone else's."],
  wrongCode: [400, "That code isn't right."],
  codeExpired: [400, 'That code has expired. Ask for a new one.'],
  noRecipients: [400, 'Pick at least one person who can get your messages.'],
  unauthorized: [401, 'Sign in again to continue.'],
  invalidSignature: [
    401,
    'The webhook signature or secret is missing or wrong.',
  ],
  notFound: [404, "We couldn't find that. It may have been deleted."],
  duplicatePhoneNumber: [409, 'You already added someone with that number.'],
  trustedPeopleLimit: [409, 'Your list is full. Remove someone first.'],
  journeyOpen: [409, 'You have a journey in progress. End it first.'],
  selfieNotExpected: [409, "It's too late to add a selfie to this journey."],
  bodyTooLarge: [413, 'That request was too large.'],
  selfieTooLarge: [413, 'The selfie is larger than 2 MB.'],
  unsupportedMediaType: [415, "That request's content type isn't supported."],
  selfieNotJpeg: [415, 'The selfie must be a JPEG photo.'],
  tooManyTries: [429, 'Too many wrong codes. Ask for a new one.'],
  rateLimited: [429, 'Too many requests. Try again in a little while.'],
  internalError: [500, 'Something went wrong on our side. Try again.'],
} as const satisfies Record<string, [number, string]>;

type ApiErrorCode = keyof typeof API_ERRORS;

export const API_ERROR_CODES = Object.keys(API_ERRORS) as ApiErrorCode[];

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;

  constructor(code: ApiErrorCode, message?: string) {
    const [statusCode, defaultMessage] = API_ERRORS[code];
    super(message ?? defaultMessage);
    this.code = code;
    this.statusCode = statusCode;
  }
}

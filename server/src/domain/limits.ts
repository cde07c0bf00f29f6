import { MINUTE_MS } from './time.ts';

export const MAX_NAME_LENGTH = 40;
export const MAX_PLATE_LENGTH = 12;
export const MAX_VEHICLE_DESCRIPTION_LENGTH = 40;
export const MAX_DRIVER_NAME_LENGTH = 30;
export const MAX_PLACE_LABEL_LENGTH = 120;
export const MAX_PLACE_FORMATTED_LENGTH = 240;
export const MAX_SEARCH_QUERY_LENGTH = 1000;

export const MIN_PHONE_DIGITS = 8;
export const MAX_PHONE_DIGITS = 15;

export const MAX_TRUSTED_PEOPLE = 10;
export const JOURNEY_HISTORY_SIZE = 10;
export const MAX_BATCH_SIZE = 500;
export const MAX_SELFIE_BYTES = 2 * 1024 * 1024;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_SIGN_IN_ATTEMPTS = 5;

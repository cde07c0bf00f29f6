import { hash, timingSafeEqual } from 'node:crypto';
import { Type } from 'typebox';
import { SECOND_MS } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import type { Messaging } from './messaging.service.ts';
import type { ProviderSettings } from './provider-settings.schema.ts';

export interface WebhookOptions {
  messaging: Messaging;
  settings: ProviderSettings;
}

export const unixTimeSchema = Type.String({ pattern: '^\\d{1,11}$' });

export function parseUnixTime(seconds: string | undefined): Date | undefined {
  return seconds ? new Date(Number(seconds) * SECOND_MS) : undefined;
}

/** Compares in constant time, and throws `invalidSignature` unless `received` equals `expected`. */
export function verifySecret(received: unknown, expected: string): void {
  if (
    typeof received !== 'string' ||
    !timingSafeEqual(
      hash('sha256', received, 'buffer'),
      hash('sha256', expected, 'buffer'),
    )
  ) {
    throw new ApiError('invalidSignature');
  }
}

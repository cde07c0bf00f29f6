import { hash, randomBytes } from 'node:crypto';

/** Returns 32 URL-safe characters (192 random bits). */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

/** Tells whether `text` has the form that `generateToken` gives. */
export function isToken(text: string): boolean {
  return /^[\w-]{32}$/.test(text);
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

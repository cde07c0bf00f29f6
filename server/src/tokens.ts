import { hash, randomBytes } from 'node:crypto';

/** Returns 32 URL-safe characters (192 random bits). */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

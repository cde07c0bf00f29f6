import type { Config } from '../../config.ts';

/** Tells whether `text` has the form that `generateToken` gives. */
export function isLinkToken(text: string): boolean {
  return /^[\w-]{32}$/.test(text);
}

export function getShareUrl(config: Config, shareToken: string): string {
  return `${config.PUBLIC_URL}/t/${shareToken}`;
}

export function getSelfieUrl(config: Config, selfieToken: string): string {
  return `${config.PUBLIC_URL}/s/${selfieToken}`;
}

import type { Config } from '../../config.ts';

export function getShareUrl(config: Config, shareToken: string): string {
  return `${config.PUBLIC_URL}/t/${shareToken}`;
}

export function getSelfieUrl(config: Config, selfieToken: string): string {
  return `${config.PUBLIC_URL}/s/${selfieToken}`;
}

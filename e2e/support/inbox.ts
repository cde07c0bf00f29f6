import { expect } from '@playwright/test';
import type { DevApi } from '../../dev/dev-api';

interface Recipient {
  phoneE164: string;
}

export type Inbox = ReturnType<typeof createInbox>;

/** Reads the messages that trusted people received. */
export function createInbox(devApi: DevApi) {
  async function listTexts({ phoneE164 }: Recipient, kind: string) {
    const messages = await devApi.listMessages();
    return messages
      .filter(message => message.to === phoneE164 && message.kind === kind)
      .map(({ text }) => text);
  }

  /** Resolves with the latest text of `kind`, once there is one. */
  async function waitForText(recipient: Recipient, kind: string) {
    await expect.poll(() => listTexts(recipient, kind)).not.toHaveLength(0);
    return (await listTexts(recipient, kind)).at(-1)!;
  }

  async function waitForShareLink(recipient: Recipient) {
    const text = await waitForText(recipient, 'start');
    return text.match(/http\S+\/t\/[\w-]{32}/)![0];
  }

  return { listTexts, waitForText, waitForShareLink };
}

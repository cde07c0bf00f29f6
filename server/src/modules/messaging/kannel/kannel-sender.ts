import { request } from 'undici';
import type { OutgoingMessage, SendResult } from '../message-sender.ts';
import type { ProviderSettings } from '../provider-settings.schema.ts';
import { isGsm7Text } from './gsm-alphabet.ts';

export const SMS_STATUS_PATH = '/webhooks/sms/status';

const E164_PATTERN = /^\+\d{8,15}$/;
const ALL_REPORT_TYPES_MASK = '31';
const CODINGS = { gsm7: '0', ucs2: '2' };

/**
 * Kannel sends its own queue by priority. `alert` and `resolved` share
 * the highest one, so that a new alert cannot overtake an earlier `resolved`.
 */
const PRIORITIES: Record<OutgoingMessage['kind'], string> = {
  alert: '3',
  resolved: '3',
  arrived: '1',
  ended: '1',
  signInCode: '2',
  start: '1',
  reply: '0',
};

function buildSendUrl(
  settings: ProviderSettings,
  { id, to, kind, text }: OutgoingMessage,
): URL {
  const query = new URLSearchParams({
    username: settings.KANNEL_USERNAME,
    password: settings.KANNEL_PASSWORD,
    from: settings.KANNEL_SENDER_NUMBER,
    to,
    text,
    charset: 'UTF-8',
    coding: isGsm7Text(text) ? CODINGS.gsm7 : CODINGS.ucs2,
    priority: PRIORITIES[kind],
  });
  if (id) {
    const statusUrl = new URL(SMS_STATUS_PATH, settings.KANNEL_CALLBACK_URL);
    query.set('dlr-mask', ALL_REPORT_TYPES_MASK);
    // Kannel replaces `%d` with the report type.
    query.set(
      'dlr-url',
      `${statusUrl}?secret=${settings.KANNEL_WEBHOOK_SECRET}&id=${id}&type=%d`,
    );
  }
  return new URL(`/cgi-bin/sendsms?${query}`, settings.KANNEL_URL);
}

export async function sendSms(
  settings: ProviderSettings,
  message: OutgoingMessage,
  signal: AbortSignal,
): Promise<SendResult> {
  // Kannel reads a space in `to` as a separator between recipients.
  if (!E164_PATTERN.test(message.to)) {
    return {
      status: 'failed',
      error: 'invalidNumber',
      errorClass: 'recipient',
    };
  }
  const { statusCode, body } = await request(buildSendUrl(settings, message), {
    signal,
  });
  const reply = await body.text();
  if (statusCode === 202) {
    // `3:` means that the carrier link is down and Kannel has stored the message.
    return { status: reply.startsWith('3:') ? 'queued' : 'sent' };
  }
  const isRefused = statusCode === 400 || statusCode === 403;
  return {
    status: 'failed',
    error: `kannel:http${statusCode}`,
    errorClass: isRefused ? 'operator' : 'transient',
  };
}

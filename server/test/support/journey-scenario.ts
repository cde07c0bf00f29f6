import { expect } from 'vitest';
import type { Clock } from '../../src/clock.ts';
import { createHttpClient } from './http-client.ts';
import type { startProviderStubs } from './provider-stubs.ts';
import { buildSelfieForm } from './selfie.factory.ts';
import { buildWhatsAppWebhook } from './whatsapp-stub.ts';

export const TRAVELLER = { name: 'Maya Okafor', phoneNumber: '+447700900123' };
export const RECIPIENTS = [
  { name: 'Jo Lindqvist', phoneNumber: '+447700900456', channel: 'whatsapp' },
  { name: 'Sam Rahman', phoneNumber: '+447700900789', channel: 'sms' },
];
/** Every position of the scenario starts with these digits. */
export const COORDINATE_PREFIXES = ['-33.86', '151.20'];

const ORIGIN = { lat: -33.86785, lng: 151.20732 };
const HOME = {
  label: 'Home',
  formatted: '7 Argyle Street',
  lat: -33.86012,
  lng: 151.20498,
};

interface Deployment {
  origin: string;
  clock: Clock;
  providers: Awaited<ReturnType<typeof startProviderStubs>>;
}

/** Waits for a message that matches `pattern`, and returns it with the matching text. */
async function waitForMessage(stub, pattern: RegExp) {
  const findMessage = () =>
    stub.messages.find(({ text }) => pattern.test(text));
  await expect.poll(findMessage).toBeDefined();
  const message = findMessage();
  return { ...message, match: message.text.match(pattern)[0] };
}

async function signIn({ origin, providers }: Deployment) {
  const sendRequest = createHttpClient(origin);
  const { phoneNumber } = TRAVELLER;
  await sendRequest('POST', '/auth/code', { phoneNumber });
  const { match: code } = await waitForMessage(providers.kannel, /^\d{6}/);
  return {
    code,
    ...(await sendRequest('POST', '/auth/verify', { phoneNumber, code })),
  };
}

async function startJourney(sendRequest) {
  await sendRequest('PATCH', '/me', {
    displayName: TRAVELLER.name,
    disclaimerAccepted: true,
  });
  const trustedPeople = await Promise.all(
    RECIPIENTS.map(person => sendRequest('POST', '/trusted-people', person)),
  );
  return sendRequest('POST', '/journeys', {
    mode: 'taxi',
    origin: ORIGIN,
    destination: HOME,
    vehicle: { plate: 'WL71 XYZ' },
    trustedPersonIds: trustedPeople.map(({ id }) => id),
    timeZone: 'Australia/Sydney',
  });
}

async function deliverAlert({ origin, providers }: Deployment) {
  const { id } = await waitForMessage(providers.whatsApp, /may need help/);
  const { url, ...request } = buildWhatsAppWebhook({
    statuses: [
      {
        status: 'delivered',
        biz_opaque_callback_data: id,
        recipient_user_id: 'GB.1349120865',
      },
    ],
  });
  expect((await fetch(origin + url, request)).status).toBe(200);
}

async function replyStop({ origin, providers }: Deployment) {
  await fetch(
    `${origin}/webhooks/sms/inbound?secret=${providers.settings.KANNEL_WEBHOOK_SECRET}`,
    {
      method: 'POST',
      headers: { 'x-kannel-from': RECIPIENTS[1].phoneNumber },
      body: 'STOP',
    },
  );
  await waitForMessage(providers.kannel, /no more messages/);
}

/**
 * Over HTTP: a sign-in, a start, a point, an alert, a viewer's poll, an arrival
 * with a selfie, and a STOP reply. The server's dispatcher must be running.
 */
export async function runJourneyScenario(deployment: Deployment) {
  const { origin, clock, providers } = deployment;
  const { code, token, user } = await signIn(deployment);
  const sendRequest = createHttpClient(origin, token);
  const sendViewerRequest = createHttpClient(origin);

  const journey = await startJourney(sendRequest);
  const journeyPath = `/journeys/${journey.id}`;
  const [{ match: linkPath }] = await Promise.all(
    [providers.whatsApp, providers.kannel].map(stub =>
      waitForMessage(stub, /\/t\/[\w-]+/),
    ),
  );

  const point = { ...ORIGIN, accuracyM: 8, recordedAt: clock.getCurrentTime() };
  await sendRequest('POST', `${journeyPath}/points`, {
    points: [point],
    batteryLevel: 0.5,
  });
  await sendRequest('POST', `${journeyPath}/alert`);
  await deliverAlert(deployment);
  const alertShareState = await sendViewerRequest('GET', `${linkPath}/state`);
  const { polyline } = await sendViewerRequest('GET', `${linkPath}/routes/1`);

  await sendRequest('POST', `${journeyPath}/arrive`, { awaitSelfie: true });
  await sendRequest('PUT', `${journeyPath}/selfie`, buildSelfieForm());
  const [{ match: selfiePath }] = await Promise.all(
    [providers.whatsApp, providers.kannel].map(stub =>
      waitForMessage(stub, /\/s\/[\w-]+/),
    ),
  );
  await replyStop(deployment);

  return {
    code,
    token,
    user,
    journey,
    linkPath,
    selfiePath,
    alertShareState,
    polyline,
    sendRequest,
  };
}

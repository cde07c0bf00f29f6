import type { IncomingMessage } from 'node:http';
import { PROVIDER_CREDENTIALS } from './provider-credentials.ts';
import { startStubServer } from './stub-server.ts';

interface KannelStubMessage {
  /** The outbox id, from `dlr-url`. Null for a sign-in code. */
  id: string | null;
  to: string;
  text: string;
  query: Record<string, string>;
}

function parseRequest(request: IncomingMessage): KannelStubMessage {
  const query = Object.fromEntries(
    new URLSearchParams(request.url?.split('?')[1]),
  );
  const id = query['dlr-url']
    ? new URL(query['dlr-url']).searchParams.get('id')
    : null;
  return { id, to: query.to ?? '', text: query.text ?? '', query };
}

/** Kannel's `sendsms` interface. It sends no delivery reports. */
export function startKannelStub() {
  return startStubServer({
    parseRequest,
    buildReply: ({ query }) =>
      query.username === PROVIDER_CREDENTIALS.KANNEL_USERNAME &&
      query.password === PROVIDER_CREDENTIALS.KANNEL_PASSWORD
        ? { status: 202, body: '0: Accepted for delivery' }
        : { status: 403, body: 'Authorization failed for sendsms' },
  });
}

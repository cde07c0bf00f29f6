import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { formatPhoneNumber, MESSAGE_STATUSES } from '../../src/core/domain';
import { CHANNEL_DESCRIPTIONS } from '../../src/shared/constants/channels.constant';
import type { DevApi, RecordedMessage } from '../dev-api';
import { PanelCard } from './controls.component';

const POLL_INTERVAL_MS = 1000;
const MAX_MESSAGE_COUNT = 30;

function LinkedText({ text }: { text: string }): ReactElement {
  // With one capture group, split() puts the links at the odd indexes.
  const parts = text.split(/(https?:\/\/\S+)/);
  return (
    <p>
      {parts.map((part, index) =>
        index % 2 === 1 ? (
          <a key={index} href={part} target="_blank" rel="noreferrer">
            {part}
          </a>
        ) : (
          part
        ),
      )}
    </p>
  );
}

function Message({
  message: { to, channel, kind, text },
  devApi,
}: {
  message: RecordedMessage;
  devApi: DevApi;
}): ReactElement {
  return (
    <article className="bubble" data-kind={kind}>
      <strong>
        {CHANNEL_DESCRIPTIONS[channel].label} to {formatPhoneNumber(to)}
      </strong>
      <LinkedText text={text} />
      {kind !== 'signInCode' && (
        <details>
          <summary>Reply, or change delivery</summary>
          <div className="control-row">
            <button onClick={() => devApi.sendReply(to, channel, 'STOP')}>
              Reply STOP
            </button>
            <button onClick={() => devApi.sendReply(to, channel, 'START')}>
              Reply START
            </button>
          </div>
          <p className="hint">
            Later messages to this number on this channel end as:
          </p>
          <div className="control-row">
            {MESSAGE_STATUSES.map(status => (
              <button
                key={status}
                onClick={() => devApi.setDeliveryStatus(to, channel, status)}
              >
                {status}
              </button>
            ))}
          </div>
        </details>
      )}
    </article>
  );
}

export function MessagesCard({ devApi }: { devApi: DevApi }): ReactElement {
  const { data: messages = [] } = useQuery({
    queryKey: ['messages'],
    queryFn: devApi.listMessages,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <PanelCard
      title="Messages"
      hint="What trusted people receive, and sign-in codes, newest first. Nothing is really sent. A link opens the live page."
    >
      {messages
        .map((message, index) => (
          <Message key={index} message={message} devApi={devApi} />
        ))
        .slice(-MAX_MESSAGE_COUNT)
        .reverse()}
    </PanelCard>
  );
}

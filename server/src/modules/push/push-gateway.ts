/** A payload holds no journey data: the app fetches the journey when it receives one. */
export interface PushPayload {
  type: 'journeyChanged' | 'checkInOpened';
}

export type PushListener = (payload: PushPayload) => void;

export interface PushGateway {
  /** Best effort: every upload reply carries the same information. */
  send(userId: string, payload: PushPayload): Promise<void>;
  /** Delivers the payloads of `userId` in this process. Returns the function that unsubscribes. */
  subscribe(userId: string, listener: PushListener): () => void;
  start(): void;
  stop(): Promise<void>;
}

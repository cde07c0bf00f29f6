import type { Unsubscribe } from '../interfaces/subscription.interface';

export interface ListenerSet<Event> {
  subscribe(listener: (event: Event) => unknown): Unsubscribe;
  /** Resolves when the promise of every listener has. */
  emitEvent(event: Event): Promise<void>;
}

export function createListenerSet<Event = void>(): ListenerSet<Event> {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emitEvent(event) {
      await Promise.all([...listeners].map(listener => listener(event)));
    },
  };
}

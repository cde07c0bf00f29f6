import type { VNode } from 'preact';
import { useState } from 'preact/hooks';

export function RetryButton({ onRetry }: { onRetry(): Promise<void> }): VNode {
  const [isPending, setIsPending] = useState(false);

  async function handleClick(): Promise<void> {
    setIsPending(true);
    await onRetry();
    setIsPending(false);
  }

  return (
    <button type="button" class="button is-primary" onClick={handleClick}>
      {isPending ? 'Trying…' : 'Try again'}
    </button>
  );
}

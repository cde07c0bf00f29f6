import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../../core/domain';
import { useAdapters } from '../../../shared/context/adapters.context';

const RESEND_DELAY_S = 30;

interface ResendCountdown {
  remainingS: number;
  restartCountdown(): void;
}

export function useResendCountdown(): ResendCountdown {
  const { clock } = useAdapters();
  const [startedAtMs, setStartedAtMs] = useState(() => clock.getTimeMs());
  const [remainingS, setRemainingS] = useState(RESEND_DELAY_S);

  useEffect(
    () =>
      clock.onTick(() => {
        const elapsedS = Math.floor(
          (clock.getTimeMs() - startedAtMs) / SECOND_MS,
        );
        setRemainingS(Math.max(0, RESEND_DELAY_S - elapsedS));
      }),
    [clock, startedAtMs],
  );

  return {
    remainingS,
    restartCountdown() {
      setStartedAtMs(clock.getTimeMs());
      setRemainingS(RESEND_DELAY_S);
    },
  };
}

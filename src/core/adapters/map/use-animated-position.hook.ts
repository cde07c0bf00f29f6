import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { interpolatePosition, type LatLng } from '../../domain';
import { useIsForeground } from '../use-is-foreground.hook';

const ANIMATION_DURATION_MS = 800;
const FRAME_INTERVAL_MS = 33;

/**
 * Moves from the displayed position to each new one. The library's own marker
 * animation drops a position that arrives during the previous animation on iOS.
 */
export function useAnimatedPosition({ lat, lng }: LatLng): LatLng {
  const isMotionReduced = useReducedMotion();
  const isAnimated = useIsForeground() && !isMotionReduced;
  const [position, setPosition] = useState({ lat, lng });
  const getDisplayedPosition = useEffectEvent(() => position);

  useEffect(() => {
    const start = getDisplayedPosition();
    const end = { lat, lng };
    if (!isAnimated || (start.lat === lat && start.lng === lng)) {
      setPosition(end);
      return undefined;
    }
    const startedAtMs = Date.now();
    const intervalId = setInterval(() => {
      const fraction = (Date.now() - startedAtMs) / ANIMATION_DURATION_MS;
      if (fraction >= 0 && fraction < 1) {
        setPosition(interpolatePosition(start, end, fraction));
      } else {
        setPosition(end);
        clearInterval(intervalId);
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [lat, lng, isAnimated]);

  return position;
}

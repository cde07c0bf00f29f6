import type { RefObject } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { MapScene } from '../map/map-scene.ts';

/** Reads the insets that the stylesheet gives to the uncovered part of the map. Undefined before the first layout. */
export function useMapInsets(
  viewportRef: RefObject<HTMLElement | null>,
): MapScene['insets'] {
  const [insets, setInsets] = useState<MapScene['insets']>();
  useEffect(() => {
    const viewport = viewportRef.current!;
    const observer = new ResizeObserver(() => {
      const { top, bottom, left } = getComputedStyle(viewport);
      setInsets({
        top: parseFloat(top),
        bottom: parseFloat(bottom),
        left: parseFloat(left),
      });
    });
    observer.observe(viewport);
    return () => observer.disconnect();
  }, [viewportRef]);
  return insets;
}

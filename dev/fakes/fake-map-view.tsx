import { type ReactElement, useEffect, useRef } from 'react';
import {
  createJourneyMap,
  type JourneyMap,
} from '../../server/live-page/src/map/journey-map.ts';
import type {
  MapView,
  MapViewProps,
} from '../../src/core/interfaces/map-view.interface';

/** Draws the server's tiles with the live page's map. */
export function createFakeMapView(
  styleUrls: Record<MapViewProps['colorScheme'], string>,
): MapView {
  return function FakeMapView(props: MapViewProps): ReactElement {
    const containerRef = useRef<HTMLDivElement>(null);
    const mapRef = useRef<JourneyMap>(null);
    const propsRef = useRef(props);

    useEffect(() => {
      propsRef.current = props;
      const scene = { ...props, styleUrl: styleUrls[props.colorScheme] };
      if (mapRef.current) {
        mapRef.current.showScene(scene);
      } else if (containerRef.current) {
        mapRef.current = createJourneyMap(containerRef.current, scene, {
          isInteractive: props.isInteractive ?? false,
          onPanStart: () => propsRef.current.onPanStart?.(),
          onPanEnd: center => propsRef.current.onPanEnd?.(center),
        });
      }
    }, [props]);

    useEffect(
      () => () => {
        mapRef.current?.remove();
        mapRef.current = null;
      },
      [],
    );

    return <div ref={containerRef} className="fake-map" />;
  };
}

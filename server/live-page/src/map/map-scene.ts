import type { LatLng } from '../../../src/domain/location.ts';

/** Everything that the map draws, and where its camera points. */
export interface MapScene {
  styleUrl: string;
  /** The camera fits these coordinates. With null it stays where the viewer panned it. */
  visibleCoordinates: LatLng[] | null;
  /** Sizes, in pixels, of the panels that cover the map. */
  insets?: { top?: number; bottom?: number; left?: number };
  position?: LatLng & { accuracyM?: number };
  isAlerting?: boolean;
  isPositionStale?: boolean;
  destination?: LatLng;
  destinationIcon?: 'flag' | 'home';
  remainingRoute?: LatLng[];
  travelledRoute?: LatLng[];
}

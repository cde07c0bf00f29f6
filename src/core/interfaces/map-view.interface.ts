import type { ComponentType } from 'react';
import type { LatLng } from '../domain';

export interface MapPosition extends LatLng {
  /** Radius of the accuracy circle. No circle is drawn without it. */
  accuracyM?: number;
}

export interface MapViewProps {
  colorScheme: 'light' | 'dark';
  /**
   * The camera fits these coordinates, at street zoom at most, and animates
   * when their values change. With null it stays where the user panned it.
   */
  visibleCoordinates: LatLng[] | null;
  /** Heights of the controls that cover the map. */
  insets?: { top: number; bottom: number };
  position?: MapPosition;
  /** Draws the position in the alert colour. */
  isAlerting?: boolean;
  destination?: LatLng;
  destinationIcon?: 'flag' | 'home';
  remainingRoute?: LatLng[];
  travelledRoute?: LatLng[];
  isInteractive?: boolean;
  /** The user started to move the map. */
  onPanStart?(): void;
  /** The map came to rest after the user moved it. */
  onPanEnd?(center: LatLng): void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;

import { useRef } from 'react';
import { Platform } from 'react-native';
import type { Details, Region } from 'react-native-maps';
import type { MapViewProps } from '../../interfaces/map-view.interface';

interface PanDetection {
  handleTouch(): void;
  handleCameraMove(): void;
  handleRegionChangeStart(region: Region, details: Details): void;
  handleRegionChangeComplete(region: Region): void;
}

/**
 * Separates the user's moves from the app's. Apple Maps does not report
 * `isGesture`, so there a move is the user's if a touch followed the app's last move.
 */
export function usePanDetection({
  onPanStart,
  onPanEnd,
}: Pick<MapViewProps, 'onPanStart' | 'onPanEnd'>): PanDetection {
  const wasTouched = useRef(false);
  const isPanning = useRef(false);
  return {
    handleTouch() {
      wasTouched.current = true;
    },
    handleCameraMove() {
      wasTouched.current = false;
    },
    handleRegionChangeStart(_region, { isGesture }) {
      if (Platform.OS === 'ios' ? wasTouched.current : isGesture) {
        isPanning.current = true;
        onPanStart?.();
      }
    },
    handleRegionChangeComplete({ latitude, longitude }) {
      if (isPanning.current) {
        isPanning.current = false;
        onPanEnd?.({ lat: latitude, lng: longitude });
      }
    },
  };
}

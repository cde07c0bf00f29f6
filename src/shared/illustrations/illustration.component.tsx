import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';
import {
  EmergencyCallScene,
  GreetingScene,
  LocationScene,
  LockedPhoneScene,
  RingScene,
  SelfieScene,
} from './onboarding.illustration';
import {
  JourneyScene,
  OfflineScene,
  PeopleScene,
  RoadworksScene,
  SearchScene,
} from './states.illustration';
import { VehicleScene } from './vehicle.illustration';

const SCENES = {
  greeting: GreetingScene,
  location: LocationScene,
  lockedPhone: LockedPhoneScene,
  ring: RingScene,
  camera: SelfieScene,
  emergencyCall: EmergencyCallScene,
  people: PeopleScene,
  journey: JourneyScene,
  vehicle: VehicleScene,
  search: SearchScene,
  offline: OfflineScene,
  error: RoadworksScene,
};

const HEIGHTS = { small: 112, regular: 190 };
const SHORT_SCREEN_HEIGHT = 700;
const SHORT_SCREEN_SCALE = 0.62;

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  /** `flexible` takes the height that its siblings leave free. */
  size?: keyof typeof HEIGHTS | 'flexible';
}

export function Illustration({
  name,
  size = 'regular',
}: IllustrationProps): ReactElement {
  const isShortScreen = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  const scale = isShortScreen ? SHORT_SCREEN_SCALE : 1;
  const Scene = SCENES[name];
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        size === 'flexible'
          ? styles.flexible
          : { height: HEIGHTS[size] * scale },
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="-140 -100 280 200"
        style={StyleSheet.absoluteFill}
      >
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
  flexible: { flexGrow: 1, minHeight: 88 },
});

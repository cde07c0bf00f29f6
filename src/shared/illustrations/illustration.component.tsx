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

const SCENES = {
  greeting: GreetingScene,
  location: LocationScene,
  lockedPhone: LockedPhoneScene,
  ring: RingScene,
  camera: SelfieScene,
  emergencyCall: EmergencyCallScene,
  people: PeopleScene,
  journey: JourneyScene,
  search: SearchScene,
  offline: OfflineScene,
  error: RoadworksScene,
};

const HEIGHTS = { small: 112, regular: 190, large: 240 };
const ASPECT_RATIO = 1.4;
const SHORT_SCREEN_HEIGHT = 700;
const SHORT_SCREEN_SCALE = 0.62;

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  size?: keyof typeof HEIGHTS;
}

export function Illustration({
  name,
  size = 'regular',
}: IllustrationProps): ReactElement {
  const isShortScreen = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  const height = HEIGHTS[size] * (isShortScreen ? SHORT_SCREEN_SCALE : 1);
  const Scene = SCENES[name];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width={height * ASPECT_RATIO}
        height={height}
        viewBox="-140 -100 280 200"
      >
        <Scene />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center' } });

import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
  type Tone,
} from '../theme';
import { getInitial } from '../utils/name.util';
import { AppText } from './app-text.component';

const TONES: Tone[] = ['primary', 'success', 'warning'];
const STACKED_SIZE = 32;
const MAX_STACKED_COUNT = 3;

interface TextCircleProps {
  text: string;
  tone?: Tone;
  size: number;
}

function TextCircle({
  text,
  tone = 'neutral',
  size,
}: TextCircleProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  const regularVariant = size < sizes.iconCircle ? 'label' : 'headline';
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <AppText
        allowFontScaling={false}
        variant={size > sizes.control ? 'display' : regularVariant}
        color={`${tone}Text`}
      >
        {text}
      </AppText>
    </View>
  );
}

interface AvatarProps {
  name: string;
  /** The person's index in the list, which selects the colour. */
  index: number;
  isMuted?: boolean;
  size?: number;
}

export function Avatar({
  name,
  index,
  isMuted,
  size = sizes.iconCircle,
}: AvatarProps): ReactElement {
  const tone = isMuted ? 'neutral' : TONES[index % TONES.length];
  return <TextCircle text={getInitial(name)} tone={tone} size={size} />;
}

/** At most three overlapping circles; with more names the last one is a count. */
export function AvatarStack({ names }: { names: string[] }): ReactElement {
  const styles = useStyles();
  const visibleCount =
    names.length > MAX_STACKED_COUNT ? MAX_STACKED_COUNT - 1 : names.length;
  return (
    <View style={styles.stack}>
      {names.slice(0, visibleCount).map((name, index) => (
        <View key={index} style={styles.stacked}>
          <Avatar name={name} index={index} size={STACKED_SIZE} />
        </View>
      ))}
      {visibleCount < names.length && (
        <View style={styles.stacked}>
          <TextCircle
            text={`+${names.length - visibleCount}`}
            size={STACKED_SIZE}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  stack: { flexDirection: 'row', paddingLeft: spacing.sm },
  stacked: {
    marginLeft: -spacing.sm,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));

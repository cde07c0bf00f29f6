import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/components';
import { createThemedStyles, radii, spacing } from '../../../shared/theme';
import { formatPeopleCount } from '../../../shared/utils/name.util';
import { useAppSelector } from '../../../store/hooks';
import { useSharingProblem } from '../hooks/use-sharing-problem.hook';
import { selectActiveRecipients } from '../store/journey.selector';

/** Text that floats over the map scales less, so that the sheet below it keeps its room. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;

export function SharingNotice(): ReactElement {
  const styles = useStyles();
  const isInterrupted = useSharingProblem() !== null;
  const recipientCount = useAppSelector(
    state => selectActiveRecipients(state).length,
  );

  return (
    <View style={styles.notice}>
      <View style={[styles.dot, isInterrupted && styles.hollowDot]} />
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        style={styles.text}
      >
        {`Sharing location with ${formatPeopleCount(recipientCount)}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  dot: {
    width: 8,
    height: 8,
    marginHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.successText,
  },
  hollowDot: {
    borderWidth: 2,
    borderColor: colors.warningText,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));

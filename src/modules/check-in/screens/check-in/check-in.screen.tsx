import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText, Badge, Button } from '../../../../shared/components';
import { useAnnouncement } from '../../../../shared/hooks/use-announcement.hook';
import { CheckInLayout } from '../../components/check-in-layout.component';
import { CountdownRing } from '../../components/countdown-ring.component';
import type { RingingCheckIn } from '../../store/check-in.selector';
import { CHECK_IN_QUESTION } from '../../utils/check-in-text.util';
import { styles } from './check-in.style';
import { useCheckInViewModel } from './check-in.view-model';

const MIN_REGULAR_HEIGHT = 740;

export function CheckInScreen({
  checkIn,
}: {
  checkIn: RingingCheckIn;
}): ReactElement {
  const {
    remainingS,
    isUrgent,
    isOffline,
    reasonText,
    consequenceText,
    answerCheckIn,
  } = useCheckInViewModel(checkIn);
  const isShortScreen = useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
  useAnnouncement(`${CHECK_IN_QUESTION} ${consequenceText}`);

  return (
    <CheckInLayout
      gradientColor={isUrgent ? 'dangerTint' : 'primaryTint'}
      actions={
        <>
          <Button
            label="I'm OK"
            variant="inverse"
            size="large"
            icon="checkmark-circle"
            onPress={() => answerCheckIn('ok')}
          />
          <Button
            label="I need help"
            variant="danger"
            size="large"
            icon="alert-circle"
            onPress={() => answerCheckIn('help')}
          />
        </>
      }
    >
      <CountdownRing
        remainingS={remainingS}
        isUrgent={isUrgent}
        size={isShortScreen ? 148 : 256}
      />
      <AppText
        role="heading"
        variant={isShortScreen ? 'display' : 'hero'}
        align="center"
      >
        {CHECK_IN_QUESTION}
      </AppText>
      <View style={styles.explanation}>
        <AppText variant="headline" align="center">
          {reasonText}
        </AppText>
        <AppText
          color={isUrgent ? 'dangerText' : 'textSecondary'}
          align="center"
        >
          {consequenceText}
        </AppText>
      </View>
      {isOffline && (
        <View style={styles.notice}>
          <Badge label="You're offline · answer anyway" tone="warning" />
        </View>
      )}
    </CheckInLayout>
  );
}

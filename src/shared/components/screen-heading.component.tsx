import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './app-text.component';

interface ScreenHeadingProps {
  title: string;
  message?: string;
}

export function ScreenHeading({
  title,
  message,
}: ScreenHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });

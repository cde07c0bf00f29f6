import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './app-text.component';
import { Button } from './button.component';
import { FieldMessage } from './field-message.component';
import { IconCircle } from './icon-circle.component';
import type { IconName } from './icon.component';
import { Sheet } from './sheet.component';

interface ConfirmationSheetProps {
  isOpen: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const tone = props.isDestructive ? 'danger' : 'primary';
  return (
    <Sheet label={props.title} isOpen={props.isOpen} onClose={props.onCancel}>
      <IconCircle icon={props.icon} tone={tone} size={sizes.control} />
      <View style={styles.group}>
        <AppText role="heading" variant="title">
          {props.title}
        </AppText>
        <AppText color="textSecondary">{props.message}</AppText>
      </View>
      <FieldMessage error={props.error} />
      <View style={styles.group}>
        <Button
          label={props.confirmLabel}
          variant={tone}
          isLoading={props.isLoading}
          onPress={props.onConfirm}
        />
        <Button
          label={props.cancelLabel}
          variant="secondary"
          onPress={props.onCancel}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });

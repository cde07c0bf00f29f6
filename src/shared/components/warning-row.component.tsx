import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './app-text.component';
import type { BannerProps } from './banner.component';
import { IconCircle } from './icon-circle.component';
import { ListRow } from './list-row.component';

/** The content of a `WarningRow`, or of a `Banner` in the warning tone. */
export type Warning = Omit<BannerProps, 'tone'>;

export function WarningRow({
  icon,
  title,
  message,
  action,
}: Warning): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={
        <>
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
          {action && (
            <AppText variant="label" color="primaryText">
              {action.label}
            </AppText>
          )}
        </>
      }
      leading={<IconCircle icon={icon} tone="warning" />}
      style={styles.row}
      onPress={action?.onPress}
    />
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });

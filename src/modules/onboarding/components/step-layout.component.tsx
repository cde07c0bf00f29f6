import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Illustration,
  Screen,
  ScreenHeading,
  type IllustrationName,
} from '../../../shared/components';
import { useAnnouncement } from '../../../shared/hooks/use-announcement.hook';
import { useIsNarrow } from '../../../shared/hooks/use-is-narrow.hook';

export interface StepProps {
  header: ReactNode;
  onDone(): void;
}

interface StepLayoutProps {
  header: ReactNode;
  illustration: IllustrationName;
  title: string;
  message: string;
  /** On a narrow screen, omits the illustration so that the children stay visible. */
  hasTallContent?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  header,
  illustration,
  title,
  message,
  hasTallContent,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const isNarrow = useIsNarrow();
  useAnnouncement(title);
  return (
    <Screen header={header} footer={footer}>
      {!(isNarrow && hasTallContent) && (
        <View style={styles.illustration}>
          <Illustration name={illustration} size="large" />
        </View>
      )}
      <ScreenHeading title={title} message={message} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, justifyContent: 'center' },
});

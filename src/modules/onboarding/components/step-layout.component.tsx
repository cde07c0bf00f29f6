import type { ReactElement, ReactNode } from 'react';
import {
  Illustration,
  Screen,
  ScreenHeading,
  type IllustrationName,
} from '../../../shared/components';
import { useAnnouncement } from '../../../shared/hooks/use-announcement.hook';

export interface StepProps {
  header: ReactNode;
  onDone(): void;
}

interface StepLayoutProps {
  header: ReactNode;
  illustration: IllustrationName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  header,
  illustration,
  title,
  message,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  useAnnouncement(title);
  return (
    <Screen header={header} footer={footer}>
      <Illustration name={illustration} size="flexible" />
      <ScreenHeading title={title} message={message} />
      {children}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { EMERGENCY_DISCLAIMER } from '../../core/domain';
import { AppText } from './app-text.component';

export function EmergencyDisclaimer(): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {EMERGENCY_DISCLAIMER}
    </AppText>
  );
}

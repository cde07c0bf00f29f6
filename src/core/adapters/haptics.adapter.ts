import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../interfaces/haptics.interface';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playFeedback: feedback => trigger(FEEDBACK_TYPES[feedback]),
};

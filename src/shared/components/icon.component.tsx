import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { useTheme, type ColorName } from '../theme';

export type IconName = IoniconsIconName;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it. */
export function Icon({
  name,
  size = 20,
  color = 'textPrimary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

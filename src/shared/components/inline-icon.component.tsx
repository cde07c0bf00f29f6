import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typography } from '../theme';
import { Icon, type IconProps } from './icon.component';

const MAX_ICON_SCALE = 1.3;

interface InlineIconProps extends IconProps {
  textVariant: 'body' | 'label' | 'caption';
}

/** An icon that grows with the text beside it, and stays centred on its first line. */
export function InlineIcon({
  textVariant,
  size = 20,
  ...iconProps
}: InlineIconProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const height = typography[textVariant].lineHeight * fontScale;
  return (
    <View style={[styles.line, { height }]}>
      <Icon size={size * Math.min(fontScale, MAX_ICON_SCALE)} {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });

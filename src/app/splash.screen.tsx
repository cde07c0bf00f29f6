import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '../shared/components';
import { createThemedStyles } from '../shared/theme';

/** Continues the native launch screen until the stored state is restored. */
export function SplashScreen(): ReactElement {
  return (
    <View style={useStyles().screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));

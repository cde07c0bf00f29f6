import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const GUARD_DURATION_MS = 700;

/**
 * Ignores taps just after it mounts. Its buttons replace others under the
 * thumb, and a tap meant for those must not end an alert or the journey.
 */
export function TapGuard({
  children,
  style,
}: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={style}>
      {children}
      {isBlocking && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

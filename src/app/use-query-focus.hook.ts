import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

/** Fetches stale queries again when the app returns to the foreground. */
export function useQueryFocus(): void {
  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', status =>
        focusManager.setFocused(status === 'active'),
      ),
    ];
    // Android's quick settings can turn location off without a 'change' event.
    if (Platform.OS === 'android') {
      subscriptions.push(
        AppState.addEventListener('focus', () => focusManager.onFocus()),
      );
    }
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
}

import { type TurboModule, TurboModuleRegistry } from 'react-native';

// Codegen requires this file name and this interface name.
export interface Spec extends TurboModule {
  /** Lets the app show over the lock screen, also when its activity starts later. */
  setShowWhenLocked(isEnabled: boolean): void;
}

/** Null on iOS, where no app can show over the lock screen. */
export default TurboModuleRegistry.get<Spec>('LockScreen');

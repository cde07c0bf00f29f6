import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../src/core/interfaces/permissions.interface';
import type { SimulatorStore } from '../simulator/simulator.store';

function setPermission(
  store: SimulatorStore,
  name: PermissionName,
  status: PermissionStatus,
): void {
  const permissions = { ...store.getState().permissions, [name]: status };
  // One system prompt covers location and its precision.
  if (name === 'location') {
    permissions.preciseLocation = status;
  }
  store.update({ permissions });
}

export function changePermissionInSettings(
  store: SimulatorStore,
  name: PermissionName,
  status: PermissionStatus,
): void {
  setPermission(store, name, status);
  // AppState then reports a return to the foreground, as on a phone.
  document.dispatchEvent(new Event('visibilitychange'));
}

export function createFakePermissions(store: SimulatorStore): Permissions {
  return {
    getStatuses: async () => store.getState().permissions,
    async requestPermission(name) {
      const { permissions, promptAnswer } = store.getState();
      if (permissions[name] === 'denied') {
        setPermission(store, name, promptAnswer);
      }
      return store.getState().permissions[name];
    },
    openSettings: async name =>
      changePermissionInSettings(store, name, 'granted'),
  };
}

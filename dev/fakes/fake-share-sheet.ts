import type { ShareSheet } from '../../src/core/interfaces/share-sheet.interface';
import type { SimulatorStore } from '../simulator/simulator.store';

export function createFakeShareSheet(store: SimulatorStore): ShareSheet {
  async function openApp(title: string, body: string): Promise<void> {
    store.update({ openedApp: { title, body } });
  }

  return {
    shareText: text => openApp('Share sheet', text),
    composeSms: (phoneNumbers, text) =>
      openApp(`SMS to ${phoneNumbers.join(', ')}`, text),
    dialNumber: phoneNumber => openApp('Call', phoneNumber),
  };
}

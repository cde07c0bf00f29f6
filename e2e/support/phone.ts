import type { Page } from '@playwright/test';
import {
  SIMULATOR_STORAGE_KEY,
  type SimulatorState,
} from '../../dev/simulator/simulator.store';
import type { Account } from './account';

export type Phone = ReturnType<typeof createPhone>;

/** Controls the simulated hardware around the app in `page`. */
export function createPhone(page: Page, serverUrl: string) {
  async function launchSignedOut(simulatorState: Partial<SimulatorState> = {}) {
    await page.addInitScript(
      ([key, value]) =>
        localStorage.setItem(key, localStorage.getItem(key) ?? value),
      [
        SIMULATOR_STORAGE_KEY,
        JSON.stringify({ movement: 'standStill', ...simulatorState }),
      ],
    );
    await page.goto(`${process.env.PREVIEW_URL}?api=${serverUrl}`);
    await page.waitForFunction(() => window.preview !== undefined);
  }

  return {
    launchSignedOut,

    /** The traveller stands still in the town centre unless `simulatorState` says otherwise. */
    async launch(
      account: Account,
      simulatorState: Partial<SimulatorState> = {},
    ) {
      await launchSignedOut(simulatorState);
      await page.evaluate(
        ([phoneNumber, code]) =>
          window.preview.services.session.signIn(phoneNumber, code),
        [account.phoneNumber, await account.requestSignInCode()],
      );
    },

    /** Ends the app's process and starts it again, with its storage intact. */
    async relaunch() {
      await page.reload();
      await page.waitForFunction(() => window.preview !== undefined);
    },

    getState: () =>
      page.evaluate(() => window.preview.simulator.store.getState()),

    update: (changes: Partial<SimulatorState>) =>
      page.evaluate(
        state => window.preview.simulator.store.update(state),
        changes,
      ),

    /** Advances the clocks of the phone and the server, with a fix every 5 s. */
    skipTime: (durationS: number) =>
      page.evaluate(
        seconds => window.preview.simulator.skipTime(seconds),
        durationS,
      ),
  };
}

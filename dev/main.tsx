import { createRoot } from 'react-dom/client';
import { Dimensions, TextInput } from 'react-native';
import { App } from '../src/app/app.component';
import { createServices, type Services } from '../src/app/create-services';
import { selectJourney } from '../src/modules/journey/store/journey.selector';
import { selectRoute } from '../src/modules/journey/store/progress.selector';
import { createDevApi } from './dev-api';
import { createFakeAdapters } from './fakes/create-fake-adapters';
import { PreviewPage } from './panel/preview-page.component';
import type { SimulatedJourney } from './simulator/movement';
import { createSimulator, type Simulator } from './simulator/simulator';
import { createSimulatorStore } from './simulator/simulator.store';
import './fakes/fakes.css';
import './fonts.css';

declare global {
  interface Window {
    /** For Playwright and the browser's console. */
    preview: { simulator: Simulator; services: Services };
  }
}

// The bottom sheet calls this function, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

// react-native-web always reports fontScale 1; the large-text screenshots set data-font-scale.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = Number(document.body.dataset.fontScale ?? 1);
});

function getSimulatedJourney(): SimulatedJourney | null {
  const state = services.store.getState();
  const journey = selectJourney(state);
  const route = selectRoute(state);
  return journey && route && { ...route, mode: journey.mode };
}

async function runSimulation(): Promise<never> {
  while (true) {
    // A step fails while the server restarts; the next one tries again.
    await Promise.all([
      simulator.simulateSecond().catch(console.warn),
      new Promise(resolve => setTimeout(resolve, 1000)),
    ]);
  }
}

const devApi = createDevApi(
  new URLSearchParams(window.location.search).get('api') ??
    import.meta.env.VITE_API_URL,
);
const environment = await devApi.getEnvironment();
const simulator = await createSimulator(
  createSimulatorStore(environment.startLocation),
  devApi,
  getSimulatedJourney,
);
const services = createServices(createFakeAdapters(simulator, environment));
window.preview = { simulator, services };

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <PreviewPage simulator={simulator} devApi={devApi} environment={environment}>
    <App services={services} />
  </PreviewPage>,
);
void runSimulation();

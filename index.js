import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/app.component';
import { createServices } from './src/app/create-services';
import { createNativeAdapters } from './src/core/adapters/create-native-adapters';
import { NativeRoot } from './src/core/adapters/native-root.component';

// This registers the headless location task and the notification events. It
// must stay at module scope: Android runs both with no component mounted.
const services = createServices(createNativeAdapters());

function PhoneApp() {
  return (
    <NativeRoot>
      <App services={services} />
    </NativeRoot>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);

import 'react-native-get-random-values';
import './src/core/device/polyfills';

import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/components/App';
import { createDeviceServices } from './src/core/device/createDeviceServices';

const services = createDeviceServices();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);

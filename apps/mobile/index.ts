import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/app/App';
import { createProductionServices } from './src/platform/production-services';

void preventAutoHideAsync();
const services = createProductionServices();

registerRootComponent(function ProductionApp() {
  return createElement(App, { services });
});

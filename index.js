import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './app/App';
import { createDeviceServices } from './app/device/native/createDeviceServices';

const device = createDeviceServices();

function Root() {
  return createElement(App, { device });
}

AppRegistry.registerComponent(name, () => Root);

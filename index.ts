import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { createNativeDevice } from './src/native/device';

const device = createNativeDevice();

registerRootComponent(() => createElement(App, { device }));

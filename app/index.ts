import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createFirebaseServices } from './src/adapters/createFirebaseServices';
import { phoneAuthPersistence, phoneServices } from './src/adapters/phoneServices';
import { readFirebaseOptions } from './src/adapters/readFirebaseOptions';
import { App } from './src/App';

const services = { ...phoneServices, firebase: createFirebaseServices(readFirebaseOptions(), phoneAuthPersistence) };

registerRootComponent(() => createElement(App, { services }));

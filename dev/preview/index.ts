import { loadFonts } from '@kezek/app/src/adapters/loadFonts';
import { App } from '@kezek/app/src/App';
import type { KeyValueStorage } from '@kezek/app/src/services/KeyValueStorage';
import { registerRootComponent } from 'expo';
import { browserSessionPersistence } from 'firebase/auth';
import { createElement } from 'react';
import { connectToEmulators } from '../connectToEmulators';
import { LOCAL_EMULATORS } from '../emulatorConfig';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

declare global {
  interface Window {
    /** For scripting the device from the browser console or a browser test. */
    fakes: FakeServices;
  }
}

// Per tab, so that a waiter and a cook can be signed in side by side.
const storage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

const fakes = createFakeServices();
fakes.device.languageTags = [...navigator.languages];
fakes.device.loadFonts = loadFonts;
window.fakes = fakes;
window.addEventListener('online', () => fakes.network.setConnected(true));
window.addEventListener('offline', () => fakes.network.setConnected(false));

const firebase = connectToEmulators({ ...LOCAL_EMULATORS, host: location.hostname }, browserSessionPersistence);
const services = { ...fakes, storage, firebase };

Object.assign(document.body.style, { maxWidth: '430px', margin: '0 auto', background: '#8C8580' });
registerRootComponent(() => createElement(App, { services }));

import { phoneAuthPersistence, phoneServices } from '@kezek/app/src/adapters/phoneServices';
import { App } from '@kezek/app/src/App';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { connectToEmulators } from '../connectToEmulators';
import { LOCAL_EMULATORS } from '../emulatorConfig';

// The emulators run on the machine that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOCAL_EMULATORS.host;
const services = { ...phoneServices, firebase: connectToEmulators({ ...LOCAL_EMULATORS, host }, phoneAuthPersistence) };

registerRootComponent(() => createElement(App, { services }));

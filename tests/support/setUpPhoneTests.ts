import { Agent } from 'node:http';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import NodeXmlHttpRequest from 'xhr2';
import 'react-native-gesture-handler/jestSetup';
import './setUpServerTests';

// Firestore's browser transport needs XMLHttpRequest. Kept-alive sockets would outlive a test.
NodeXmlHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });
globalThis.XMLHttpRequest = class extends NodeXmlHttpRequest {
  // Firestore sends an empty body with each GET, which xhr2 warns about.
  send(body) {
    super.send(body || undefined);
  }
};

// Live data arrives whenever the emulator sends it, so updates cannot be wrapped in act(); tests wait with findBy.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
configure({ asyncUtilTimeout: 20_000 });

// Firestore logs every connection that a test cuts on purpose.
setLogLevel('silent');

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// There is no native layout to measure, and FlashList's own jestSetup does not load.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

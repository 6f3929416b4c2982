import { randomUUID } from 'node:crypto';
import { App } from '@kezek/app/src/App';
import type { Services } from '@kezek/app/src/services/Services';
import { cleanup, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { View } from 'react-native';
import { connectToEmulators } from '../../dev/connectToEmulators';
import { LOCAL_EMULATORS } from '../../dev/emulatorConfig';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { TcpProxy } from './TcpProxy';

const CONTROL_ROLE_PATTERN = /^(button|link|tab|radio|switch|checkbox)$/;

const activePhones = new Set<TestPhone>();

/** The testing library sends events to one tree only, so all running phones share it. */
function renderRunningPhones() {
  const apps = [...activePhones].map(({ id, services }) => (
    <View key={id} testID={id}>
      {services && <App services={services} />}
    </View>
  ));
  screen.rerender(<View>{apps}</View>);
}

/** The whole app in English, on fake device services and the real emulators, each behind a TCP proxy. */
export class TestPhone {
  readonly fakes = createFakeServices();
  readonly proxies = {
    auth: new TcpProxy(LOCAL_EMULATORS.authPort),
    firestore: new TcpProxy(LOCAL_EMULATORS.firestorePort),
    functions: new TcpProxy(LOCAL_EMULATORS.functionsPort),
  };
  /** Also the Firebase app's name, by which Firebase finds its stored session after a restart. */
  readonly id = randomUUID();
  /** Null while the app is not running. */
  services: Services | null = null;

  /** Queries on this phone's screen. */
  get screen() {
    return within(screen.getByTestId(this.id));
  }

  launch() {
    const { auth, firestore, functions } = this.proxies;
    const address = {
      host: '127.0.0.1',
      authPort: auth.port,
      firestorePort: firestore.port,
      functionsPort: functions.port,
    };

    this.services = {
      ...this.fakes,
      firebase: connectToEmulators(address, getReactNativePersistence(this.fakes.storage), this.id),
    };
    renderRunningPhones();
  }

  /** Ends the app's process: only storage and the device's state remain. */
  async kill() {
    if (!this.services) return;

    const firebaseApp = this.services.firebase.auth.app;
    this.services = null;
    renderRunningPhones();
    await deleteApp(firebaseApp);
  }

  async restart() {
    await this.kill();
    this.launch();
  }

  async submitSignIn({ phone, pin }: { phone: string; pin: string }) {
    await this.fillField('Phone number', phone);
    await this.fillField('PIN', pin);
    await this.pressControl('Sign in');
  }

  async signIn(credentials: { phone: string; pin: string }) {
    await this.submitSignIn(credentials);
    await waitFor(() => expect(this.screen.queryByText('Welcome back')).not.toBeOnTheScreen());
  }

  /** From any tab. */
  async signOut() {
    await this.pressControl('Settings');
    await this.pressControl('Sign out');
    await this.pressControl('Yes, sign out');
    await this.screen.findByText('Welcome back');
  }

  /** Waits for an enabled control with this accessible name. Of several, returns the last, which is in the topmost sheet. */
  async findControl(name: string | RegExp) {
    const controls = await this.screen.findAllByRole(CONTROL_ROLE_PATTERN, { name, disabled: false });
    return controls[controls.length - 1];
  }

  async pressControl(name: string | RegExp) {
    fireEvent.press(await this.findControl(name));
  }

  async fillField(label: string | RegExp, text: string) {
    fireEvent.changeText(await this.screen.findByLabelText(label), text);
  }

  /** Cuts every connection, and has the phone report it. */
  disconnect() {
    Object.values(this.proxies).forEach((proxy) => proxy.setMode('reset'));
    this.fakes.network.setConnected(false);
  }

  reconnect() {
    Object.values(this.proxies).forEach((proxy) => proxy.setMode('forward'));
    this.fakes.network.setConnected(true);
  }

  /** The cache is saved at most once a second; wait for it before killing the app. */
  async waitUntilCached(text: string) {
    await waitFor(() =>
      expect(
        [...this.fakes.storage.entries].some(([key, value]) => key.endsWith('/cache') && value.includes(text)),
      ).toBe(true),
    );
  }
}

/** Launches the app on a new phone. `configureFakes` sets permissions or the position first. */
export async function launchSignedOutApp(configureFakes?: (fakes: FakeServices) => void) {
  const phone = new TestPhone();
  if (activePhones.size === 0) render(<View />);
  activePhones.add(phone);
  await Promise.all(Object.values(phone.proxies).map((proxy) => proxy.start()));
  configureFakes?.(phone.fakes);
  phone.launch();
  return phone;
}

/** Launches the app on a new phone and signs in through the form. */
export async function launchApp(
  employee: { phone: string; pin: string },
  configureFakes?: (fakes: FakeServices) => void,
) {
  const phone = await launchSignedOutApp(configureFakes);
  await phone.signIn(employee);
  return phone;
}

afterEach(async () => {
  for (const phone of activePhones) {
    await phone.kill();
    Object.values(phone.proxies).forEach((proxy) => proxy.stop());
  }
  activePhones.clear();
  cleanup();
});

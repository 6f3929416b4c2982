import type { PushGateway, PushMessage } from '@kezek/app/src/services/PushGateway';
import { Emitter } from './Emitter';
import { FakePermission } from './FakePermission';

export class FakePushGateway extends FakePermission implements PushGateway {
  /** The system's notification tray, by message id. */
  readonly presentedMessages = new Map<string, PushMessage>();
  readonly scheduledMessages = new Map<string, { message: PushMessage; dueAt: number }>();
  alertSoundCount = 0;
  private readonly receipts = new Emitter<PushMessage>();
  private readonly taps = new Emitter<PushMessage>();
  private launchMessage: PushMessage | null = null;

  async register(): Promise<string> {
    return 'fake-installation-id';
  }

  async unregister(): Promise<void> {
    this.presentedMessages.clear();
    this.scheduledMessages.clear();
  }

  onReceive(handler: (message: PushMessage) => void): () => void {
    return this.receipts.subscribe(handler);
  }

  onOpen(handler: (message: PushMessage) => void): () => void {
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = null;
    return this.taps.subscribe(handler);
  }

  async present(message: PushMessage): Promise<void> {
    this.presentedMessages.set(message.id, message);
  }

  async schedule(message: PushMessage, delayMs: number): Promise<void> {
    this.scheduledMessages.set(message.id, { message, dueAt: Date.now() + delayMs });
  }

  async cancel(id: string): Promise<void> {
    this.presentedMessages.delete(id);
    this.scheduledMessages.delete(id);
  }

  playAlertSound(): void {
    this.alertSoundCount += 1;
  }

  /** Fires the scheduled notifications that are due at `instant`. */
  advanceClockTo(instant: number): void {
    for (const { message, dueAt } of this.scheduledMessages.values()) {
      if (dueAt > instant) continue;
      this.scheduledMessages.delete(message.id);
      this.receiveMessage(message);
    }
  }

  /** Delivers a scripted notification. A locked phone puts it in the tray without telling the app. */
  receiveMessage(message: PushMessage, { isLocked = false } = {}): void {
    this.presentedMessages.set(message.id, message);
    if (!isLocked) this.receipts.emit(message);
  }

  /** Taps a notification in the tray. If the app is not running, the tap is reported at its next launch. */
  openMessage(id: string): void {
    const message = this.presentedMessages.get(id);
    if (!message) throw new Error(`No presented message has the id "${id}".`);

    this.presentedMessages.delete(id);
    if (this.taps.listenerCount > 0) this.taps.emit(message);
    else this.launchMessage = message;
  }
}

import type { DeviceService, HapticKind } from '@kezek/app/src/services/DeviceService';
import { Emitter } from './Emitter';

export class FakeDeviceService implements DeviceService {
  languageTags = ['en-GB'];
  isForeground = true;
  wakeLockCount = 0;
  settingsOpenCount = 0;
  readonly openedUrls: string[] = [];
  readonly playedHaptics: HapticKind[] = [];
  private readonly foregroundChanges = new Emitter<boolean>();

  generateId(): string {
    return crypto.getRandomValues(new Uint32Array(4)).join('-');
  }

  async loadFonts(): Promise<void> {}

  hideSplashScreen(): void {}

  setNativeAppearance(): void {}

  playHaptic(kind: HapticKind): void {
    this.playedHaptics.push(kind);
  }

  acquireWakeLock(): () => void {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  openSettings(): void {
    this.settingsOpenCount += 1;
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
    return this.foregroundChanges.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.foregroundChanges.emit(isForeground);
  }
}

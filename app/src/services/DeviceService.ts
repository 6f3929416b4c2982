export type HapticKind = 'selection' | 'success' | 'error';

export interface DeviceService {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  generateId(): string;
  loadFonts(): Promise<void>;
  hideSplashScreen(): void;
  /** Applies the app's appearance to system views such as the keyboard and pickers. */
  setNativeAppearance(appearance: 'light' | 'dark' | 'system'): void;
  playHaptic(kind: HapticKind): void;
  /** Returns a function that releases this wake lock. */
  acquireWakeLock(): () => void;
  /** Opens a `tel:`, `mailto:` or `https:` URL. Rejects if no installed app handles it. */
  openUrl(url: string): Promise<unknown>;
  openSettings(): void;
  /** Reports moves between foreground and background. Returns a function that unsubscribes. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}

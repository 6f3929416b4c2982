import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore } from 'zustand';
import type { Services } from '../../services/Services';

// Silently dropped traffic is noticed within the sum of these three: 19 s.
const POLL_INTERVAL_MS = 2000;
const MAX_IDLE_MS = 10_000;
const HEALTH_CHECK_TIMEOUT_MS = 7000;

/** A smaller difference between the phone's clock and the server's may be network delay. */
const MIN_CLOCK_OFFSET_MS = HEALTH_CHECK_TIMEOUT_MS;

export interface ConnectivityState {
  isOnline: boolean;
  isForeground: boolean;
  /** Incremented each time the listeners are restarted, after an outage, a change of network or a resume. */
  reconnectCount: number;
}

/**
 * Tracks whether the server is reachable. Firestore raises no error when the link drops, and the phone's own
 * report can be wrong either way, so any server reply means online and a failed health check means offline.
 */
export class ConnectivityMonitor {
  readonly store = createStore<ConnectivityState>(() => ({ isOnline: true, isForeground: true, reconnectCount: 0 }));
  /** By the phone's clock; 0 before the first reply. */
  lastReplyAt = 0;
  /** The server's clock minus the phone's. */
  clockOffsetMs = 0;
  private readonly services: Services;
  private isRunning = false;
  private isLinkConnected = false;
  private pendingCheckCount = 0;

  constructor(services: Services) {
    this.services = services;
  }

  /** Returns a function that stops monitoring. */
  start(): () => void {
    this.isRunning = true;
    const interval = setInterval(() => this.pollHealth(), POLL_INTERVAL_MS);
    const unsubscribeFromNetwork = this.services.network.subscribe((isConnected) => this.handleLinkChange(isConnected));
    const unsubscribeFromForeground = this.services.device.subscribeToForeground((isForeground) =>
      this.handleForegroundChange(isForeground),
    );

    return () => {
      this.isRunning = false;
      clearInterval(interval);
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
    };
  }

  getServerNowMs(): number {
    return Date.now() + this.clockOffsetMs;
  }

  reportServerReply(): void {
    this.lastReplyAt = Date.now();
    if (this.store.getState().isOnline) return;

    this.store.setState({ isOnline: true });
    this.restartListeners();
  }

  async checkHealth(): Promise<void> {
    const startedAt = Date.now();
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), HEALTH_CHECK_TIMEOUT_MS);
    this.pendingCheckCount += 1;

    try {
      const response = await fetch(`${this.services.firebase.httpBaseUrl}/api/v1/health`, {
        signal: controller.signal,
      });
      // A Wi-Fi login page answers with HTML, which fails here.
      const { nowMs } = (await response.json()) as { nowMs: number };
      this.updateClockOffset(nowMs, startedAt);
      this.reportServerReply();
    } catch {
      if (this.lastReplyAt <= startedAt) this.store.setState({ isOnline: false });
    } finally {
      clearTimeout(timeout);
      this.pendingCheckCount -= 1;
    }
  }

  private updateClockOffset(serverNowMs: number, requestedAt: number): void {
    // A reply that is read after the app was suspended holds an outdated `serverNowMs`.
    if (Date.now() - requestedAt > HEALTH_CHECK_TIMEOUT_MS) return;

    const offsetMs = serverNowMs - Date.now();
    this.clockOffsetMs = Math.abs(offsetMs) > MIN_CLOCK_OFFSET_MS ? offsetMs : 0;
  }

  private pollHealth(): void {
    const { isOnline, isForeground } = this.store.getState();
    const isIdle = Date.now() - this.lastReplyAt >= MAX_IDLE_MS && this.pendingCheckCount === 0;
    if (isForeground && (!isOnline || isIdle)) void this.checkHealth();
  }

  private handleLinkChange(isConnected: boolean): void {
    // After a move between Wi-Fi and mobile data the health check passes, but the old stream receives nothing.
    if (isConnected && this.isLinkConnected) this.restartListeners();
    this.isLinkConnected = isConnected;

    if (isConnected) void this.checkHealth();
    else this.store.setState({ isOnline: false });
  }

  private handleForegroundChange(isForeground: boolean): void {
    if (isForeground === this.store.getState().isForeground) return;

    this.store.setState({ isForeground });
    if (isForeground) {
      this.restartListeners();
      void this.checkHealth();
    }
  }

  /** Left alone, Firestore keeps a dead stream open, or waits out a backoff of up to a minute. */
  private restartListeners(): void {
    if (!this.isRunning) return;

    const { firestore } = this.services.firebase;
    void disableNetwork(firestore);
    void enableNetwork(firestore);
    this.store.setState(({ reconnectCount }) => ({ reconnectCount: reconnectCount + 1 }));
  }
}

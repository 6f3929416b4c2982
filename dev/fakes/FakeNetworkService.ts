import type { NetworkService } from '@kezek/app/src/services/NetworkService';
import { Emitter } from './Emitter';

/** What the phone reports about its link. It does not cut the connection itself. */
export class FakeNetworkService implements NetworkService {
  private isConnected = true;
  private readonly changes = new Emitter<boolean>();

  subscribe(listener: (isConnected: boolean) => void): () => void {
    listener(this.isConnected);
    return this.changes.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changes.emit(isConnected);
  }
}

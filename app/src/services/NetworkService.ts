export interface NetworkService {
  /** Reports the current link state and each change. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

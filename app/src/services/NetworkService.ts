export interface NetworkService {
  /** Reports the link's state now and at each change, including a change of network. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

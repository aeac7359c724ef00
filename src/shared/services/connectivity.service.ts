export interface ConnectivityService {
  /** Reports the device's network state now and on each change. Returns an unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

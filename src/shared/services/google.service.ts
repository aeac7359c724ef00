export interface GoogleService {
  /** Resolves to a Google ID token, or to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
  signOut(): Promise<void>;
}

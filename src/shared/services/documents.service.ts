export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report a size. */
  byteCount: number | null;
  /** Can be called only once, because it deletes the app's copy of the document. */
  readBase64(): Promise<string>;
}

export interface DocumentService {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

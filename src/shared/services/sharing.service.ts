export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** Both methods open the system share sheet, and resolve when the user cancels too. */
export interface SharingService {
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  content: string;
}

/** The system's share sheet. */
export interface FileSharing {
  share(file: SharedFile): Promise<void>;
  /** Deletes the copies that `share` left on the device. */
  clear(): Promise<void>;
}

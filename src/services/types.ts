import type { Billing } from './billing';
import type { Push } from './push';
import type { ReminderScheduler } from './reminders';
import type { FileSharing } from './sharing';

export interface TokenStorage {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

/** Photos that await upload. They must survive a restart, so they are not in a cache directory. */
export interface PhotoFiles {
  save(photoKey: string, sourceUri: string): Promise<void>;
  /** Null when there is no such file. */
  findUri(photoKey: string): string | null;
  /** A named JPEG part that `FormData.append` accepts. */
  createUploadPart(photoKey: string): Promise<Blob>;
  /** Does nothing when there is no such file. */
  remove(photoKey: string): Promise<void>;
}

/** What an entry point passes to the app. */
export interface Services {
  /** Without a trailing slash. */
  apiUrl: string;
  tokenStorage: TokenStorage;
  photoFiles: PhotoFiles;
  billing: Billing;
  push: Push;
  reminders: ReminderScheduler;
  sharing: FileSharing;
}

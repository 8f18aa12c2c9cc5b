/** Stand-ins for the native modules that have no browser support. All survive a reload. */
import type { LocalServices } from '../../src/services/deviceServices';
import type { FileSharing } from '../../src/services/sharing';
import type { PhotoFiles, TokenStorage } from '../../src/services/types';
import { browserReminders } from './browserReminders';

const TOKEN_KEY = 'dev.token';

const tokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  remove: async () => localStorage.removeItem(TOKEN_KEY),
};

function getPhotoStorageKey(photoKey: string): string {
  return `dev.photo.${photoKey}`;
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const photoFiles: PhotoFiles = {
  async save(photoKey, sourceUri) {
    localStorage.setItem(
      getPhotoStorageKey(photoKey),
      await readAsDataUrl(await fetchBlob(sourceUri)),
    );
  },
  findUri: (photoKey) => localStorage.getItem(getPhotoStorageKey(photoKey)),
  async createUploadPart(photoKey) {
    const uri = photoFiles.findUri(photoKey);
    if (!uri) throw new Error(`No photo is stored for photoKey ${photoKey}`);
    return new File([await fetchBlob(uri)], `${photoKey}.jpg`, { type: 'image/jpeg' });
  },
  remove: async (photoKey) => localStorage.removeItem(getPhotoStorageKey(photoKey)),
};

const downloadUrls: string[] = [];

/** Downloads the file instead of opening a share sheet. */
const sharing: FileSharing = {
  async share({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    downloadUrls.push(link.href);
  },
  clear: async () => downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};

export const browserServices: LocalServices = {
  tokenStorage,
  photoFiles,
  sharing,
  reminders: browserReminders,
};

import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './types';

export function createDevicePhotoFiles(): PhotoFiles {
  const directory = new Directory(Paths.document, 'photos');

  function getFile(photoKey: string): File {
    return new File(directory, `${photoKey}.jpg`);
  }

  return {
    async save(photoKey, sourceUri) {
      directory.create({ idempotent: true });
      await new File(sourceUri).copy(getFile(photoKey), { overwrite: true });
    },
    findUri(photoKey) {
      const file = getFile(photoKey);
      return file.exists ? file.uri : null;
    },
    async createUploadPart(photoKey) {
      const { uri, name } = getFile(photoKey);
      // React Native's XMLHttpRequest, which axios uses, streams the file that such a part names.
      return { uri, name, type: 'image/jpeg' } as unknown as Blob;
    },
    async remove(photoKey) {
      const file = getFile(photoKey);
      if (file.exists) file.delete();
    },
  };
}

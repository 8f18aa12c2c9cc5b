import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from './sharing';

const UNIFORM_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

export function createDeviceSharing(): FileSharing {
  const directory = new Directory(Paths.cache, 'exports');
  return {
    // The file outlives the call: on Android the receiving app may read it after the sheet closes.
    async share({ name, mimeType, content }) {
      const file = new File(directory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
    },
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharingService } from '../device';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const shareSheetFileSharing: FileSharingService = {
  // The file is not deleted here: on Android, `shareAsync` resolves before the receiving app has
  // read it.
  async shareJsonFile(fileName, chunks) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    chunks.forEach((chunk) => file.write(chunk, { append: true }));
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },
  async deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};

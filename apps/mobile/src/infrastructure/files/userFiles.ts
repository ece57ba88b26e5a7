import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { UserFiles } from '@/domain/ports/userFiles';

import { appendBytes } from './appendBytes';
import { emptyScratch, scratchFile } from './scratch';

async function chooseCopy(): Promise<File | null> {
  // iOS hands over a copy already. Asked for another, the picker would leave that one behind.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'ios' });
  if (!assets?.[0]) return null;
  const copy = scratchFile('chosen');
  await new File(assets[0].uri).move(copy, { overwrite: true });
  return copy;
}

export const userFiles: UserFiles = {
  async choose() {
    const copy = await chooseCopy();
    if (!copy) return null;
    const handle = copy.open(FileMode.ReadOnly);
    return {
      size: copy.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        if (copy.exists) copy.delete();
      },
    };
  },

  create(name, mimeType) {
    // Not on handing over: on Android the receiving app may read the file long after that.
    emptyScratch();
    const file = scratchFile(name);
    return {
      append: async (bytes) => appendBytes(file, bytes),
      handOver: () => shareAsync(file.uri, { mimeType }),
    };
  },

  discardCopies: emptyScratch,
};

import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { UserFiles } from '@/domain/ports/userFiles';

const outbox = new Directory(Paths.cache, 'exports');

export const userFiles: UserFiles = {
  async choose() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    const handle = copy.open(FileMode.ReadOnly);
    return {
      size: copy.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        copy.delete();
      },
    };
  },

  create(name, mimeType) {
    // Not on handing over: on Android the receiving app may read the file long after that.
    userFiles.discardCopies();
    const file = new File(outbox, name);
    file.create({ intermediates: true });
    return {
      append: async (bytes) => file.write(bytes, { append: true }),
      handOver: () => shareAsync(file.uri, { mimeType }),
    };
  },

  discardCopies() {
    if (outbox.exists) outbox.delete();
  },
};

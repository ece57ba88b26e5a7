import { getDocumentAsync } from 'expo-document-picker';

import type { UserFiles } from '@/domain/ports/userFiles';

let lastDownloadUrl = '';

export const userFiles: UserFiles = {
  async choose() {
    // By default the picker reads the whole file into a string.
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => URL.revokeObjectURL(uri),
    };
  },

  create(name, mimeType) {
    userFiles.discardCopies();
    // The browser holds a Blob's bytes outside the page's memory.
    const parts: Blob[] = [];
    return {
      append: async (bytes) => void parts.push(new Blob([bytes])),
      async handOver() {
        lastDownloadUrl = URL.createObjectURL(new Blob(parts, { type: mimeType }));
        const link = document.createElement('a');
        Object.assign(link, { href: lastDownloadUrl, download: name }).click();
      },
    };
  },

  discardCopies: () => URL.revokeObjectURL(lastDownloadUrl),
};

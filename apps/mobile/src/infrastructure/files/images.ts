import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { Images } from '@/domain/ports/images';

import { appendBytes } from './appendBytes';

const folder = new Directory(Paths.document, 'scenes');

function existing(name: string): File | null {
  const file = new File(folder, name);
  return file.exists ? file : null;
}

export const images: Images = {
  async write(files) {
    for (const { name, bytes } of files) appendBytes(new File(folder, name), bytes);
  },
  read: (names) => Promise.all(names.map((name) => existing(name)?.bytes() ?? null)),
  async show(name) {
    const file = existing(name);
    return file && { uri: file.uri, release: () => undefined };
  },
  remove: async (names) => names.forEach((name) => existing(name)?.delete()),
  // `Directory.list` would make a native object for each of thousands of files, on the JS thread.
  names: async () => (folder.exists ? readDirectoryAsync(folder.uri) : []),
  async eraseAll() {
    if (folder.exists) folder.delete();
  },
};

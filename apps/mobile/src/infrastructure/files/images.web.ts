import { clear, createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { Images } from '@/domain/ports/images';

const shelf = createStore('scenes', 'images');

async function read(names: string[]): Promise<(Uint8Array<ArrayBuffer> | null)[]> {
  const found = await getMany<Uint8Array<ArrayBuffer> | undefined>(names, shelf);
  return found.map((bytes) => bytes ?? null);
}

export const images: Images = {
  write: (files) =>
    setMany(
      files.map(({ name, bytes }) => [name, bytes]),
      shelf,
    ),
  read,
  async show(name) {
    const [bytes] = await read([name]);
    if (!bytes) return null;
    const uri = URL.createObjectURL(new Blob([bytes]));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  remove: (names) => delMany(names, shelf),
  names: () => keys<string>(shelf),
  eraseAll: () => clear(shelf),
};

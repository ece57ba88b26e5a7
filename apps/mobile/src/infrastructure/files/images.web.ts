import { clear, createStore, delMany, get, keys, setMany } from 'idb-keyval';

import type { Images } from '@/domain/ports/images';

const shelf = createStore('scenes', 'images');

async function read(name: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return (await get<Uint8Array<ArrayBuffer>>(name, shelf)) ?? null;
}

export const images: Images = {
  write: (files) =>
    setMany(
      files.map(({ name, bytes }) => [name, bytes]),
      shelf,
    ),
  read,
  async show(name) {
    const bytes = await read(name);
    if (!bytes) return null;
    const uri = URL.createObjectURL(new Blob([bytes]));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  remove: (names) => delMany(names, shelf),
  names: () => keys<string>(shelf),
  eraseAll: () => clear(shelf),
};

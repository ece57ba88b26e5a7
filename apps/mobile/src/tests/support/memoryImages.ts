import type { Images } from '@/domain/ports/images';

export function memoryImages(): Images {
  const stored = new Map<string, Uint8Array>();
  return {
    write: async (files) => files.forEach(({ name, bytes }) => stored.set(name, bytes.slice())),
    read: async (names) => names.map((name) => stored.get(name) ?? null),
    show: async (name) => (stored.has(name) ? { uri: `memory:${name}`, release() {} } : null),
    remove: async (names) => names.forEach((name) => stored.delete(name)),
    names: async () => [...stored.keys()],
    eraseAll: async () => stored.clear(),
  };
}

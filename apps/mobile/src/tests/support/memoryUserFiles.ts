import type { IncomingFile } from '@/domain/ports/userFiles';

export function incomingFile(bytes: Uint8Array, size = bytes.length): IncomingFile {
  return {
    size,
    read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close() {},
  };
}

/** `handedOver` holds each finished export. The picker is always cancelled. */
export function memoryUserFiles() {
  const handedOver: { name: string; bytes: Buffer }[] = [];
  return {
    handedOver,
    choose: async () => null,
    create(name: string) {
      const parts: Uint8Array[] = [];
      return {
        append: async (bytes: Uint8Array) => void parts.push(bytes),
        handOver: async () => void handedOver.push({ name, bytes: Buffer.concat(parts) }),
      };
    },
    discardCopies() {},
  };
}

const SIGNATURES = {
  webp: /^RIFF.{4}WEBP/s,
  png: /^\x89PNG/,
  jpg: /^\xff\xd8\xff/,
};

export const MAX_IMAGE_BYTES = 4 * 2 ** 20;

/** The file ending that suits these bytes, or null where they are no picture. */
export function imageKindOf(bytes: Uint8Array): string | null {
  if (bytes.length > MAX_IMAGE_BYTES) return null;
  const head = String.fromCharCode(...bytes.subarray(0, 12));
  return Object.entries(SIGNATURES).find(([, signature]) => signature.test(head))?.[0] ?? null;
}
